import type { Bbox, WindGrid } from '../../contract/wind';
import { unpackArchive } from '../grib/archive';
import { GribError } from '../grib/error';
import { findWindFields } from '../grib/messages';
import { readValues } from '../grib/values';
import { worldAround } from './area';
import { assembleWind } from './assemble';
import { pairFields, readVectors } from './frames';

/** All the wind of one file, or the part in a box. */
export async function importFile(upload: Buffer, bbox?: Bbox): Promise<WindGrid> {
  const file = unpackArchive(upload);
  const frames = pairFields(findWindFields(file));
  if (frames.length === 0) {
    throw new GribError('gribNoWind', 'The file has only one of the two components of the wind.');
  }
  const request = {
    bbox: bbox ?? worldAround(frames[0][0].grid),
    fromMs: -Infinity,
    toMs: Infinity,
  };
  const wind = await assembleWind('import', frames, request, (frame) =>
    readVectors(frame, (field) => readValues(file, field)),
  );
  if (wind) return wind;
  throw bbox
    ? new GribError('gribOutsideArea', 'The file has no wind in that area.')
    : new GribError('gribNoWind', 'The wind fields of the file are empty.');
}
