import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PositionDetails } from '../../features/cockpit/PositionDetails';
import type { ShortcutParams } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import { Screen } from '../../ui';

type Props = StaticScreenProps<ShortcutParams | undefined>;

export function PositionScreen(_: Props): ReactNode {
  const { t } = useWording();
  const { goBack } = useNavigation();
  return (
    <Screen title={t('common.position')} onBack={goBack}>
      <PositionDetails />
    </Screen>
  );
}
