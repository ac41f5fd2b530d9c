import { edition1Length, edition1Wind } from './edition1';
import { edition2Wind } from './edition2';
import { cutShort, damaged, GribError, tooLarge } from './error';
import type { Field, Span } from './field';

const START_MARK = 'GRIB';
const END_MARK = '7777';
const EDITION_OFFSET = 7;
const HEADER_BYTES = 16;
/** Over a year of hourly U and V. It keeps a file of tiny messages from filling the memory. */
const MAX_WIND_FIELDS = 20_000;

/** Whether these last bytes are the beginning of a message that never came. */
function startsMessage(tail: Buffer): boolean {
  const mark = tail.toString('latin1', 0, START_MARK.length);
  return tail.length > 0 && tail.length <= EDITION_OFFSET && START_MARK.startsWith(mark);
}

/** Skips what lies between messages, such as padding and the headers of a mail or a bulletin. */
function* messagesOf(file: Buffer): Generator<{ edition: 1 | 2; span: Span }> {
  let end = 0;
  for (
    let at = file.indexOf(START_MARK);
    at >= 0;
    at = file.indexOf(START_MARK, Math.max(end, at + 1))
  ) {
    const edition = file[at + EDITION_OFFSET];
    if (edition !== 1 && edition !== 2) continue;
    if (at + HEADER_BYTES > file.length) throw cutShort();
    end = at + (edition === 1 ? edition1Length(file, at) : Number(file.readBigUInt64BE(at + 8)));
    if (end > file.length) throw cutShort();
    const contentEnd = end - END_MARK.length;
    if (contentEnd < at + HEADER_BYTES || file.toString('latin1', contentEnd, end) !== END_MARK) {
      throw damaged('a message does not end where it says');
    }
    yield { edition, span: [at, contentEnd] };
  }
  if (startsMessage(file.subarray(end))) throw cutShort();
  if (end === 0) throw new GribError('notGrib', 'This is not a GRIB file.');
}

/** Reads headers only: no values are unpacked, of wind or of anything else. */
export function findWindFields(file: Buffer): Field[] {
  const fields: Field[] = [];
  let projected = false;
  for (const { edition, span } of messagesOf(file)) {
    for (const found of (edition === 1 ? edition1Wind : edition2Wind)(file, span)) {
      if (found === 'projected') projected = true;
      else fields.push(found);
      if (fields.length > MAX_WIND_FIELDS) throw tooLarge(`${MAX_WIND_FIELDS} wind fields`);
    }
  }
  if (fields.length > 0) return fields;
  throw projected
    ? new GribError('gribProjected', 'The wind is on a projected or irregular grid.')
    : new GribError('gribNoWind', 'The file has no wind at 10 m or at the surface.');
}
