import { useState, type ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import type { PackRoute } from '../../../lib/charts/pack';
import type { MenuItem } from '../../../ui';
import { StoreChartsSheet } from './StoreChartsSheet';

export function useStoreCharts(route: PackRoute): { action: MenuItem; sheet: ReactNode } {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  return {
    action: { label: t('packs.store'), icon: 'tray-arrow-down', onPress: () => setOpen(true) },
    sheet: open && <StoreChartsSheet route={route} onClose={() => setOpen(false)} />,
  };
}
