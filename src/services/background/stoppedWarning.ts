import { SECOND_MS } from '../../lib/measures';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import type { CurrentWording } from '../wording';
import type { Duties } from './duties';

const NOTIFICATION_ID = 'watchStopped';
const WARN_AFTER_MS = 70 * SECOND_MS;
/** Each postponement is a write to the system's storage, so not every fix makes one. */
const POSTPONE_EVERY_MS = 15 * SECOND_MS;

/** A dead app can raise no alarm. So the system holds a warning, and fixes keep putting it off. */
export function startStoppedWarning(
  { device: { clock, notifications } }: Base,
  position: Position,
  duties: Duties,
  wording: CurrentWording,
): void {
  let postponedAt = -Infinity;

  function postpone(): void {
    const { t } = wording.state.getState();
    // One that has come due is no longer true.
    if (clock.monotonic() - postponedAt >= WARN_AFTER_MS) notifications.dismiss(NOTIFICATION_ID);
    postponedAt = clock.monotonic();
    const text = { title: t('watch.stopped.title'), body: t('watch.stopped.body') };
    notifications.warnAfter(NOTIFICATION_ID, text, WARN_AFTER_MS);
  }

  function renew(): void {
    if (!duties.getState().needsBackground) {
      postponedAt = -Infinity;
      notifications.dismiss(NOTIFICATION_ID);
    } else if (position.liveFix()) postpone();
  }

  position.onFix(() => {
    const due = clock.monotonic() - postponedAt >= POSTPONE_EVERY_MS;
    if (due && duties.getState().needsBackground) postpone();
  });
  duties.subscribe(renew);
  wording.state.subscribe(renew);
  renew();
}
