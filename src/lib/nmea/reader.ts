import { createAisReader } from '../ais/fragments';
import { createFixReader } from './fixes';
import { createLineSplitter } from './lines';
import type { Message } from './messages';
import { findSentences, type Sentence } from './sentences';

type Options = {
  /** Milliseconds, to expire carried-over figures and half-received AIS messages. */
  monotonic(): number;
  onMessage(message: Message): void;
};

/** Takes a chunk, and tells whether it completed a sentence of any type with a right checksum. */
export type Reader = (chunk: string) => boolean;

/** Chains the stages for one connection: chunks → lines → sentences → fixes and AIS messages. */
export function createReader({ monotonic, onMessage }: Options): Reader {
  const readFix = createFixReader(monotonic);
  const readAis = createAisReader(monotonic);
  let heard = false;

  function onSentence(fields: Sentence): void {
    heard = true;
    // Makers' own sentences start with P: Garmin's PGRMC is no RMC.
    if (fields[0][0] === 'P') return;
    const type = fields[0].slice(2);
    const message =
      type === 'VDM' || type === 'VDO' ? readAis(fields, type === 'VDO') : readFix(type, fields);
    if (message) onMessage(message);
  }

  const split = createLineSplitter((line) => findSentences(line, onSentence));

  return (chunk) => {
    heard = false;
    split(chunk);
    return heard;
  };
}
