import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import { space, useTheme } from '../../theme';
import { Sheet } from '../../ui';
import { Accuracy } from './instruments/Accuracy';
import { FuelFigures } from './instruments/FuelFigures';
import { PassageLine } from './instruments/PassageLine';
import { Speed } from './instruments/Speed';
import { SteeringGuide } from './instruments/SteeringGuide';
import { WaypointFigures } from './instruments/WaypointFigures';
import { PositionDetails } from './PositionDetails';
import { GoToSheet } from './sheets/GoToSheet';
import { PassageSheet } from './sheets/PassageSheet';
import type { Arrangement } from './useArrangement';

/** Lays the instruments out. Each subscribes by itself, so a fix does not render the bar again. */
export function InstrumentBar({ shape, large }: Arrangement): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { openRoutes, openVessel } = useShortcuts();
  const details = useStore(useServices().helm.state, ({ goTo, passage }) =>
    goTo ? 'goTo' : passage && 'passage',
  );
  const [sheet, setSheet] = useState<'goTo' | 'passage' | 'position' | null>(null);
  // Whoever comes back to the chart wants the instruments, not a sheet left open over them.
  useFocusEffect(useCallback(() => () => setSheet(null), []));
  const close = (): void => setSheet(null);
  const ofPassage = { large, onPress: details ? () => setSheet(details) : openRoutes };
  const ofPosition = { large, onPress: () => setSheet('position') };
  const inRow = shape === 'row';

  return (
    <View testID="helm" style={[styles.bar, large && styles.large, inRow && styles.line]}>
      {!inRow && <PassageLine {...ofPassage} />}
      <View style={[styles.line, inRow && [styles.firstHalf, { borderColor: colors.line }]]}>
        <Speed {...ofPosition} />
        <SteeringGuide {...ofPassage} />
      </View>
      <View style={inRow && styles.secondHalf}>
        {inRow && <PassageLine {...ofPassage} />}
        <View style={[styles.line, !inRow && styles.below]}>
          <WaypointFigures {...ofPassage} />
        </View>
        <View style={[styles.line, styles.closeBelow]}>
          <FuelFigures large={large} onPress={openVessel} />
          <Accuracy {...ofPosition} />
        </View>
      </View>
      {sheet === 'goTo' && <GoToSheet onClose={close} />}
      {sheet === 'passage' && <PassageSheet onClose={close} />}
      {sheet === 'position' && (
        <Sheet title={t('common.position')} onClose={close}>
          <PositionDetails />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.md, paddingRight: space.xs, paddingBottom: space.sm },
  large: { paddingLeft: space.xl, paddingRight: space.lg, paddingBottom: space.md },
  line: { flexDirection: 'row' },
  firstHalf: { flex: 5, marginTop: space.md, alignItems: 'center', borderRightWidth: 1 },
  secondHalf: { flex: 6, marginLeft: space.xl },
  below: { marginTop: space.sm },
  closeBelow: { marginTop: space.xs },
});
