import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogEntry } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import type { Wording } from '../../i18n/wording';
import { amendmentOf, entryText } from '../../presenters/entryText';
import { figureStyles, space } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';
import { iconOf } from './entryIcons';

type Props = { entry: LogEntry; runNm: number | null; onOpen: (entry: LogEntry) => void };

function boatFigures(
  { position, sogKn, cogDeg, windKn, windDirDeg }: LogEntry,
  { t, format }: Wording,
): string[] {
  const figures = position
    ? [
        format.position(position),
        `SOG ${format.speed(sogKn).text} · COG ${format.bearing(cogDeg).text}`,
      ]
    : [t('logbook.noPosition')];
  if (windKn === null) return figures;
  const wind = { direction: format.bearing(windDirDeg).text, speed: format.speed(windKn).text };
  return [...figures, t('logbook.wind', wind)];
}

export const EntryRow = memo(function EntryRow({ entry, runNm, onOpen }: Props): ReactNode {
  const wording = useWording();
  const { event } = entry;
  const { title, details } = entryText(entry, wording);
  const amended = amendmentOf(entry);
  const run = wording.format.run(runNm);
  const grave = event.type === 'mob' || event.type === 'distress';
  return (
    <Touchable testID="log-entry" onPress={() => onOpen(entry)} style={styles.row}>
      <View style={styles.margin}>
        <Text style={figureStyles.xs}>{wording.format.time(Date.parse(entry.t))}</Text>
        <Icon name={iconOf(event)} size="sm" color={grave ? 'port' : 'muted'} />
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" color={grave ? 'port' : 'text'} style={styles.title}>
            {title}
          </Text>
          {amended && (
            <Text variant="captionStrong" color="warning">
              {wording.t(`logbook.${amended}`)}
            </Text>
          )}
          <Text
            variant="captionStrong"
            aria-label={wording.t('logbook.run', { distance: run.spoken })}
          >
            {run.text}
          </Text>
        </View>
        {details.length > 0 && <Text>{details.join('\n')}</Text>}
        <View style={styles.line}>
          {boatFigures(entry, wording).map((figure) => (
            <Text key={figure} variant="caption" color="muted" style={styles.part}>
              {figure}
            </Text>
          ))}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  margin: { alignItems: 'center' },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // Of one width, so that rows line up whether or not they have a wind.
  part: { flexShrink: 1, minWidth: 188 },
});
