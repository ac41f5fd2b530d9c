import type { ReactNode } from 'react';

import { Hub } from '../../features/frame/hub/Hub';
import { VOYAGE_ENTRIES } from '../../features/frame/hub/voyageEntries';
import { useWording } from '../../hooks/useWording';

export function VoyageScreen(): ReactNode {
  const { t } = useWording();
  return <Hub title={t('shell.areas.voyage')} entries={VOYAGE_ENTRIES} />;
}
