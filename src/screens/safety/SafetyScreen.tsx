import type { ReactNode } from 'react';

import { Hub } from '../../features/frame/hub/Hub';
import { SAFETY_ENTRIES } from '../../features/frame/hub/safetyEntries';
import { useWording } from '../../hooks/useWording';

export function SafetyScreen(): ReactNode {
  const { t } = useWording();
  return <Hub title={t('shell.areas.safety')} entries={SAFETY_ENTRIES} />;
}
