import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { ConfirmSheet } from '../../ui';
import { WatchChangeSheet } from './crew/WatchChangeSheet';
import { NoteSheet } from './NoteSheet';
import { useEndTrack } from './useEndTrack';

export type LogSheet = 'custom' | 'watchChange' | 'endTrack';

type Props = { open: LogSheet; onClose: () => void };

/** Apart from their buttons, which are mounted anew when a tablet is turned. */
export function LogSheets({ open, onClose }: Props): ReactNode {
  const { t } = useWording();
  const endTrack = useEndTrack();
  if (open === 'custom') return <NoteSheet onClose={onClose} />;
  if (open === 'watchChange') return <WatchChangeSheet onClose={onClose} />;
  return (
    <ConfirmSheet
      title={t('logbook.track.endQuestion')}
      text={t('logbook.track.endResult')}
      confirmLabel={t('cockpit.track.end')}
      onConfirm={endTrack}
      onClose={onClose}
    />
  );
}
