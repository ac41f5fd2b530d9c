import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { silenceMs } from '../../lib/emergency';
import { STALE_FIX_MS } from '../../lib/fix';
import { offByMs } from '../../lib/mob';

/** Why the casualty may not be at the position that is steered to, in a few words. */
export function useGoalDoubt(): string | null {
  const { t, format } = useWording();
  const { helm, mob, pulse, clock } = useServices();
  const { event } = useStore(mob.state);
  const mark = useStore(helm.state, ({ goTo }) => (goTo?.kind === 'distress' ? goTo.to : null));
  const silence = useSyncExternalStore(pulse.onBeat, () => {
    const silentMs = mark && silenceMs(mark, clock.now());
    return silentMs ? t('distress.silent', { duration: format.duration(silentMs).text }) : null;
  });

  const timing = event?.position?.timing ?? 'fresh';
  if (!event || timing === 'fresh' || offByMs(event) < STALE_FIX_MS) return silence;
  return t(`mob.brief.${timing}`, { duration: format.duration(offByMs(event)).text });
}
