import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import type { Route } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { Library } from '../../../services/library/library';
import { useToast } from '../../../ui';
import { useRouteLinks } from '../useRouteLinks';

/** Saves a reversed or joined route, and offers to undo that. */
export function useAddBeside(): (...made: Parameters<Library['addBeside']>) => Route {
  const { library, routes } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const root = useContext(NavigationContainerRefContext);
  const { toRoute } = useRouteLinks();

  function isOpen({ id }: Route): boolean {
    const screen = root?.getCurrentRoute();
    return screen?.name === 'Route' && (screen.params as Pick<Route, 'id'>).id === id;
  }

  return (original, made) => {
    const added = library.addBeside(original, made);
    toast({
      text: t('library.added', { name: added.name }),
      onUndo() {
        if (isOpen(added)) toRoute(original.id);
        routes.remove(added.id);
      },
    });
    return added;
  };
}
