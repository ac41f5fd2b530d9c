import { createAisReader } from '../ais/fragments';
import { readDbt, readDpt } from './depth';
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

/** Chains the stages for one connection: chunks → lines → sentences → messages. */
export function createReader({ monotonic, onMessage }: Options): Reader {
  const readFix = createFixReader(monotonic);
  const readAis = createAisReader(monotonic);
  let heard = false;

  function readSentence(type: string, fields: Sentence): Message | null {
    if (type === 'VDM' || type === 'VDO') return readAis(fields, type === 'VDO');
    if (type === 'DPT') return readDpt(fields);
    if (type === 'DBT') return readDbt(fields);
    return readFix(type, fields);
  }

  function onSentence(fields: Sentence): void {
    heard = true;
    // Makers' own sentences start with P: Garmin's PGRMC is no RMC.
    if (fields[0][0] === 'P') return;
    const message = readSentence(fields[0].slice(2), fields);
    if (message) onMessage(message);
  }

  const split = createLineSplitter((line) => findSentences(line, onSentence));

  return (chunk) => {
    heard = false;
    split(chunk);
    return heard;
  };
}
