import { metresBetween } from '../geo/sphere';
import { SECOND_MS } from '../measures';
import type { Receiver } from './receiver';

/** Beyond its accuracy, a receiver at rest does not wander this far. */
const MOVE_M = 25;
/** A shorter excursion may be the receiver's own error. */
const MOVE_HOLDS_MS = 3 * SECOND_MS;

function noteMove(receiver: Receiver): void {
  const { fix, moved, trail, accuracy, poorAt } = receiver;
  if (poorAt >= moved.at) {
    receiver.moved = { ...fix, since: -Infinity };
    return;
  }
  const heldFrom = trail.filter(({ at }) => at <= fix.at - MOVE_HOLDS_MS).length - 1;
  const leastM = MOVE_M + (accuracy?.metres ?? 0);
  if (heldFrom >= 0 && trail.slice(heldFrom).every((each) => metresBetween(moved, each) > leastM)) {
    receiver.moved = { ...trail[heldFrom], since: moved.at };
  }
}

/**
 * Some instruments go on sending their last position with a running clock. A boat at rest looks the
 * same, so only a second receiver that sees the boat leave can tell.
 */
export function findFrozen(receivers: Receiver[], witness: Receiver): void {
  noteMove(witness);
  const { since, at } = witness.moved;
  for (const other of receivers) {
    const missedMove = other !== witness && other.changedAt <= since && other.fix.at > at;
    if (missedMove) other.frozen = metresBetween(other.fix, witness.fix) > MOVE_M;
  }
}
