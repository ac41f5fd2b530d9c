import { useStore } from 'zustand';

import type { Track } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { lastSailed } from '../../lib/track/lastSailed';

/** The track that the logbook shows: the running one, or else the last one sailed. */
export function useOpenTrack(): Track | undefined {
  const { recorder, trips } = useServices();
  const running = useStore(recorder.state, ({ track }) => track);
  const latest = useStore(trips.state, ({ saved }) => lastSailed(saved));
  return running ?? latest;
}
