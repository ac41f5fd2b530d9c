import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LogEntry, Track } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { logLines } from '../../lib/log/lines';
import { space, useTheme } from '../../theme';
import { Button, cardSlices, Text } from '../../ui';
import { AddEntryMenu } from './AddEntryMenu';
import { EntryRow } from './EntryRow';
import { EntrySheet, type EntrySubject } from './EntrySheet';
import { useRuns } from './useRuns';

type Props = {
  track: Track | undefined;
  /** Stands over the entries, where the screen's title does not name the trip. */
  name?: string;
  /** Scrolls with the entries. */
  header?: ReactNode;
  empty: ReactNode;
};

/** A track's entries, in a card for each day. It scrolls by itself and mounts only what is near. */
export function EntryList({ track, name, header, empty }: Props): ReactNode {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const { items } = useStore(useServices().logbook.state);
  const trackId = track?.id;
  const lines = useMemo(() => logLines(items, trackId), [items, trackId]);
  const runs = useRuns(lines.map(({ entry }) => entry));
  const [opened, setOpened] = useState<EntrySubject | 'menu' | null>(null);
  const open = useCallback((entry: LogEntry) => setOpened({ entry }), []);
  const close = (): void => setOpened(null);
  const ground = { backgroundColor: colors.surface, borderColor: colors.line };

  return (
    <>
      <FlatList
        data={lines}
        extraData={runs}
        keyExtractor={({ entry }) => entry.id}
        keyboardShouldPersistTaps="handled"
        style={styles.throughMargin}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {track && (
              <View style={styles.trip}>
                {name && (
                  <Text
                    testID="log-trip"
                    role="heading"
                    aria-level={2}
                    variant="strong"
                    style={styles.name}
                  >
                    {name}
                  </Text>
                )}
                <Button
                  testID="log-add"
                  variant="secondary"
                  icon="plus"
                  label={t('logbook.entry.addBrief')}
                  onPress={() => setOpened('menu')}
                  style={!name && styles.name}
                />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={<View style={styles.content}>{empty}</View>}
        renderItem={({ item: { entry, utcMs, opensDay, closesDay } }) => (
          <>
            {opensDay && (
              <View style={[cardSlices.each, cardSlices.first, styles.day, ground]}>
                <Text role="heading" aria-level={2} variant="label" color="muted">
                  {format.date(utcMs)}
                </Text>
                <Text variant="label" color="muted">
                  {format.utcOffset(utcMs)}
                </Text>
              </View>
            )}
            <View style={[cardSlices.each, ground, closesDay && [cardSlices.last, styles.dayEnd]]}>
              <EntryRow
                entry={entry}
                runNm={entry.runNm ?? runs.get(entry.id) ?? null}
                onOpen={open}
              />
            </View>
          </>
        )}
      />
      {opened === 'menu' && (
        <AddEntryMenu onChoose={(event) => setOpened({ event })} onClose={close} />
      )}
      {track && opened && opened !== 'menu' && (
        <EntrySheet track={track} subject={opened} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  throughMargin: { flex: 1, marginBottom: -space.lg },
  content: { flexGrow: 1, paddingBottom: space.xs },
  header: { gap: space.md, marginBottom: space.md },
  trip: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  dayEnd: { marginBottom: space.md },
});
