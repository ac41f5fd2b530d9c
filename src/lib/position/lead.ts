import { STALE_FIX_MS, type Fix } from '../fix';
import { SECOND_MS } from '../measures';
import { isWithinReach } from './reach';
import { current, type Receiver } from './receiver';

/** A receiver that is this far behind another of its kind has stopped. */
const FAIL_OVER_MS = 3 * SECOND_MS;
/** A jump is believed at its last fix before this. */
const JUMP_HELD_MS = 4.5 * SECOND_MS;
const SOURCE_RANK = { gateway: 0, device: 1, transponder: 2 };

const rankOf = ({ fix }: Receiver): number => SOURCE_RANK[fix.source];

function hasPersisted({ fix, firstAt, intervalMs }: Receiver): boolean {
  return intervalMs !== null && fix.at + intervalMs - firstAt > JUMP_HELD_MS;
}

export function followsOn(believed: Fix, { fix, accuracy }: Receiver): boolean {
  const accuracyM = current(accuracy, fix.at)?.metres ?? null;
  return isWithinReach(believed, { ...fix, accuracyM }, fix.at - believed.at);
}

/** An unknown accuracy is no better: it may be a repeater of the same poor receiver. */
function isMoreAccurate(a: Receiver, b: Receiver, now: number): boolean {
  const wasPoor = ({ poorAt }: Receiver): boolean => now - poorAt < STALE_FIX_MS;
  return wasPoor(b) && !wasPoor(a) && current(a.accuracy, now) !== null;
}

function displaces(rival: Receiver, lead: Receiver, now: number): boolean {
  if (lead.frozen || now - lead.fix.at >= STALE_FIX_MS) return true;
  if (isMoreAccurate(rival, lead, now)) return true;
  const sameKind = rankOf(rival) === rankOf(lead);
  if (sameKind && rival.fix.at - lead.fix.at >= FAIL_OVER_MS) return true;
  if (now - rival.fix.at >= FAIL_OVER_MS || isMoreAccurate(lead, rival, now)) return false;
  if (!sameKind) return rankOf(rival) < rankOf(lead);
  // An instrument that repeats a position, with fewer decimals and no speed, may be heard first.
  return !rival.hasLed && rival.intervalMs !== null && rival.velocity !== null && !lead.velocity;
}

/** The receiver to believe from now on. The present one stays unless there is a reason to leave it. */
export function chooseLead(
  receivers: Receiver[],
  lead: Receiver | null,
  believed: Fix | null,
  now: number,
): Receiver | null {
  const hasNews = ({ fix }: Receiver): boolean =>
    !believed || fix.at > believed.at || now - fix.at < FAIL_OVER_MS;
  const rivals = receivers.filter(
    (rival) =>
      rival !== lead &&
      !rival.frozen &&
      hasNews(rival) &&
      (!lead || displaces(rival, lead, now)) &&
      (!believed || hasPersisted(rival) || followsOn(believed, rival)),
  );
  const isStale = ({ fix }: Receiver): number => Number(now - fix.at >= STALE_FIX_MS);
  rivals.sort((a, b) => isStale(a) - isStale(b) || rankOf(a) - rankOf(b) || b.fix.at - a.fix.at);
  return rivals.at(0) ?? lead;
}
