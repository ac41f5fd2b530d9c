import type { CrewMember, WatchSlot } from '../../../contract/records';
import { covers, DAY_MIN, fromHHMM, HOUR_MIN, minutesBetween, type DaySpan } from '../timeOfDay';

/** A change logged this long after a watch began is still taken for that watch's. */
const LATE_RELIEF_MIN = HOUR_MIN;

export type Turn = DaySpan & { slot: WatchSlot; members: CrewMember[] };

export type Relief = { startMin: number; members: CrewMember[] };

/** The watches in the day's order, each with its members in the order of `crew`. */
export function turnsOf(slots: WatchSlot[], crew: CrewMember[]): Turn[] {
  return slots
    .map((slot) => {
      const startMin = fromHHMM(slot.startHHMM);
      return {
        slot,
        startMin,
        lengthMin: minutesBetween(startMin, fromHHMM(slot.endHHMM)) || DAY_MIN,
        members: crew.filter(({ id }) => slot.crewIds.includes(id)),
      };
    })
    .sort((a, b) => a.startMin - b.startMin || a.lengthMin - b.lengthMin);
}

/** False once all its members have left the crew list. */
export function isManned({ members }: Turn): boolean {
  return members.length > 0;
}

export function turnsAt(turns: Turn[], minute: number): Turn[] {
  return turns.filter((turn) => isManned(turn) && covers(turn, minute));
}

export function membersOf(turns: Turn[]): CrewMember[] {
  return [...new Set(turns.flatMap(({ members }) => members))];
}

function nearestRelief(turns: Turn[], minutesAway: (turn: Turn) => number): Relief | null {
  const least = Math.min(...turns.map(minutesAway));
  const nearest = turns.filter((turn) => minutesAway(turn) === least);
  return nearest.length > 0 ? { startMin: nearest[0].startMin, members: membersOf(nearest) } : null;
}

/** Those whose watch is the first to begin after this minute. */
export function nextRelief(turns: Turn[], minute: number): Relief | null {
  return nearestRelief(
    turns.filter(isManned),
    ({ startMin }) => minutesBetween(minute, startMin) || DAY_MIN,
  );
}

/** Who is likely to be taking over: the next watch, or one that has only just begun. */
export function likelyRelief(turns: Turn[], minute: number): Relief | null {
  const next = nextRelief(turns, minute);
  const begun = nearestRelief(turnsAt(turns, minute), ({ startMin }) =>
    minutesBetween(startMin, minute),
  );
  if (!next || !begun) return next;
  const lateMin = minutesBetween(begun.startMin, minute);
  return lateMin <= LATE_RELIEF_MIN && lateMin < minutesBetween(minute, next.startMin)
    ? begun
    : next;
}
