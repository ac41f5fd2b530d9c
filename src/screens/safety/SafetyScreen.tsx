import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { Screen } from '../../ui';

export function SafetyScreen(): ReactNode {
  const { t } = useWording();
  return <Screen title={t('shell.areas.safety')}>{null}</Screen>;
}
