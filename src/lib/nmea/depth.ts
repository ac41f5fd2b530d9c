import { METRES_PER_FOOT } from '../measures';
import { readMagnitude, readSigned } from './fields';
import type { DepthMessage } from './messages';
import type { Sentence } from './sentences';

const METRES_PER_FATHOM = 6 * METRES_PER_FOOT;

/** A sounder that has lost the bottom sends 0 or nothing. */
function sounding(fields: Sentence, measuredM: number | null, offsetM = 0): DepthMessage | null {
  if (!measuredM) return null;
  return {
    kind: 'depth',
    sender: fields[0],
    depthM: measuredM + offsetM,
    below: offsetM > 0 ? 'surface' : offsetM < 0 ? 'keel' : 'transducer',
  };
}

export function readDpt(fields: Sentence): DepthMessage | null {
  return sounding(fields, readMagnitude(fields[1]), readSigned(fields[2]) ?? 0);
}

export function readDbt(fields: Sentence): DepthMessage | null {
  const [feet, metres, fathoms] = [1, 3, 5].map((index) => readMagnitude(fields[index]) ?? 0);
  return sounding(fields, metres || feet * METRES_PER_FOOT || fathoms * METRES_PER_FATHOM);
}
