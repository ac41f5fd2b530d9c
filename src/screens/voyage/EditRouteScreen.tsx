import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { MissingRoute } from '../../features/routes/MissingRoute';
import { RouteEditor } from '../../features/routes/RouteEditor';
import { useStoredRoute } from '../../hooks/useStoredRoute';

type Props = StaticScreenProps<{ id: string }>;

/** The draft outlives whatever another device does to the route meanwhile. */
function OpenedRoute({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const stored = useStoredRoute(id);
  const [route, setRoute] = useState(stored);
  if (stored && stored !== route) setRoute(stored);
  return route ? <RouteEditor route={route} onLeave={navigation.goBack} /> : <MissingRoute />;
}

export function EditRouteScreen({ route: { params } }: Props): ReactNode {
  return <OpenedRoute key={params.id} id={params.id} />;
}
