import { useStore } from 'zustand';

import type { Folder, Route, Track } from '../../../../contract/records';
import { useOwnMarks } from '../../../hooks/useOwnMarks';
import { useRoutes } from '../../../hooks/useRoutes';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { PlainKey } from '../../../i18n/keys';
import { tripName } from '../../../presenters/tripName';
import type { Selection } from '../../../services/files/gpxExport';
import type { MenuItem } from '../../../ui';

const hasPoints = ({ summary }: Track): boolean => Boolean(summary?.pointCount);

function useExport(labelKey: PlainKey, name: string, selection: Selection): MenuItem {
  const { gpxExport } = useServices();
  const { t } = useWording();
  return {
    label: t(labelKey),
    icon: 'export-variant',
    disabled: Object.values(selection).every((records) => records.length === 0),
    onPress: () => gpxExport.send(name, selection),
  };
}

/** Like the others, it is disabled while there is nothing to export. */
export function useRouteExport(route: Route | undefined): MenuItem {
  return useExport('gpx.export.route', route?.name ?? '', { routes: route ? [route] : [] });
}

export function useFolderExport({ id, name }: Folder): MenuItem {
  const items = useRoutes();
  return useExport('gpx.export.folder', name, {
    routes: items.filter(({ folderId }) => folderId === id),
  });
}

export function useTripExport(trip: Track): MenuItem {
  return useExport('trips.exportGpx', tripName(trip, useWording()), {
    tracks: [trip].filter(hasPoints),
  });
}

export function useMarksExport(): MenuItem {
  return useExport('gpx.export.marks', useWording().t('gpx.marksFile'), { marks: useOwnMarks() });
}

export function useFullExport(): MenuItem {
  const { trips } = useServices();
  return useExport('gpx.export.all', 'Alidade', {
    marks: useOwnMarks(),
    routes: useRoutes(),
    tracks: useStore(trips.state).saved.filter(hasPoints),
  });
}
