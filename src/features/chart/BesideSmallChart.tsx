import { Portal } from '@gorhom/portal';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme';

/** Names the cockpit's portal host, which lies over its instruments. */
export const OVER_INSTRUMENTS = 'instruments';

/** Takes the hidden instruments out of the reach of the keyboard and screen readers. */
export const CoverInstruments = createContext<((covered: boolean) => void) | null>(null);

type Props = { children: ReactNode };

/**
 * A prompt would cover most of a phone's chart, so one that needs the chart takes the instruments'
 * place. It hides them whole, since half a figure can be misread.
 */
export function BesideSmallChart({ children }: Props): ReactNode {
  const { colors } = useTheme();
  const small = useLayout().navigation !== 'rail';
  const cover = use(CoverInstruments);
  useEffect(() => {
    cover?.(small);
    return () => cover?.(false);
  }, [cover, small]);

  if (!small) return children;
  return (
    <Portal hostName={OVER_INSTRUMENTS}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
        {children}
      </View>
    </Portal>
  );
}
