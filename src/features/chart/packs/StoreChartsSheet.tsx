import { type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHART_LAYERS } from '../../../../contract/charts';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { MAX_PACK_TILES } from '../../../lib/charts/estimate';
import { MAX_PACK_ROUTE_NM } from '../../../lib/charts/extent';
import type { PackRoute } from '../../../lib/charts/pack';
import { PACK_MAX_ZOOM } from '../../../lib/charts/tile';
import { Thumbnail } from '../../../map/Thumbnail';
import { space } from '../../../theme';
import { Button, Card, Gauge, Note, Sheet, Text } from '../../../ui';
import { PackContents } from './PackContents';
import { PackFigures } from './PackFigures';
import { useBars } from './useBars';
import { useEstimate } from './useEstimate';
import { usePack } from './usePack';

const GAUGE_COLORS = { downloading: 'accent', done: 'starboard', failed: 'warning' } as const;

type Props = { route: PackRoute; onClose: () => void };

/** The estimate first, and then the download, which goes on when the sheet is closed. */
export function StoreChartsSheet({ route, onClose }: Props): ReactNode {
  const { packs } = useServices();
  const { t, format } = useWording();
  const { openChartSettings } = useOpenScreen();
  const bars = useBars();
  const { pack: stored, outgrown, standing, dated } = usePack(route);
  // A pack that the route has outgrown gives way to the offer of a new one.
  const pack = outgrown && stored?.status !== 'downloading' ? undefined : stored;
  const estimate = useEstimate(route, !pack);
  const figures = pack ?? estimate;
  const barred = figures === null && bars.length === CHART_LAYERS.length;
  const capped = figures && figures.zoomMax < PACK_MAX_ZOOM;

  function toSettings(): void {
    onClose();
    openChartSettings();
  }

  function action(): ComponentProps<typeof Button> {
    if (barred) return { label: t('packs.openSettings'), icon: 'cog-outline', onPress: toSettings };
    switch (pack?.status) {
      case 'downloading':
        return {
          label: t('packs.cancel'),
          variant: 'secondary',
          onPress: () => packs.cancel(pack.routeId),
        };
      case 'failed':
        return {
          label: t(pack.failure === 'noSeamarks' ? 'packs.fetchAgain' : 'packs.resume'),
          icon: 'tray-arrow-down',
          onPress: () => packs.resume(pack.routeId),
        };
      case 'done':
        return { label: t('common.done'), onPress: onClose };
      default:
        return {
          label: capped
            ? t('packs.storeUpTo', { zoom: format.number(figures.zoomMax) })
            : t('packs.store'),
          icon: 'tray-arrow-down',
          disabled: !estimate,
          onPress: () => estimate && packs.store(route, estimate),
        };
    }
  }

  return (
    <Sheet
      title={t('packs.title')}
      onClose={onClose}
      footer={<Button testID="pack-action" {...action()} />}
    >
      {barred && bars.map((text) => <Note key={text} tone="warning" text={text} />)}
      {pack?.failure && (
        <Note
          tone={pack.failure === 'cancelled' ? 'info' : 'error'}
          text={t(`packs.failure.${pack.failure}`)}
        />
      )}
      {outgrown && <Note tone="warning" text={t('packs.outgrown')} />}
      <Card>
        <View style={styles.route}>
          <Thumbnail paths={[route.waypoints]} />
          <View style={styles.words}>
            <Text variant="strong">{route.name}</Text>
            <Text testID="pack-standing" variant="caption" color="muted">
              {standing}
            </Text>
            {pack && dated && (
              <Text variant="caption" color="muted">
                {dated}
              </Text>
            )}
          </View>
        </View>
        {pack && (
          <Gauge
            fraction={pack.storedCount / pack.tileCount}
            label={t('packs.list.title')}
            color={GAUGE_COLORS[pack.status]}
          />
        )}
        {figures && <PackFigures figures={figures} estimated={!pack} />}
      </Card>
      {figures && <PackContents extent={figures} />}
      {capped && (
        <Note
          tone="warning"
          text={t('packs.capped', {
            most: format.count(MAX_PACK_TILES),
            zoom: format.number(figures.zoomMax),
          })}
        />
      )}
      {figures === null && !barred && (
        <Note
          tone="error"
          text={t('packs.tooLong', {
            most: format.count(MAX_PACK_TILES),
            distance: format.distance(MAX_PACK_ROUTE_NM).text,
          })}
        />
      )}
      {!barred && (
        <Text variant="caption" color="muted">
          {pack?.status === 'downloading'
            ? t('packs.goesOn')
            : [...bars, t('packs.noSatellite')].join(' ')}
        </Text>
      )}
      {pack?.status === 'done' && (
        <Button
          label={t('packs.update')}
          icon="refresh"
          variant="secondary"
          onPress={() => void packs.update(pack.routeId)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
