import { SECOND_MS } from '../measures';
import type { AisMessage } from '../nmea/messages';
import type { Sentence } from '../nmea/sentences';
import { decodeAis } from './decode';

/** A receiver sends the parts back to back. Ids repeat, so a late part is another message's. */
const FRAGMENT_LIFE_MS = 5 * SECOND_MS;
/** Ten ids on two channels, from a few receivers. */
const MAX_UNFINISHED = 100;
/** The count is a single digit. */
const MAX_FRAGMENTS = 9;
const MAX_FILL_BITS = 5;

type Unfinished = { payload: string; fragments: number; at: number };

function readFillBits(field: string): number {
  const bits = Number(field);
  return bits > 0 && bits <= MAX_FILL_BITS ? bits : 0;
}

/** Joins VDM or VDO sentences (count, number, id, channel, payload, fill bits) into messages. */
export function createAisReader(
  monotonic: () => number,
): (fields: Sentence, own: boolean) => AisMessage | null {
  const unfinished = new Map<string, Unfinished>();

  /** The whole payload, once this is its last part. */
  function join(fields: Sentence): string | null {
    const count = Number(fields[1]);
    const number = Number(fields[2]);
    if (!(number <= count && count <= MAX_FRAGMENTS)) return null;

    const key = `${fields[0]},${count},${fields[3]},${fields[4]}`;
    const at = monotonic();
    let payload = fields[5];
    if (number !== 1) {
      const earlier = unfinished.get(key);
      if (earlier?.fragments !== number - 1 || at - earlier.at > FRAGMENT_LIFE_MS) return null;
      payload = earlier.payload + payload;
    }
    if (number === count) {
      unfinished.delete(key);
      return payload;
    }
    if (unfinished.size >= MAX_UNFINISHED) unfinished.clear();
    unfinished.set(key, { payload, fragments: number, at });
    return null;
  }

  return (fields, own) => {
    // More fields are fine: Navico GoFree gateways add one.
    if (fields.length < 7) return null;
    const payload = fields[1] === '1' && fields[2] === '1' ? fields[5] : join(fields);
    return payload === null ? null : decodeAis(payload, readFillBits(fields[6]), own);
  };
}
