import { STALE_FIX_MS } from '../fix';
import { metresBetween } from '../geo/sphere';
import { SECOND_MS } from '../measures';
import { findFrozen } from './frozen';
import { isWithinReach, offReckoningM } from './reach';
import {
  addFigures,
  addFix,
  isSamePosition,
  newReceiver,
  readingOf,
  type Receiver,
  type Report,
} from './receiver';
import { timeStepMs } from './receiverClock';

/** Two sentences of one fix differ by this much if one has fewer decimals. */
const SAME_SPOT_M = 3;
/** A prediction gets this much vaguer each second, so the receiver heard last fits best. */
const VAGUENESS_MPS = 2;
/** Sentences can be held up, but never overtake their receiver's clock. */
const EARLINESS_MPS = 20;
/** Sentences of one moment all arrive within this. */
const SAME_MOMENT_MS = 3 * SECOND_MS;
/** Far more than a boat has. Each wild fix counts as one for a while. */
const MAX_RECEIVERS = 16;

export function isSameTalker(a: Report, b: Report): boolean {
  return a.source === b.source && a.talker === b.talker;
}

/** Some instruments tell the time to the minute only. A moving position shows that they are live. */
function movesOnStandingTime({ fix, clock }: Receiver, report: Report): boolean {
  const stood = clock !== null && report.at - clock.at >= SAME_MOMENT_MS;
  return stood && report.type === fix.type && !isSamePosition(fix, report);
}

function isRepeat(receiver: Receiver, report: Report): boolean {
  return (
    report.timeOfDayMs === receiver.clock?.timeOfDayMs &&
    metresBetween(receiver.fix, report) <= SAME_SPOT_M &&
    !movesOnStandingTime(receiver, report)
  );
}

/** When the report was measured if it is this receiver's next fix. Null if its clock rules that out. */
function measuredAt(receiver: Receiver, report: Report): number | null {
  const { fix, clock } = receiver;
  if (!clock || report.timeOfDayMs === null) {
    const alike = !clock && report.timeOfDayMs === null && report.type === fix.type;
    return alike && report.at >= fix.at ? report.at : null;
  }
  const stepMs = timeStepMs(clock.timeOfDayMs, report.timeOfDayMs);
  if (stepMs === 0) return movesOnStandingTime(receiver, report) ? report.at : null;
  return stepMs > 0 && clock.at + stepMs <= report.at + SAME_MOMENT_MS ? clock.at + stepMs : null;
}

function misfitM(receiver: Receiver, report: Report): number {
  const at = measuredAt(receiver, report);
  if (at === null) return Infinity;
  const from = readingOf(receiver);
  const to = { ...report, accuracyM: report.accuracyM ?? from.accuracyM };
  const elapsedMs = Math.max(0, at - from.at);
  // The first fix after an outage is often wild, and a quick receiver soon sends a second.
  const afterOutage =
    elapsedMs > STALE_FIX_MS && (receiver.intervalMs || Infinity) < SAME_MOMENT_MS;
  if (!isWithinReach(from, to, elapsedMs, { speedingUp: !afterOutage })) return Infinity;
  const earlyMs = Math.max(0, at - report.at);
  const doubtM = (VAGUENESS_MPS * elapsedMs + EARLINESS_MPS * earlyMs) / SECOND_MS;
  return offReckoningM(from, to, elapsedMs) + doubtM;
}

/** Of receivers that fit about equally, the oldest takes the report, so that it never goes stale. */
function bestFit(receivers: Receiver[], report: Report): Receiver | undefined {
  const misfits = receivers.map((receiver) => misfitM(receiver, report));
  const goodEnoughM = Math.min(...misfits) + SAME_SPOT_M;
  return receivers.find((_, index) => misfits[index] < goodEnoughM);
}

/**
 * Gives a report to the receiver that sent it, and returns the receivers that are then known.
 * Several may share a talker id, so the sender is the one whose time and position the report
 * continues. One that continues none, as a wild fix or a jump does, starts a new receiver.
 */
export function sortIn(receivers: Receiver[], report: Report): Receiver[] {
  const kin = receivers.filter(({ fix }) => isSameTalker(fix, report));
  const repeated = kin.find((receiver) => isRepeat(receiver, report));
  if (repeated) {
    addFigures(repeated, report);
    return receivers;
  }
  const sender = bestFit(kin, report);
  if (!sender) {
    const [longestSilent] = [...receivers].sort((a, b) => a.heardAt - b.heardAt);
    const full = receivers.length >= MAX_RECEIVERS;
    return [...receivers.filter((each) => !full || each !== longestSilent), newReceiver(report)];
  }
  // Measured from the sender's last report, so that a stall of the gateway drops no receiver.
  const gone = kin.filter(({ heardAt }) => sender.heardAt - heardAt > STALE_FIX_MS);
  addFix(sender, report);
  findFrozen(receivers, sender);
  return receivers.filter((receiver) => !gone.includes(receiver));
}
