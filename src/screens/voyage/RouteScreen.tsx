import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MissingRoute } from '../../features/routes/MissingRoute';
import { RouteInspector } from '../../features/routes/RouteInspector';
import { useStoredRoute } from '../../features/routes/useStoredRoute';

type Props = StaticScreenProps<{ id: string }>;

export function RouteScreen({ route: { params } }: Props): ReactNode {
  const route = useStoredRoute(params.id);
  return route ? <RouteInspector key={route.id} route={route} /> : <MissingRoute />;
}
