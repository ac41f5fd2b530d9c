import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { AlarmCause } from '../../../lib/alarms/alarm';
import { useTargetActions } from '../../ais/useTargetActions';

type Remedy = { label: string; onPress: () => void };

/** What an alarm offers besides being acknowledged. */
export function useRemedy(cause: AlarmCause | undefined): Remedy | null {
  const { t } = useWording();
  const { announcements, harbourMode, mob } = useServices();
  const { hasChart, steerToBeacon } = useTargetActions();
  // During a MOB, nothing else can be steered to.
  const rescuing = useStore(mob.state, ({ event }) => event !== null);

  function silenceHarbour(): void {
    harbourMode.set(true);
    announcements.emit({ kind: 'harbourModeOn' });
  }

  if (cause?.kind === 'collision' && cause.lyingStill)
    return { label: t('ais.harbourMode.title'), onPress: silenceHarbour };
  if (cause?.kind === 'distress' && cause.located && hasChart && !rescuing)
    return { label: t('distress.steer'), onPress: () => steerToBeacon(cause.mmsi) };
  return null;
}
