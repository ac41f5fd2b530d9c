import type { LatLon } from '../../../contract/records';
import { isPoor, STALE_FIX_MS } from '../fix';
import { SECOND_MS } from '../measures';
import type { Reading } from '../ports';
import { ticked, type ReceiverClock } from './receiverClock';
import { extended, velocityAlong } from './trail';
import type { Dated, Velocity } from './velocity';

/** Spans a missed round of a receiver that sends every 2 s, yet lets no figure stay frozen. */
const CARRY_OVER_MS = 5 * SECOND_MS;
/** GGA often comes less often than RMC. */
const ACCURACY_HOLDS_MS = 35 * SECOND_MS;
/** A poor receiver stays poor until it is this good, or has not been poor for a while. */
const RECOVERED_M = 25;
/** Receivers send such speeds in place of "unknown". */
const NONSENSE_KN = 100;

/** What one sentence, or one reading of the device, says of the boat's position. */
export type Report = Reading & {
  source: 'gateway' | 'device' | 'transponder';
  talker: string;
  type: string;
  /** By the receiver's own clock. */
  timeOfDayMs: number | null;
  /** When it arrived or, for the device, was measured. */
  at: number;
};

/** All that is known of one GPS on board. It is changed in place. Times are monotonic. */
export type Receiver = {
  /** The first sentence of its latest fix, dated when the fix was measured. */
  fix: Report;
  clock: ReceiverClock | null;
  firstAt: number;
  /** Also by a sentence that was no new fix. */
  heardAt: number;
  /** Between its last two fixes. */
  intervalMs: number | null;
  velocity: Dated<Velocity> | null;
  accuracy: Dated<{ metres: number }> | null;
  lastPoor: Dated<{ metres: number }> | null;
  trail: Dated<LatLon>[];
  /** When its position last changed in any digit. */
  changedAt: number;
  /** Where and when it last saw the boat move beyond doubt, and when that move began. */
  moved: Dated<Reading> & { since: number };
  /** Since when it has been away from there. */
  awaySince: number | null;
  /** Its position stood still while another receiver saw the boat move. */
  frozen: boolean;
};

/** A figure for as long as later fixes may go on using it. */
export function current<T extends { at: number }>(
  figure: T | null | undefined,
  at: number,
): T | null {
  return figure && at - figure.at < CARRY_OVER_MS ? figure : null;
}

export function isSamePosition(a: LatLon, b: LatLon): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

export function plausible(
  { sogKn, cogDeg }: Pick<Reading, 'sogKn' | 'cogDeg'>,
  at: number,
): Dated<Velocity> | null {
  return sogKn !== null && sogKn < NONSENSE_KN ? { sogKn, cogDeg, at } : null;
}

export function accuracyOf({ accuracy }: Receiver, at: number): number | null {
  return accuracy && at - accuracy.at < ACCURACY_HOLDS_MS ? accuracy.metres : null;
}

export function wasPoor({ lastPoor }: Receiver, at: number): boolean {
  return lastPoor !== null && at - lastPoor.at < STALE_FIX_MS;
}

/** Its latest fix, with the figures that it has by itself. */
export function readingOf(receiver: Receiver): Dated<Reading> {
  const { fix, velocity, trail } = receiver;
  const accuracyM = accuracyOf(receiver, fix.at);
  return {
    ...fix,
    ...(current(velocity, fix.at) ?? velocityAlong(trail, accuracyM)),
    accuracyM,
    at: fix.at,
  };
}

export function newReceiver(report: Report): Receiver {
  const { at } = report;
  const receiver: Receiver = {
    fix: report,
    clock: report.timeOfDayMs === null ? null : ticked(null, report.timeOfDayMs, at),
    firstAt: at,
    heardAt: at,
    intervalMs: null,
    velocity: null,
    accuracy: null,
    lastPoor: null,
    trail: [report],
    changedAt: at,
    moved: { ...report, since: -Infinity },
    awaySince: null,
    frozen: false,
  };
  addFigures(receiver, report);
  return receiver;
}

/** Takes from a sentence of the latest fix what that fix still lacks. */
export function addFigures(receiver: Receiver, report: Report): void {
  const { at } = receiver.fix;
  const lacks = (figure: { at: number } | null): boolean =>
    report.type === receiver.fix.type || figure?.at !== at;
  receiver.heardAt = report.at;
  if (lacks(receiver.velocity)) receiver.velocity = plausible(report, at) ?? receiver.velocity;
  if (lacks(receiver.accuracy) && report.accuracyM !== null) {
    if (isPoor(report)) receiver.lastPoor = { metres: report.accuracyM, at };
    const wavering = report.accuracyM > RECOVERED_M && wasPoor(receiver, at) && receiver.lastPoor;
    receiver.accuracy = { metres: wavering ? wavering.metres : report.accuracyM, at };
  }
}

export function addFix(receiver: Receiver, report: Report): void {
  const { fix: before, clock } = receiver;
  let { at } = report;
  if (report.timeOfDayMs !== null && report.timeOfDayMs !== clock?.timeOfDayMs) {
    receiver.clock = ticked(clock, report.timeOfDayMs, report.at);
    at = Math.max(before.at, receiver.clock.at);
  }
  const fix = { ...report, at };
  receiver.fix = fix;
  receiver.intervalMs = at - before.at;
  receiver.trail = extended(receiver.trail, fix);
  // Only a gateway tells one fix in several parts.
  if (report.source !== 'gateway') receiver.velocity = receiver.accuracy = null;
  addFigures(receiver, report);
  if (isSamePosition(before, fix)) return;
  receiver.changedAt = at;
  receiver.frozen = false;
}
