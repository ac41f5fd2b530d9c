import { isWithinReach } from './reach';
import { current, type Receiver } from './receiver';
import { isSameTalker } from './sorting';
import type { Dated, Velocity } from './velocity';

/** The latest VTG of each talker. It has no time or position to tell its receiver by. */
export type VtgByTalker = ReadonlyMap<string, Dated<Velocity>>;

/** The lead first, then the receivers that agree with it on where the boat is now. */
function lenders(lead: Receiver, receivers: Receiver[]): Receiver[] {
  const agrees = ({ fix, frozen }: Receiver): boolean =>
    !frozen &&
    current(fix, lead.fix.at) !== null &&
    isWithinReach(fix, lead.fix, fix.at - lead.fix.at);
  return [lead, ...receivers.filter((receiver) => receiver !== lead && agrees(receiver))];
}

/** The lead's own velocity, or else another receiver's, or else an instrument's. */
export function reportedVelocity(
  lead: Receiver,
  receivers: Receiver[],
  vtgs: VtgByTalker,
): Velocity | null {
  // An instrument that has no speed to repeat often sends 0.
  const ofInstruments = [...vtgs]
    .filter(([talker, vtg]) => vtg.sogKn > 0 && receivers.every(({ fix }) => fix.talker !== talker))
    .map(([, vtg]) => vtg);
  const ofReceivers = lenders(lead, receivers).flatMap(({ velocity, fix }) => [
    velocity,
    vtgs.get(fix.talker),
  ]);
  return [...ofReceivers, ...ofInstruments].find((each) => current(each, lead.fix.at)) ?? null;
}

/** Some receivers send their GGA under another talker id, or another time, than their RMC. */
export function reportedAccuracyM(lead: Receiver, receivers: Receiver[]): number | null {
  const ownGga = ({ fix, velocity }: Receiver): boolean =>
    isSameTalker(fix, lead.fix) || (fix.source === lead.fix.source && !velocity);
  const latestFirst = receivers.filter(ownGga).sort((a, b) => b.fix.at - a.fix.at);
  const accuracies = [lead, ...latestFirst].map(({ accuracy }) => accuracy);
  return accuracies.find((accuracy) => current(accuracy, lead.fix.at))?.metres ?? null;
}
