import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { radius, space, useTheme } from '../../theme';
import { Text } from '../../ui';
import { TargetColumns } from './TargetColumns';
import { TargetRow } from './TargetRow';

type Props = {
  /** Scrolls with the rows. */
  header: ReactNode;
  empty: ReactNode;
  onOpen: (mmsi: string) => void;
};

function ColumnHead({ label, unit }: { label: string; unit: string }): ReactNode {
  return (
    <Text variant="small" color="muted" style={styles.columnHead}>
      {[label, unit].join('\n')}
    </Text>
  );
}

/** One card in looks, but made of slices, as only the rows in view are mounted. */
export function TargetList({ header, empty, onOpen }: Props): ReactNode {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const { targets, selectedMmsi } = useStore(useServices().lookout.state);
  const slice = [styles.slice, { backgroundColor: colors.surface, borderColor: colors.line }];

  const head = (
    <View style={[slice, styles.first]}>
      <TargetColumns
        cpa={<ColumnHead label={t('ais.figure.cpa.label')} unit={format.unit('distance')} />}
        tcpa={<ColumnHead label={t('ais.figure.tcpa.label')} unit={format.unit('minutes')} />}
      >
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {t('ais.list.byDanger')}
        </Text>
      </TargetColumns>
    </View>
  );

  return (
    <FlatList
      data={targets}
      keyExtractor={({ mmsi }) => mmsi}
      // Every mounted row is drawn again each second.
      windowSize={3}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {targets.length > 0 ? head : empty}
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={[slice, index === targets.length - 1 && styles.last]}>
          <TargetRow
            target={item}
            selected={item.mmsi === selectedMmsi}
            onPress={() => onOpen(item.mmsi)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  slice: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  columnHead: { textAlign: 'right' },
});
