import { SECOND_MS } from '../measures';
import type { AisMessage } from '../nmea/messages';
import type { Sentence } from '../nmea/sentences';
import { decodeAis } from './decode';

/** A receiver sends the parts back to back. Ids repeat, so a late part is another message's. */
const FRAGMENT_LIFE_MS = 5 * SECOND_MS;
/** Android may hand over two datagrams the wrong way round, but only if they came together. */
const EARLY_LIFE_MS = SECOND_MS / 4;
/** Ten ids on two channels, from a few receivers. */
const MAX_UNFINISHED = 100;
/** The count is a single digit. */
const MAX_FRAGMENTS = 9;
const MAX_FILL_BITS = 5;

type Unfinished = { parts: Map<number, Sentence>; at: number };

function readFillBits(field: string): number {
  const bits = Number(field);
  return bits > 0 && bits <= MAX_FILL_BITS ? bits : 0;
}

/** Joins VDM or VDO sentences (count, number, id, channel, payload, fill bits) into messages. */
export function createAisReader(
  monotonic: () => number,
): (fields: Sentence, own: boolean) => AisMessage | null {
  const unfinished = new Map<string, Unfinished>();

  /** All the parts in order, once this is the last to come. */
  function join(fields: Sentence): Sentence[] | null {
    const count = Number(fields[1]);
    const number = Number(fields[2]);
    if (!(number >= 1 && number <= count && count <= MAX_FRAGMENTS)) return null;

    const key = `${fields[0]},${count},${fields[3]},${fields[4]}`;
    const at = monotonic();
    const earlier = unfinished.get(key);
    const lifeMs = earlier?.parts.has(1) ? FRAGMENT_LIFE_MS : EARLY_LIFE_MS;
    const belongs = earlier && at - earlier.at <= lifeMs && !earlier.parts.has(number);
    const parts = (belongs ? earlier.parts : new Map<number, Sentence>()).set(number, fields);
    if (parts.size === count) {
      unfinished.delete(key);
      return [...parts].sort(([a], [b]) => a - b).map(([, part]) => part);
    }
    if (unfinished.size >= MAX_UNFINISHED) unfinished.clear();
    unfinished.set(key, { parts, at });
    return null;
  }

  return (fields, own) => {
    // More fields are fine: Navico GoFree gateways add one.
    if (fields.length < 7) return null;
    if (fields[1] === '1' && fields[2] === '1')
      return decodeAis(fields[5], readFillBits(fields[6]), own);
    const parts = join(fields);
    if (!parts) return null;
    const payload = parts.map((part) => part[5]).join('');
    return decodeAis(payload, readFillBits(parts[parts.length - 1][6]), own);
  };
}
