import type { ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { LoadFailure } from '../../ui';

export function HarboursFailure(): ReactNode {
  const { t } = useWording();
  return <LoadFailure part={useServices().harbours} text={t('common.notLoaded.harbours')} />;
}
