import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { space, useTheme } from '../../theme';
import { Sheet } from '../../ui';
import { Accuracy } from './instruments/Accuracy';
import { CrossTrack } from './instruments/CrossTrack';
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
  const { openRoutes, openVessel } = useOpenScreen();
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
  const topLine = (
    <View style={[styles.line, inRow ? styles.below : styles.closeBelow]}>
      <PassageLine {...ofPassage} />
      <Accuracy {...ofPosition} />
    </View>
  );

  return (
    <View testID="helm" style={[styles.bar, large && styles.large, inRow && styles.line]}>
      {!inRow && topLine}
      <View style={[styles.line, inRow && [styles.firstHalf, { borderColor: colors.line }]]}>
        <Speed {...ofPosition} />
        <SteeringGuide {...ofPassage} />
      </View>
      <View style={inRow && styles.secondHalf}>
        {inRow && topLine}
        <View style={[styles.line, !inRow && styles.below]}>
          <WaypointFigures {...ofPassage} />
        </View>
        <View style={[styles.line, styles.closeBelow]}>
          <CrossTrack {...ofPassage} />
          <FuelFigures large={large} onPress={openVessel} />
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
  // A long figure must not widen the page before it has shrunk.
  bar: { paddingLeft: space.md, paddingBottom: space.xs, overflow: 'hidden' },
  large: { paddingLeft: space.xl, paddingRight: space.md, paddingBottom: space.md },
  line: { flexDirection: 'row' },
  firstHalf: { flex: 5, marginTop: space.md, alignSelf: 'center', borderRightWidth: 1 },
  secondHalf: { flex: 6, marginLeft: space.xl, justifyContent: 'space-between' },
  below: { marginTop: space.sm },
  closeBelow: { marginTop: space.xs },
});
