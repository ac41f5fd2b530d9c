import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useChartSources } from '../hooks/useChartSources';
import { useServices } from '../hooks/useServices';
import { useWording } from '../hooks/useWording';
import { type ChartColors, space } from '../theme';
import { Text } from '../ui';
import { ANSWER_HOLDS_MS, createBaseCover } from './baseCover';
import type { Camera, CameraState } from './camera';
import type { Raster } from './rasters';
import { areaInView } from './viewArea';

/** Lets a gesture end, and the map fetch its tiles first. */
const SETTLE_MS = 500;

type Props = { camera: Camera; rasters: readonly Raster[]; ink: ChartColors };

/** Warns while some of the view has only the built-in coast. */
export function OutlineNotice({ camera, rasters, ink }: Props): ReactNode {
  const services = useServices();
  const { t } = useWording();
  const { base, satellite } = useChartSources().templates;
  const isCovered = useMemo(
    () => createBaseCover(services, [base, satellite]),
    [services, base, satellite],
  );
  const [covered, setCovered] = useState(true);
  const area = useStore(
    camera.state,
    useShallow(
      ({ viewpoint, size }: CameraState) =>
        size && areaInView({ viewpoint, size }, Math.round(viewpoint.zoom) + 1),
    ),
  );

  useEffect(() => {
    if (!area) return;
    let current = true;
    const look = async (): Promise<void> => {
      const found = await isCovered(rasters, area).catch(() => false);
      if (current) setCovered(found);
    };
    // The first look may get an answer from before the move. A chart at rest keeps the tiles it has.
    const timers = [SETTLE_MS, 2 * SETTLE_MS + ANSWER_HOLDS_MS].map((ms) => setTimeout(look, ms));
    return () => {
      current = false;
      timers.forEach(clearTimeout);
    };
  }, [isCovered, rasters, area]);

  if (covered) return null;
  return (
    <View style={[styles.notice, { backgroundColor: ink.halo }]}>
      <Text
        testID="chart-outline-only"
        variant="small"
        maxFontSizeMultiplier={1}
        style={{ color: ink.label }}
      >
        {t('chart.outlineOnly')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'flex-start',
    marginHorizontal: space.md,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    pointerEvents: 'none',
  },
});
