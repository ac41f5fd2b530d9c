import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import { CORRIDOR_NM } from '../../../lib/charts/corridor';
import type { Extent } from '../../../lib/charts/extent';
import { hasOnlySeamarks } from '../../../lib/charts/pack';
import { Text } from '../../../ui';

type Props = { extent: Extent };

/** Says what a pack holds, and what shows offline in place of the rest. */
export function PackContents({ extent }: Props): ReactNode {
  const { t, format } = useWording();
  const { layers, charts } = extent;
  const distance = format.distance(CORRIDOR_NM, 1).text;
  const names = [...new Set(charts.map(({ name }) => name))].join(', ');
  const sentences = [
    layers.length > 0 && t(`packs.holds.${layers.length > 1 ? 'both' : layers[0]}`, { distance }),
    charts.length > 0 && t('packs.holds.charts', { names }),
    !layers.includes('base') &&
      t(hasOnlySeamarks(extent) ? 'packs.holds.outline' : 'packs.holds.outlineBeyond'),
  ];
  return <Text testID="pack-contents">{sentences.filter(Boolean).join(' ')}</Text>;
}
