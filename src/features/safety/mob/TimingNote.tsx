import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { offByMs } from '../../../lib/mob';
import { Note } from '../../../ui';

/** Warns of a MOB position that was not measured at the fall. */
export function TimingNote(): ReactNode {
  const { t, format } = useWording();
  const { event } = useStore(useServices().mob.state);
  if (!event?.position || event.position.timing === 'fresh') return null;
  const duration = format.duration(offByMs(event)).text;
  return <Note tone="warning" text={t(`mob.${event.position.timing}`, { duration })} />;
}
