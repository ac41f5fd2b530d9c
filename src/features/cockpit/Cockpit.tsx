import { PortalHost } from '@gorhom/portal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';
import { InsetsTaken, Layer, useShrinkToFit } from '../../ui';
import { CoverInstruments, OVER_INSTRUMENTS } from '../chart/BesideSmallChart';
import { FooterHeight } from '../chart/ChartFooter';
import { CrashGuard } from '../recovery/CrashGuard';
import { InstrumentBar } from './InstrumentBar';
import { PassagePrompt } from './PassagePrompt';
import { useArrangement } from './useArrangement';

type Props = { chart: ReactNode };

/** The instruments take the room that they need, and the chart gets the rest. */
export function Cockpit({ chart }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const arrangement = useArrangement();
  const { onRoomLayout, onContentLayout, shrunk } = useShrinkToFit('height');
  const [covered, setCovered] = useState(false);
  const footerHeight = useState(0);
  const beside = arrangement.shape === 'column';
  const ground = {
    backgroundColor: colors.surface,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.cockpit, beside && styles.sideBySide, ground]}>
      <View style={styles.chart}>
        <FooterHeight value={footerHeight}>
          <InsetsTaken right bottom>
            <CoverInstruments value={setCovered}>
              <CrashGuard>{chart}</CrashGuard>
            </CoverInstruments>
          </InsetsTaken>
          <PassagePrompt />
        </FooterHeight>
      </View>
      <View style={[beside ? styles.beside : styles.under, { borderColor: colors.line }]}>
        <View onLayout={onRoomLayout} style={styles.room}>
          <View onLayout={onContentLayout} style={[styles.instruments, shrunk]}>
            <Layer covered={covered} style={null}>
              <InstrumentBar {...arrangement} />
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
  under: { flexShrink: 1, borderTopWidth: 1 },
  beside: { width: 344, maxWidth: '52%', justifyContent: 'center', borderLeftWidth: 1 },
  room: { flexShrink: 1 },
  instruments: { transformOrigin: 'top' },
});
