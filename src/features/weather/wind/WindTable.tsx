import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { inDays, type WindReading } from '../../../lib/wind/outlook';
import { isSameDayAndOffset } from '../../../lib/zone';
import { sourceText } from '../../../presenters/windText';
import { space } from '../../../theme';
import { Divider, IconButton, Text } from '../../../ui';
import { WindColumnHeads, WindRow } from './WindRow';

type Props = { readings: WindReading[]; lat: number; nowMs: number };

/** Twenty-four hours to a page. It needs at least one reading. */
export function WindTable({ readings, lat, nowMs }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const [wanted, setPage] = useState(0);
  const pages = inDays(readings);
  const page = Math.min(wanted, pages.length - 1);
  const rows = pages[page];
  const zone = format.utcOffset(rows[0].utcMs);

  function headingOf(utcMs: number): string {
    const offset = format.utcOffset(utcMs);
    return offset === zone ? format.date(utcMs) : `${format.date(utcMs)} · ${offset}`;
  }

  return (
    <View>
      {[...new Set(rows.map(({ grid }) => grid))].map((grid) => (
        <Text key={grid.id} testID="wind-source" variant="caption" color="muted">
          {sourceText(grid, nowMs, wording)}
        </Text>
      ))}
      <View style={styles.pager}>
        <Text variant="strong" aria-live="polite" style={styles.date}>
          {format.date(rows[0].utcMs)}
        </Text>
        <IconButton
          immediate
          icon="chevron-left"
          label={t('wind.earlier')}
          disabled={page === 0}
          onPress={() => setPage(page - 1)}
        />
        <IconButton
          immediate
          icon="chevron-right"
          label={t('wind.later')}
          disabled={page === pages.length - 1}
          onPress={() => setPage(page + 1)}
        />
      </View>
      <View style={styles.heads}>
        <WindColumnHeads zone={zone} />
      </View>
      {rows.map(({ utcMs, speedKn, fromDeg }, index) => (
        <Fragment key={utcMs}>
          {index > 0 && !isSameDayAndOffset(rows[index - 1].utcMs, utcMs) && (
            <Text variant="strong" style={styles.heading}>
              {headingOf(utcMs)}
            </Text>
          )}
          <Divider />
          <WindRow
            time={utcMs === nowMs ? t('wind.now') : format.time(utcMs)}
            wind={{ speedKn, fromDeg }}
            lat={lat}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  heads: { paddingBottom: space.xs },
  heading: { paddingTop: space.md, paddingBottom: space.xs },
});
