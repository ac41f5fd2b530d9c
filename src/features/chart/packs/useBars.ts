import { CHART_LAYERS } from '../../../../contract/charts';
import { useChartSources } from '../../../hooks/useChartSources';
import { useWording } from '../../../hooks/useWording';
import { barToStoring } from '../../../lib/charts/address';

/** For each layer that may not be stored from its address, the reason in words. */
export function useBars(): string[] {
  const { t } = useWording();
  const { templates } = useChartSources();
  return CHART_LAYERS.flatMap((layer) => {
    const bar = barToStoring(templates[layer]);
    return bar ? [t(`packs.barred.${bar}`, { name: t(`chart.layers.${layer}`) })] : [];
  });
}
