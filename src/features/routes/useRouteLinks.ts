import { StackActions, useNavigation } from '@react-navigation/native';

type RouteLinks = {
  /** Back to the library, also from a screen that a link opened with no library behind it. */
  toLibrary(): void;
  toRoute(id: string): void;
  toNewRoute(): void;
  toEditor(id: string): void;
  /** Without an id, the plan of the active route. */
  toPlan(id?: string): void;
  toChart(): void;
};

export function useRouteLinks(): RouteLinks {
  const navigation = useNavigation();
  return {
    toLibrary: () => navigation.dispatch(StackActions.popTo('Routes', undefined, { merge: true })),
    toRoute: (id) => navigation.navigate('Voyage', { screen: 'Route', params: { id } }),
    toNewRoute: () => navigation.navigate('Voyage', { screen: 'NewRoute' }),
    toEditor: (id) => navigation.navigate('Voyage', { screen: 'EditRoute', params: { id } }),
    toPlan: (id) => navigation.navigate('Voyage', { screen: 'Plan', params: id ? { id } : {} }),
    toChart: () => navigation.navigate('Chart'),
  };
}
