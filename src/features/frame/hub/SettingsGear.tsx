import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import { IconButton } from '../../../ui';

/** The way to Settings where there is no rail. */
export function SettingsGear(): ReactNode {
  const { t } = useWording();
  const { navigate } = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label={t('settings.title')}
      onPress={() => navigate('Settings')}
      testID="tab-settings"
    />
  );
}
