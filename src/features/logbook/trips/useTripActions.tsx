import { useState, type ReactNode } from 'react';

import type { Track } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { tripName } from '../../../presenters/tripName';
import { RenameSheet, useToast, type MenuItem } from '../../../ui';
import { useTripExport } from '../../files/gpx/useGpxExports';
import { useLogbookPdf } from '../useLogbookPdf';
import { MakeRouteSheet } from './MakeRouteSheet';
import { useTripLinks } from './useTripLinks';

type TripActions = Record<'show' | 'pdf' | 'gpx' | 'toRoute' | 'rename' | 'remove', MenuItem> & {
  /** To be rendered beside the menu. */
  sheets: ReactNode;
};

/** What can be done with a saved trip, from the list or from its own screen. */
export function useTripActions(trip: Track): TripActions {
  const { trips } = useServices();
  const wording = useWording();
  const { t } = wording;
  const name = tripName(trip, wording);
  const toast = useToast();
  const { toChart } = useTripLinks();
  const pdf = useLogbookPdf(trip);
  const gpx = useTripExport(trip);
  const [renaming, setRenaming] = useState(false);
  const [makingRoute, setMakingRoute] = useState(false);
  const disabled = !trip.summary?.pointCount;

  function remove(): void {
    trips.remove(trip.id);
    toast({ text: t('trips.deleted', { name }), onUndo: () => trips.restore(trip.id) });
  }

  return {
    show: {
      label: t('trips.show'),
      icon: 'map-outline',
      disabled,
      onPress: () => toChart(trip.id),
    },
    pdf,
    gpx,
    toRoute: {
      label: t('gpx.toRoute.title'),
      icon: 'vector-polyline',
      disabled,
      onPress: () => setMakingRoute(true),
    },
    rename: { label: t('trips.rename'), icon: 'form-textbox', onPress: () => setRenaming(true) },
    remove: {
      label: t('trips.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: remove,
    },
    sheets: renaming ? (
      <RenameSheet
        title={t('trips.rename')}
        name={name}
        onSave={(typed) => trips.rename(trip.id, typed)}
        onClose={() => setRenaming(false)}
      />
    ) : (
      makingRoute && (
        <MakeRouteSheet trip={trip} name={name} onClose={() => setMakingRoute(false)} />
      )
    ),
  };
}
