import type { ReactNode } from 'react';

import { WatchChangeSheet } from './crew/WatchChangeSheet';
import { EndTrackSheet } from './EndTrackSheet';
import { NoteSheet } from './NoteSheet';

export type LogSheet = 'custom' | 'watchChange' | 'endTrack';

type Props = { open: LogSheet; onClose: () => void };

/** Apart from their buttons, which are mounted anew when a tablet is turned. */
export function LogSheets({ open, onClose }: Props): ReactNode {
  if (open === 'custom') return <NoteSheet onClose={onClose} />;
  if (open === 'watchChange') return <WatchChangeSheet onClose={onClose} />;
  return <EndTrackSheet onClose={onClose} />;
}
