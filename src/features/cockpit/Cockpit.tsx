import { PortalHost } from '@gorhom/portal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { InsetsTaken, Layer, useShrinkToFit } from '../../ui';
import { CrashGuard } from '../../ui/CrashGuard';
import { CoverInstruments, OVER_INSTRUMENTS } from '../chart/BesideSmallChart';
import { FooterHeight } from '../chart/ChartFooter';
import { HelmLine } from './HelmLine';
import { InstrumentBar } from './InstrumentBar';
import { PassagePrompt, questionOf } from './PassagePrompt';
import { useArrangement } from './useArrangement';

/** Room for a row of buttons and the boat. The instruments shrink before a question takes that. */
const LEAST_CHART_HEIGHT = 156;

/** A card's name, one line of words and its figures. The rest scrolls. */
const CARD_HEIGHT = 172;
const COLUMN_WIDTH = 344;

type Props = {
  chart: ReactNode;
  /** Docks beside the chart. On a phone, all instruments but speed and steering make room for it. */
  card: ReactNode;
  onCloseCard: () => void;
};

/** The instruments take the room that they need, and the chart gets the rest. */
export function Cockpit({ chart, card, onCloseCard }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const arrangement = useArrangement();
  const { onRoomLayout, onContentLayout, shrunk } = useShrinkToFit('height');
  const [covered, setCovered] = useState(false);
  const footerHeight = useState(0);
  const asking = useStore(useServices().helm.state, (helm) => questionOf(helm) !== null);
  const beside = arrangement.shape === 'column';
  const { navigation, split } = useLayout();
  const onPhone = navigation !== 'rail';
  const cardAtSide = split && !onPhone;
  const docked = (place: ViewStyle): ReactNode =>
    card &&
    !covered && (
      <View style={[place, { borderColor: colors.line }]}>
        <CrashGuard>{card}</CrashGuard>
      </View>
    );
  const ground = {
    backgroundColor: colors.surface,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.cockpit, beside && styles.sideBySide, ground]}>
      <View
        style={[
          styles.chart,
          cardAtSide && styles.sideBySide,
          asking && !beside && styles.keptInView,
        ]}
      >
        <FooterHeight value={footerHeight}>
          <InsetsTaken right bottom>
            <CoverInstruments value={setCovered}>
              <CrashGuard>{chart}</CrashGuard>
            </CoverInstruments>
          </InsetsTaken>
        </FooterHeight>
        {beside && <PassagePrompt />}
        {cardAtSide && docked(styles.cardAtSide)}
      </View>
      {!cardAtSide && !beside && docked(onPhone ? styles.cardUnder : styles.tallCardUnder)}
      {!beside && <PassagePrompt />}
      <View style={[beside ? styles.beside : styles.under, { borderColor: colors.line }]}>
        {beside && docked(styles.cardInColumn)}
        <View onLayout={onRoomLayout} style={styles.room}>
          <View onLayout={onContentLayout} style={[styles.instruments, shrunk]}>
            <Layer covered={covered} style={null}>
              {card && onPhone && !covered ? (
                <HelmLine onPress={onCloseCard} />
              ) : (
                <InstrumentBar {...arrangement} />
              )}
            </Layer>
          </View>
        </View>
        <PortalHost name={OVER_INSTRUMENTS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cockpit: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  chart: { flex: 1, overflow: 'hidden' },
  keptInView: { minHeight: LEAST_CHART_HEIGHT },
  under: { flexShrink: 1, borderTopWidth: 1 },
  beside: { width: COLUMN_WIDTH, maxWidth: '52%', justifyContent: 'center', borderLeftWidth: 1 },
  cardAtSide: { width: COLUMN_WIDTH, borderLeftWidth: 1 },
  cardUnder: { height: CARD_HEIGHT, flexShrink: 1, borderTopWidth: 1 },
  tallCardUnder: { height: '20%', minHeight: CARD_HEIGHT, borderTopWidth: 1 },
  cardInColumn: { flex: 1, borderBottomWidth: 1 },
  room: { flexShrink: 1 },
  instruments: { transformOrigin: 'top' },
});
