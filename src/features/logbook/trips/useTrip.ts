import { useStore } from 'zustand';

import type { Track } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';

export function useTrip(id: string | null): Track | undefined {
  return useStore(useServices().trips.state, ({ saved }) => saved.find((trip) => trip.id === id));
}

/** The trip that the cockpit's chart draws. */
export function useShownTrip(): Track | undefined {
  return useTrip(useStore(useServices().trips.state, ({ shownId }) => shownId));
}
