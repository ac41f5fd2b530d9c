import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RouteList } from '../../features/routes/RouteList';
import { useRouteLinks } from '../../features/routes/useRouteLinks';
import type { ShortcutParams } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import { Button, Screen } from '../../ui';

type Props = StaticScreenProps<ShortcutParams | undefined>;

export function RoutesScreen(_: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { toNewRoute } = useRouteLinks();
  return (
    <Screen
      title={t('routes.title')}
      onBack={navigation.goBack}
      scroll={false}
      footer={<Button icon="plus" label={t('routes.new')} onPress={toNewRoute} />}
    >
      <RouteList />
    </Screen>
  );
}
