import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MissingRoute } from '../../features/routes/MissingRoute';
import { RouteEditor } from '../../features/routes/RouteEditor';
import { useStoredRoute } from '../../features/routes/useStoredRoute';

type Props = StaticScreenProps<{ id: string }>;

export function EditRouteScreen({ route: { params } }: Props): ReactNode {
  const navigation = useNavigation();
  const route = useStoredRoute(params.id);
  if (!route) return <MissingRoute />;
  return <RouteEditor key={route.id} route={route} onLeave={navigation.goBack} />;
}
