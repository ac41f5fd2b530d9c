import { useState, type ReactNode } from 'react';

import { MAX_NAME_LENGTH, type Route } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { shortened } from '../../lib/names';
import { reversedWaypoints } from '../../lib/route/combine';
import { RenameSheet, useToast, type MenuItem } from '../../ui';
import { useRouteExport } from '../files/gpx/useGpxExports';
import { JoinSheet } from './library/JoinSheet';
import { useAddBeside } from './library/useAddBeside';
import { useActiveRouteId } from './useActiveRouteId';
import { useRouteLinks } from './useRouteLinks';

type RouteActions = Record<
  'activate' | 'edit' | 'rename' | 'reverse' | 'join' | 'exportGpx' | 'remove',
  MenuItem
> & {
  /** To be rendered beside the menu. */
  sheets: ReactNode;
};

/** What can be done with a saved route, from the library or from its own screen. */
export function useRouteActions(route: Route): RouteActions {
  const { routes, helm } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const addBeside = useAddBeside();
  const links = useRouteLinks();
  const active = useActiveRouteId() === route.id;
  const exportGpx = useRouteExport(route);
  const [joining, setJoining] = useState(false);
  const [renaming, setRenaming] = useState(false);

  function activate(): void {
    helm.activate(route);
    links.toChart();
  }

  // A copy, as the old name would mislead and the boat may be following the original.
  function reverse(): void {
    const room = MAX_NAME_LENGTH - t('library.reversedName', { name: '' }).length;
    const name = t('library.reversedName', { name: shortened(route.name, room) });
    links.toRoute(addBeside(route, { name, waypoints: reversedWaypoints(route) }).id);
  }

  function remove(): void {
    routes.remove(route.id);
    toast({
      text: t(active ? 'routes.deletedWhileActive' : 'routes.deleted', { name: route.name }),
      onUndo: () => routes.restore(route.id),
    });
  }

  return {
    activate: { label: t('routes.activate'), icon: 'navigation-variant', onPress: activate },
    edit: {
      label: t('routes.edit'),
      icon: 'pencil-outline',
      onPress: () => links.toEditor(route.id),
    },
    rename: { label: t('routes.rename'), icon: 'form-textbox', onPress: () => setRenaming(true) },
    reverse: { label: t('library.reverse'), icon: 'swap-horizontal', onPress: reverse },
    join: { label: t('library.join.with'), icon: 'call-merge', onPress: () => setJoining(true) },
    exportGpx,
    remove: {
      label: t('routes.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: remove,
    },
    sheets: renaming ? (
      <RenameSheet
        title={t('routes.rename')}
        name={route.name}
        onSave={(name) => routes.save({ ...route, name })}
        onClose={() => setRenaming(false)}
      />
    ) : (
      joining && <JoinSheet route={route} onClose={() => setJoining(false)} />
    ),
  };
}
