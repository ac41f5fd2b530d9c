import { STALE_FIX_MS, type Fix } from '../fix';
import { SECOND_MS } from '../measures';
import { isWithinReach } from './reach';
import { accuracyOf, readingOf, wasPoor, type Receiver } from './receiver';
import { isSameTalker } from './sorting';

/** A receiver that is this far behind another of its kind has stopped. */
const FAIL_OVER_MS = 3 * SECOND_MS;
/** A jump is believed at its last fix before this. */
const JUMP_HELD_MS = 4.5 * SECOND_MS;
const SOURCE_RANK = { gateway: 0, device: 1, transponder: 2 };

const rankOf = ({ fix }: Receiver): number => SOURCE_RANK[fix.source];

/** Counts only the fixes since `sinceAt`. */
function hasPersisted({ fix, trail, intervalMs }: Receiver, sinceAt: number): boolean {
  if (intervalMs === null || fix.at - intervalMs < sinceAt) return false;
  const firstAt = Math.min(fix.at - intervalMs, (trail.find(({ at }) => at >= sinceAt) ?? fix).at);
  return fix.at + intervalMs - firstAt > JUMP_HELD_MS;
}

export function followsOn(believed: Fix, receiver: Receiver): boolean {
  return isWithinReach(believed, readingOf(receiver), receiver.fix.at - believed.at);
}

/** Under the lead's own talker id, a newcomer may be nothing but the lead's wild fixes. */
function isCredible(rival: Receiver, lead: Receiver | null, believed: Fix): boolean {
  if (!lead || lead.frozen || !isSameTalker(rival.fix, lead.fix)) {
    return followsOn(believed, rival) || hasPersisted(rival, -Infinity);
  }
  const { fix, trail, intervalMs } = rival;
  const repeated = trail.length > 2 || fix.at - (intervalMs ?? Infinity) >= lead.fix.at;
  return (repeated && followsOn(believed, rival)) || hasPersisted(rival, lead.fix.at);
}

/** An unknown accuracy is no better, as a repeater's. Nor is that of a position that stands still. */
function isMoreAccurate(a: Receiver, b: Receiver, now: number): boolean {
  const alive = now - a.changedAt < STALE_FIX_MS;
  return wasPoor(b, now) && !wasPoor(a, now) && accuracyOf(a, now) !== null && alive;
}

/** Whether it was steady enough to be the believed receiver for all of its trail. */
function isSteady({ fix, trail, intervalMs }: Receiver, now: number): boolean {
  const unbroken = trail.slice(1).every(({ at }, index) => at - trail[index].at < FAIL_OVER_MS);
  return unbroken && now - fix.at + (intervalMs ?? Infinity) < FAIL_OVER_MS;
}

function displaces(rival: Receiver, lead: Receiver, now: number): boolean {
  if (lead.frozen || now - lead.fix.at >= STALE_FIX_MS) return true;
  if (isMoreAccurate(rival, lead, now)) return true;
  const sameKind = rankOf(rival) === rankOf(lead);
  if (sameKind && rival.fix.at - lead.fix.at >= FAIL_OVER_MS) return true;
  if (now - rival.fix.at >= FAIL_OVER_MS || isMoreAccurate(lead, rival, now)) return false;
  if (!sameKind) return rankOf(rival) < rankOf(lead);
  // An instrument that repeats a position, with fewer decimals and no speed, may be heard first.
  return !lead.velocity && rival.velocity !== null && isSteady(rival, now);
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
      (!believed || isCredible(rival, lead, believed)),
  );
  const isStale = ({ fix }: Receiver): number => Number(now - fix.at >= STALE_FIX_MS);
  rivals.sort((a, b) => isStale(a) - isStale(b) || rankOf(a) - rankOf(b) || b.fix.at - a.fix.at);
  return rivals.at(0) ?? lead;
}
