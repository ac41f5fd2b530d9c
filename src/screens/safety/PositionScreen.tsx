import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PositionDetails } from '../../features/cockpit/PositionDetails';
import { useWording } from '../../hooks/useWording';
import { Screen } from '../../ui';

export function PositionScreen(): ReactNode {
  const { t } = useWording();
  const { goBack } = useNavigation();
  return (
    <Screen title={t('common.position')} onBack={goBack}>
      <PositionDetails />
    </Screen>
  );
}
