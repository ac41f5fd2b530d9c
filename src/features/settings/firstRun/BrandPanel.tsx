import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { figureStyles, radius, space, widths } from '../../../theme';
import { THEMES } from '../../../theme/palettes';
import { Text } from '../../../ui';

/** The mark is drawn for navy, whichever palette is in use. */
const { colors } = THEMES.dark;

type Props = {
  /** Fills the side of a wide screen. Otherwise it is a card. */
  tall?: boolean;
};

export function BrandPanel({ tall }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View style={[styles.panel, tall ? styles.side : styles.card]}>
      <Image
        aria-hidden
        source={require('../../../../assets/splash-icon.png')}
        style={tall ? styles.largeMark : styles.mark}
      />
      <View style={[styles.words, tall && styles.centred]}>
        <Text style={[tall ? figureStyles.xl : figureStyles.lg, styles.name]}>
          {t('firstRun.appName')}
        </Text>
        <Text
          variant={tall ? 'body' : 'caption'}
          style={[styles.tagline, tall && styles.centredText]}
        >
          {t('firstRun.tagline')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', backgroundColor: colors.surface },
  card: { flexDirection: 'row', gap: space.lg, padding: space.lg, borderRadius: radius.md },
  side: { width: '42%', justifyContent: 'center', gap: space.xxl, padding: space.xxl },
  mark: { width: 88, height: 88 },
  largeMark: { width: 220, height: 220 },
  words: { flexShrink: 1, gap: space.sm },
  centred: { alignItems: 'center', width: '100%', maxWidth: widths.sidePane },
  centredText: { textAlign: 'center' },
  name: { color: colors.text },
  tagline: { color: colors.muted },
});
