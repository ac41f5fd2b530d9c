import { useStore } from 'zustand';

import type { Track } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';

/** Where the logbook lies open: at the running track, or else at the one last written in. */
export function useOpenTrack(): Track | undefined {
  const { recorder, logbook } = useServices();
  const running = useStore(recorder.state, ({ track }) => track);
  const saved = useStore(logbook.tracks).items;
  const lastId = useStore(logbook.state, ({ items }) => items.at(-1)?.trackId);
  return running ?? saved.find(({ id }) => id === lastId);
}
