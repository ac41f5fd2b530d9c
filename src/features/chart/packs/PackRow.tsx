import { useState, type ReactNode } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useStoredRoute } from '../../../hooks/useStoredRoute';
import { useWording } from '../../../hooks/useWording';
import { zoomRange } from '../../../lib/charts/extent';
import type { ChartPack } from '../../../lib/charts/pack';
import { Thumbnail } from '../../../map/Thumbnail';
import { Row, useToast } from '../../../ui';
import { StoreChartsSheet } from './StoreChartsSheet';
import { usePack } from './usePack';

type Props = { pack: ChartPack };

export function PackRow({ pack }: Props): ReactNode {
  const { packs } = useServices();
  const { t, format } = useWording();
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const saved = useStoredRoute(pack.routeId);
  const route = saved ?? { id: pack.routeId, name: pack.name, waypoints: pack.path };
  const { standing, dated } = usePack(route);
  const { from, to } = zoomRange(pack);
  const extent = t('packs.list.extent', {
    size: format.fileSize(pack.bytes).text,
    from: format.number(from),
    to: format.number(to),
  });

  function remove(): void {
    const undo = packs.remove(route.id);
    toast({ text: t('packs.list.deleted', { name: route.name }), onUndo: undo });
  }

  return (
    <>
      <Row
        testID="pack-row"
        leading={<Thumbnail paths={[pack.path]} />}
        title={route.name}
        subtitle={[extent, standing, dated].filter(Boolean).join('\n')}
        onPress={() => setOpen(true)}
        menu={[
          {
            label: t('packs.list.delete'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: remove,
          },
        ]}
      />
      {open && <StoreChartsSheet route={route} onClose={() => setOpen(false)} />}
    </>
  );
}
