import { distanceNm } from '../geo/sphere';
import type { Reading } from '../ports';
import type { GoTo } from './goTo';
import { activeLeg, type Passage } from './passage';
import { isSurelyPast } from './reach';

/** Turning back for a person takes less room than this. A search or a long drift takes more. */
const MOB_TURN_NM = 0.5;

/** A passage that waits for a go-to or a MOB, and passes no waypoint meanwhile. */
export function paused(passage: Passage): Passage {
  return passage.stage === 'steering' ? { ...passage, stage: 'chosen' } : passage;
}

/** It rejoins after a detour. After a MOB it keeps its waypoint, unless that is far astern. */
export function resumed(passage: Passage, detour: GoTo, boat: Reading | null): Passage {
  if (passage.stage === 'arrived') return passage;
  const leg = activeLeg(passage);
  const farAstern = boat && isSurelyPast(boat, leg) && distanceNm(boat, leg.to) > MOB_TURN_NM;
  return detour.kind === 'mob' && !farAstern
    ? passage
    : { ...passage, stage: 'joining', directFrom: null };
}
