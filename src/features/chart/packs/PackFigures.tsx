import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import type { Estimate } from '../../../lib/charts/estimate';
import { zoomRange } from '../../../lib/charts/extent';
import { space } from '../../../theme';
import { Figure } from '../../../ui';

type Props = { figures: Estimate; estimated: boolean };

export function PackFigures({ figures, estimated }: Props): ReactNode {
  const { t, format } = useWording();
  const size = format.fileSize(figures.bytes);
  const { from, to } = zoomRange(figures);
  return (
    <View testID="pack-figures" style={styles.figures}>
      <Figure
        label={t(estimated ? 'packs.figures.estimate' : 'packs.figures.size')}
        value={size.value}
        unit={size.unit}
      />
      <Figure label={t('packs.figures.tiles')} value={format.count(figures.tileCount)} />
      <Figure
        label={t('packs.figures.zoom')}
        value={`${format.number(from)}–${format.number(to)}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
  },
});
