import { alarmKey, type AlarmSubject } from '../../lib/alarms/alarm';
import { isAdrift } from '../../lib/anchor/swing';
import { isPoor, type Fix } from '../../lib/fix';
import { metresBetween } from '../../lib/geo/sphere';
import { MINUTE_MS, SECOND_MS } from '../../lib/measures';
import type { Base } from '../base';
import type { Position } from '../receivers/position';

const SOUND_AGAIN_MS = 2 * MINUTE_MS;
/** Fixes closer together than this share their error, so they do not confirm each other. */
const SAME_FIX_MS = 500;
const POOR_ACCURACY_MS = 30 * SECOND_MS;

const DRAGGING = { kind: 'anchor' } as const;
const POOR_ACCURACY = { kind: 'anchorAccuracy' } as const;

/** At anchor, whoever acknowledges may fall asleep again. Tells when it is time to wake them. */
export function followSnooze(
  { device: { clock }, alarms }: Base,
  subject: AlarmSubject,
): () => boolean {
  let acknowledgedAt: number | null = null;
  alarms.state.subscribe((state) => {
    const alarm = state.alarms.find(({ key }) => key === alarmKey(subject));
    acknowledgedAt = alarm?.acknowledged ? (acknowledgedAt ?? clock.monotonic()) : null;
  });
  return () => acknowledgedAt !== null && clock.monotonic() - acknowledgedAt >= SOUND_AGAIN_MS;
}

export function startDraggingAlarm(base: Base, position: Position): void {
  const { alarms } = base;
  const { anchorWatch } = base.stores;
  const isDueAgain = followSnooze(base, DRAGGING);
  let firstOutside: Fix | null = null;
  let raised = false;

  position.onFix((fix) => {
    const { point, radiusM } = anchorWatch.state.getState();
    if (!point) return;
    const cause = { ...DRAGGING, distanceM: metresBetween(point, fix) };
    firstOutside = isAdrift(fix, point, radiusM) ? (firstOutside ?? fix) : null;
    const due = !raised || isDueAgain();

    if (firstOutside && fix.at - firstOutside.at >= SAME_FIX_MS && due) {
      raised = true;
      alarms.raise(cause);
    } else if (cause.distanceM <= radiusM) {
      // Only the circle itself ends the alarm: a worsening accuracy does not bring a boat back.
      raised = false;
      alarms.clear(DRAGGING);
    } else if (raised) {
      alarms.show([cause]);
    }
  });

  // The last distance would pass for the present one while the boat drifts on.
  position.state.subscribe(({ live }, before) => {
    if (raised && before.live && !live) alarms.show([{ ...DRAGGING, distanceM: null }]);
  });

  anchorWatch.state.subscribe(({ point, radiusM }) => {
    const { fix } = position.state.getState();
    if (point && fix && isAdrift(fix, point, radiusM)) return;
    firstOutside = null;
    raised = false;
    alarms.dismiss(DRAGGING);
  });
}

export function startPoorAccuracyAlarm(
  { stores: { anchorWatch }, alarms }: Base,
  position: Position,
): void {
  let spell: { since: number; raised: boolean } | null = null;

  position.onFix(({ accuracyM, at }) => {
    if (!anchorWatch.state.getState().point) return;
    if (accuracyM === null || !isPoor({ accuracyM })) {
      spell = null;
      return alarms.clear(POOR_ACCURACY);
    }
    const cause = { ...POOR_ACCURACY, accuracyM };
    spell ??= { since: at, raised: false };
    if (spell.raised) return alarms.show([cause]);
    spell.raised = at - spell.since >= POOR_ACCURACY_MS;
    if (spell.raised) alarms.raise(cause);
  });

  anchorWatch.state.subscribe(({ point }) => {
    if (point) return;
    spell = null;
    alarms.dismiss(POOR_ACCURACY);
  });
}
