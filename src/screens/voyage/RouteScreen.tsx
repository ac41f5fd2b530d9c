import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RouteInspector } from '../../features/plan/RouteInspector';
import { MissingRoute } from '../../features/routes/MissingRoute';
import { useStoredRoute } from '../../hooks/useStoredRoute';

type Props = StaticScreenProps<{ id: string }>;

export function RouteScreen({ route: { params } }: Props): ReactNode {
  const route = useStoredRoute(params.id);
  return route ? <RouteInspector key={route.id} route={route} /> : <MissingRoute />;
}
