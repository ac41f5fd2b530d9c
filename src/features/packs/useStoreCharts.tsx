import { useState, type ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import type { PackRoute } from '../../lib/charts/pack';
import type { MenuItem } from '../../ui';
import { PackNote } from './PackNote';
import { StoreChartsSheet } from './StoreChartsSheet';

/** For a route's screen: the action, and a view with the state of its charts and the sheet. */
export function useStoreCharts(route: PackRoute): { action: MenuItem; view: ReactNode } {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  return {
    action: { label: t('packs.store'), icon: 'tray-arrow-down', onPress: () => setOpen(true) },
    view: (
      <>
        <PackNote route={route} />
        {open && <StoreChartsSheet route={route} onClose={() => setOpen(false)} />}
      </>
    ),
  };
}
