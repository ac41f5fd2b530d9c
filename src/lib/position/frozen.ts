import { STEERAGE_KN } from '../fix';
import { metresBetween } from '../geo/sphere';
import { MINUTE_MS, SECOND_MS } from '../measures';
import { isHop, isWithinReach } from './reach';
import { readingOf, type Receiver } from './receiver';

/** Beyond its accuracy, a receiver at rest does not wander this far. */
const MOVE_M = 25;
/** A shorter excursion may be the receiver's own error. */
const MOVE_HOLDS_MS = 3 * SECOND_MS;
/** So may this one, if the receiver measures no speed to go with it. */
const STRAY_HOLDS_MS = MINUTE_MS;

function noteMove(receiver: Receiver): void {
  const { moved } = receiver;
  const here = readingOf(receiver);
  const away = metresBetween(moved, here) > MOVE_M + (here.accuracyM ?? 0) && !isHop(moved, here);
  receiver.awaySince = away ? (receiver.awaySince ?? here.at) : null;
  const holdsMs = (here.sogKn ?? 0) >= STEERAGE_KN ? MOVE_HOLDS_MS : STRAY_HOLDS_MS;
  if (receiver.awaySince === null || here.at - receiver.awaySince < holdsMs) return;
  receiver.moved = { ...here, since: moved.at };
  receiver.awaySince = null;
}

function missedMove({ changedAt, fix }: Receiver, { moved }: Receiver): boolean {
  return changedAt <= moved.since && fix.at > moved.at - MOVE_HOLDS_MS;
}

/** It froze before the boat came here: the witness has been elsewhere all along, or for a minute. */
function wasLeftBehind(other: Receiver, witness: Receiver): boolean {
  const stoodMs = other.fix.at - other.changedAt;
  const seenMs = witness.changedAt - witness.firstAt;
  return (
    Math.min(stoodMs, seenMs) > MOVE_HOLDS_MS &&
    seenMs >= Math.min(STRAY_HOLDS_MS, other.fix.at - other.firstAt - MOVE_HOLDS_MS) &&
    !isWithinReach(readingOf(witness), other.fix, other.fix.at - witness.fix.at)
  );
}

/**
 * Some instruments go on sending their last position with a running clock. A boat at rest looks the
 * same, so only a second receiver that sees the boat elsewhere can tell.
 */
export function findFrozen(receivers: Receiver[], witness: Receiver): void {
  noteMove(witness);
  for (const other of receivers) {
    if (other === witness || witness.frozen) continue;
    if (missedMove(other, witness) || wasLeftBehind(other, witness)) {
      other.frozen = metresBetween(other.fix, witness.fix) > MOVE_M;
    }
  }
}
