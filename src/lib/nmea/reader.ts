import { createAisReader } from '../ais/fragments';
import { readDbt, readDpt } from './depth';
import { readGga, readGll, readRmc, readVtg } from './fixes';
import type { Message } from './messages';
import { createSentenceFinder, type Sentence } from './sentences';

type Options = {
  /** Milliseconds, to expire half-received AIS messages. */
  monotonic(): number;
  onMessage(message: Message): void;
};

/** Takes a chunk, and tells whether it completed a sentence of any type with a right checksum. */
export type Reader = (chunk: string) => boolean;

/** Turns one connection's chunks into what each sentence says. It judges none of that. */
export function createReader({ monotonic, onMessage }: Options): Reader {
  const readAis = createAisReader(monotonic);
  const readers = new Map<string, (fields: Sentence) => Message | null>([
    ['VDM', (fields) => readAis(fields, false)],
    ['VDO', (fields) => readAis(fields, true)],
    ['RMC', readRmc],
    ['GGA', readGga],
    ['GLL', readGll],
    ['VTG', readVtg],
    ['DPT', readDpt],
    ['DBT', readDbt],
  ]);
  let heard = false;

  const find = createSentenceFinder((fields) => {
    heard = true;
    // Makers' own sentences start with P: Garmin's PGRMC is no RMC.
    if (fields[0][0] === 'P') return;
    const message = readers.get(fields[0].slice(2))?.(fields);
    if (message) onMessage(message);
  });

  return (chunk) => {
    heard = false;
    find(chunk);
    return heard;
  };
}
