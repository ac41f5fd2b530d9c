import type { FuelSystem, Track, Vessel } from '../../../contract/records';
import { isPoor, LOST_FIX_MS, type Fix } from '../fix';
import { distanceNm } from '../geo/sphere';
import { HOUR_MS, MINUTE_MS } from '../measures';
import { isHop, jumpedBetween } from '../position/reach';
import { curveLimitKn, curveLph } from './curve';

/** A motor boat does not drift faster than this. */
const UNDER_POWER_KN = 2;
/** Farther than a boat swings at anchor. */
export const MOVED_ON_NM = 0.5;
/** Faster than the skipper walks to the car. */
const CRUISING_KN = 4;
/** Full throttle, against the usual speed on the plane. */
const FLAT_OUT = 1.5;
/** A boat whose planing point was left out may still go this fast. */
const PLANING_KN = 40;
/** The longest that a receiver takes to find its position. */
export const FIRST_FIX_MS = 5 * MINUTE_MS;
/** Without a speed, positions must be this far apart in time before their jitter averages out. */
const IMPLIED_SPEED_MS = 10_000;

export type Engine = { type: Vessel['type']; switchedOn: boolean };

/** Litres before calibration. A doubtful estimate may be of a journey made without the boat. */
export type Use = { calculatedL: number; runNm: number; basis: 'measured' | 'plain' | 'doubtful' };

const NOTHING: Use = { calculatedL: 0, runNm: 0, basis: 'measured' };

/** Whether a device at this speed is more likely in a car than aboard. */
export function outrunsBoat(system: FuelSystem, speedKn: number): boolean {
  return speedKn > (system.planing ? system.planing.speedKn * FLAT_OUT : curveLimitKn(system));
}

export function isSurelyCar(system: FuelSystem, speedKn: number): boolean {
  return outrunsBoat(system, speedKn) && (system.planing !== null || speedKn > PLANING_KN);
}

/** With no track recording: the boat's own receiver saw both ends, or a cruise simply went on. */
function isPlainlyAboard(from: Fix, to: Fix, impliedKn: number, tooFast: boolean): boolean {
  if (from.source === 'gateway' && to.source === 'gateway') return true;
  return (
    !tooFast && from.sogKn !== null && from.sogKn >= CRUISING_KN && impliedKn >= from.sogKn / 2
  );
}

export function isRunning({ type, switchedOn }: Engine, sogKn: number | null): boolean {
  return switchedOn || (type === 'motor' && sogKn !== null && sogKn > UNDER_POWER_KN);
}

/** The fuel used between two fixes, or null if they are too close together to tell. */
export function fuelBetween(
  from: Fix,
  to: Fix,
  system: FuelSystem,
  engine: Engine,
  recording: Pick<Track, 'startedAt'> | null,
): Use | null {
  const jumped = jumpedBetween(from, to);
  const hopped = !jumped && isHop(from, to);
  if (hopped && isPoor(to) && to.sogKn === null) return null;
  const runNm = jumped || hopped ? 0 : distanceNm(from, to);
  const elapsedMs = to.at - from.at;
  if (elapsedMs <= 0) return NOTHING;
  const hours = elapsedMs / HOUR_MS;
  const impliedKn = runNm / hours;

  if (elapsedMs <= LOST_FIX_MS) {
    if (to.sogKn === null && elapsedMs < IMPLIED_SPEED_MS) return null;
    const sogKn = to.sogKn ?? impliedKn;
    return isRunning(engine, sogKn)
      ? { calculatedL: curveLph(system, sogKn) * hours, runNm: sogKn * hours, basis: 'measured' }
      : NOTHING;
  }

  const fastestKn = Math.max(from.sogKn ?? 0, impliedKn);
  const topKn = Math.max(fastestKn, to.sogKn ?? 0);
  if (recording) {
    // The device came without the boat if the track began in the gap, too late to get this far.
    const recordedMs = to.t - Date.parse(recording.startedAt);
    const reachNm = (curveLimitKn(system) * recordedMs) / HOUR_MS;
    if (recordedMs < to.t - from.t && runNm > reachNm) return NOTHING;
  } else if (engine.type === 'sail' || isSurelyCar(system, topKn)) {
    return NOTHING;
  }
  // A gap that began at the berth implies a crawl, however fast the boat has gone since it left.
  const seenRunning = isRunning(engine, topKn);
  // From one berth to another no speed tells of the run, but a motor boat has no other way there.
  const movedOn = engine.type === 'motor' && runNm > MOVED_ON_NM;
  if (!seenRunning && !movedOn) return NOTHING;
  const speedKn = Math.max(fastestKn, system.displacement.speedKn);
  const calculatedL = (curveLph(system, speedKn) * runNm) / speedKn;
  if (recording || isPlainlyAboard(from, to, impliedKn, outrunsBoat(system, topKn)))
    return { calculatedL, runNm, basis: 'plain' };
  return movedOn && calculatedL <= system.tankL
    ? { calculatedL, runNm, basis: 'doubtful' }
    : NOTHING;
}
