import { useStore } from 'zustand';

import type { Track } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';

/** The track that the logbook shows: the running one, or else the latest trip. */
export function useOpenTrack(): Track | undefined {
  const { recorder, trips } = useServices();
  const running = useStore(recorder.state, ({ track }) => track);
  const latest = useStore(trips.state, ({ saved }) => saved.at(0));
  return running ?? latest;
}
