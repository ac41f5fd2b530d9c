import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LogEntry } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { logLines } from '../../lib/log/lines';
import { space, useTheme } from '../../theme';
import { cardSlices, Text } from '../../ui';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';

type Props = {
  trackId: string | undefined;
  /** Scrolls with the entries. */
  header?: ReactNode;
  empty: ReactNode;
};

/** A track's entries, in a card for each day. It scrolls by itself and mounts only what is near. */
export function EntryList({ trackId, header, empty }: Props): ReactNode {
  const { format } = useWording();
  const { colors } = useTheme();
  const { items } = useStore(useServices().logbook.state);
  const lines = useMemo(() => logLines(items, trackId), [items, trackId]);
  const [opened, setOpened] = useState<LogEntry | null>(null);
  const ground = { backgroundColor: colors.surface, borderColor: colors.line };

  return (
    <>
      <FlatList
        data={lines}
        keyExtractor={({ entry }) => entry.id}
        keyboardShouldPersistTaps="handled"
        style={styles.throughMargin}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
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
              <EntryRow entry={entry} onOpen={setOpened} />
            </View>
          </>
        )}
      />
      {opened && <EntrySheet entry={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  throughMargin: { flex: 1, marginBottom: -space.lg },
  content: { flexGrow: 1, paddingBottom: space.xs },
  header: { gap: space.md, marginBottom: space.md },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  dayEnd: { marginBottom: space.md },
});
