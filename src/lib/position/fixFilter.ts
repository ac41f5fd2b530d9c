import { isPoor, type Fix } from '../fix';
import { SECOND_MS } from '../measures';
import type { VelocityMessage } from '../nmea/messages';
import type { Clock, Reading } from '../ports';
import { reportedAccuracyM, reportedVelocity, type Vtg } from './figures';
import { chooseLead, followsOn } from './lead';
import { offReckoningM } from './reach';
import { accuracyOf, plausible, type Receiver, type Report } from './receiver';
import { sortIn } from './sorting';
import { CLEAR_WAY_KN, velocityAlong } from './trail';
import { damped, DAMPING_MS, withLatest, type Dated, type Velocity } from './velocity';

/** A good receiver does not step this far off the boat's course. */
const SUSPECT_STEP_M = 20;
const GGA_AWAITED_MS = 5 * SECOND_MS;
/** One from each receiver and instrument. */
const MAX_VTGS = 6;

/** Makes one believed position and motion of all that the receivers on board say. */
export type FixFilter = {
  hear(report: Report): void;
  hearVtg(message: VelocityMessage): void;
  /** The fix to believe now, or null if there is no news. It may be old: see its `at`. */
  next(): Fix | null;
};

/** A later sentence of a fix is news only if it changes what can be done with the fix. */
function tellsMore(later: Reading, first: Reading): boolean {
  return (
    isPoor(later) !== isPoor(first) ||
    (first.sogKn === null && later.sogKn !== null) ||
    (first.accuracyM === null && later.accuracyM !== null)
  );
}

export function createFixFilter(
  clock: Pick<Clock, 'now' | 'monotonic'>,
  lastKnown: Fix | null,
): FixFilter {
  let vtgs: Vtg[] = [];
  let receivers: Receiver[] = [];
  let lead: Receiver | null = null;
  let believed = lastKnown;
  let believedReport: Report | null = null;
  let samples: Dated<Velocity>[] = [];
  let jumps = 0;

  function velocityAt(at: number, from: Receiver, accuracyM: number | null): Velocity | null {
    const reported = reportedVelocity(from, receivers, vtgs);
    const seen = (): Velocity | null => {
      const trail = from.trail.filter((position) => position.at > (from.lastPoor?.at ?? -Infinity));
      return isPoor({ accuracyM }) || trail.length === 0 ? null : velocityAlong(trail, accuracyM);
    };
    if (!reported) return seen();
    samples = withLatest(samples, { ...reported, at }, DAMPING_MS);
    const { sogKn, cogDeg } = damped(samples);
    return { sogKn, cogDeg: cogDeg ?? (sogKn >= CLEAR_WAY_KN ? (seen()?.cogDeg ?? null) : null) };
  }

  /** An RMC that steps aside waits for its GGA, which may say that the fix has turned poor. */
  function awaitsAccuracy(receiver: Receiver): boolean {
    const { fix, accuracy, intervalMs } = receiver;
    const accuracyM = accuracyOf(receiver, fix.at);
    if (!believed || accuracyM === null || accuracy?.at === fix.at || isPoor({ accuracyM }))
      return false;
    const elapsedMs = fix.at - believed.at;
    const overdue = elapsedMs > Math.max(intervalMs ?? 0, GGA_AWAITED_MS);
    return !overdue && offReckoningM(believed, fix, elapsedMs) > SUSPECT_STEP_M;
  }

  function fixOf(from: Receiver): Fix {
    const { lat, lon, source } = from.fix;
    const at = Math.max(from.fix.at, believed?.at ?? -Infinity);
    const accuracyM = reportedAccuracyM(from, receivers);
    const velocity = velocityAt(at, from, accuracyM);
    return {
      lat,
      lon,
      sogKn: velocity && velocity.sogKn,
      cogDeg: velocity && velocity.cogDeg,
      accuracyM,
      source: source === 'device' ? 'device' : 'gateway',
      fromTransponder: source === 'transponder',
      t: clock.now() - (clock.monotonic() - at),
      at,
      jumps,
    };
  }

  return {
    hear(report) {
      // Gateways that have no fix send 0, 0 and call it valid.
      if (report.source !== 'device' && report.lat === 0 && report.lon === 0) return;
      receivers = sortIn(receivers, report);
    },
    hearVtg(message) {
      const velocity = plausible(message, clock.monotonic());
      if (velocity) vtgs = [{ ...velocity, talker: message.talker }, ...vtgs].slice(0, MAX_VTGS);
    },
    next() {
      const chosen = chooseLead(receivers, lead, believed, clock.monotonic());
      if (chosen && chosen !== lead && believed && !followsOn(believed, chosen)) {
        jumps++;
        samples = [];
      }
      lead = chosen;
      if (!lead || lead.frozen || awaitsAccuracy(lead)) return null;
      const fix = fixOf(lead);
      if (believed && lead.fix === believedReport && !tellsMore(fix, believed)) return null;
      believedReport = lead.fix;
      return (believed = fix);
    },
  };
}
