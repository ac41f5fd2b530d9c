import { STEERAGE_KN } from '../fix';
import { isWithinReach } from './reach';
import { accuracyOf, current, wasPoor, type Receiver } from './receiver';
import { isSameTalker } from './sorting';
import { showsClearWay } from './trail';
import type { Dated, Velocity } from './velocity';

/** It has no time or position to tell its receiver by. */
export type Vtg = Dated<Velocity> & { talker: string };

/** The lead first, then the good receivers that agree with it on where the boat is now. */
function lenders(lead: Receiver, receivers: Receiver[]): Receiver[] {
  const { at } = lead.fix;
  const agrees = (other: Receiver): boolean =>
    !other.frozen &&
    !wasPoor(other, at) &&
    current(other.fix, at) !== null &&
    isWithinReach(other.fix, lead.fix, other.fix.at - at);
  return [lead, ...receivers.filter((receiver) => receiver !== lead && agrees(receiver))];
}

/** The lead's own velocity, or another receiver's, or an instrument's. `vtgs` has the latest first. */
export function reportedVelocity(
  lead: Receiver,
  receivers: Receiver[],
  vtgs: Vtg[],
): Velocity | null {
  const ofReceivers = lenders(lead, receivers).flatMap(({ velocity, fix }) => [
    velocity,
    ...vtgs.filter(({ talker }) => talker === fix.talker),
  ]);
  const ofInstruments = vtgs.filter(({ talker }) =>
    receivers.every(({ fix }) => fix.talker !== talker),
  );
  // An instrument that has no speed to repeat often sends 0.
  const leastKn = lead.fix.source === 'gateway' && showsClearWay(lead.trail) ? STEERAGE_KN : 0;
  const usable = (velocity: Dated<Velocity> | null): boolean =>
    (current(velocity, lead.fix.at)?.sogKn ?? -1) >= leastKn;
  return [...ofReceivers, ...ofInstruments].find(usable) ?? null;
}

/** Some receivers send their GGA under another talker id, or another time, than their RMC. */
export function reportedAccuracyM(lead: Receiver, receivers: Receiver[]): number | null {
  const { at, source } = lead.fix;
  const ownGga = ({ fix, velocity }: Receiver): boolean =>
    isSameTalker(fix, lead.fix) || (fix.source === source && !velocity);
  const [latest = lead] = receivers
    .filter((other) => source === 'gateway' && current(other.accuracy, at) && ownGga(other))
    .sort((a, b) => b.fix.at - a.fix.at);
  return accuracyOf(current(lead.accuracy, at) ? lead : latest, at);
}
