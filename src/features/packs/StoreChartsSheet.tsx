import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChartSources } from '../../hooks/useChartSources';
import { useServices } from '../../hooks/useServices';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import { barToStoring } from '../../lib/charts/address';
import { CORRIDOR_NM } from '../../lib/charts/corridor';
import {
  estimatePack,
  MAX_PACK_ROUTE_NM,
  MAX_PACK_TILES,
  type PackRoute,
} from '../../lib/charts/pack';
import { PACK_MAX_ZOOM } from '../../lib/charts/tile';
import { Thumbnail } from '../../map/Thumbnail';
import { space } from '../../theme';
import { Button, Card, Gauge, Note, Sheet, Text } from '../../ui';
import { PackFigures } from './PackFigures';
import { usePack } from './usePack';

const GAUGE_COLORS = { downloading: 'accent', done: 'starboard', failed: 'warning' } as const;

type Props = { route: PackRoute; onClose: () => void };

/** The estimate first, and then the download, which goes on when the sheet is closed. */
export function StoreChartsSheet({ route, onClose }: Props): ReactNode {
  const { packs } = useServices();
  const { t, format } = useWording();
  const { openChartSettings } = useShortcuts();
  const { templates } = useChartSources();
  const { pack: stored, outgrown, standing } = usePack(route);
  const estimate = useMemo(() => estimatePack(route.waypoints), [route.waypoints]);
  // A pack that the route has outgrown gives way to the offer of a new one.
  const pack = outgrown && stored?.status !== 'downloading' ? undefined : stored;
  const bar = !pack || pack.status === 'failed' ? barToStoring(templates) : null;
  const figures = pack ?? estimate;
  const capped = figures !== null && figures.zoomMax < PACK_MAX_ZOOM;

  function toSettings(): void {
    onClose();
    openChartSettings();
  }

  function action(): ComponentProps<typeof Button> {
    if (bar) return { label: t('packs.openSettings'), icon: 'cog-outline', onPress: toSettings };
    switch (pack?.status) {
      case 'downloading':
        return {
          label: t('packs.cancel'),
          variant: 'secondary',
          onPress: () => packs.cancel(route.id),
        };
      case 'failed':
        return {
          label: t('packs.resume'),
          icon: 'tray-arrow-down',
          onPress: () => packs.resume(route.id),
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
          onPress: () => packs.store(route),
        };
    }
  }

  return (
    <Sheet
      title={t('packs.title')}
      onClose={onClose}
      footer={<Button testID="pack-action" {...action()} />}
    >
      {bar && <Note tone="warning" text={t(`packs.barred.${bar}`)} />}
      {!bar && pack?.failure && (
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
      {capped && (
        <Note
          tone="warning"
          text={t('packs.capped', {
            most: format.count(MAX_PACK_TILES),
            zoom: format.number(figures.zoomMax),
          })}
        />
      )}
      {!figures && (
        <Note
          tone="error"
          text={t('packs.tooLong', {
            most: format.count(MAX_PACK_TILES),
            distance: format.distance(MAX_PACK_ROUTE_NM).text,
          })}
        />
      )}
      <Text variant="caption" color="muted">
        {pack?.status === 'downloading'
          ? t('packs.goesOn')
          : t('packs.extent', { distance: format.distance(CORRIDOR_NM, 1).text })}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
