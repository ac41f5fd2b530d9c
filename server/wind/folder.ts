import path from 'node:path';

import { LRUCache } from 'lru-cache';

import type { WindGrid } from '../../contract/wind';
import { GribError } from '../grib/error';
import { assembleWind } from './assemble';
import { ALLOWANCE, createDecoder } from './decoder';
import type { Forecasts, WindRequest } from './forecasts';
import { pairFields, type Frame, type Vectors } from './frames';
import { listFiles, type StoredFile } from '../storedFiles';
import type { StoredField } from './worker';

/** Enough for ten days of a worldwide 0.25° model in steps of three hours. */
const CACHE_BYTES = 384 * 2 ** 20;

type Entry = { fields: Promise<StoredField[]>; spoiledFrames: Set<string> };

function frameKey(frame: Frame<StoredField>): string {
  return frame.map(({ file, data }) => `${file.version}@${data[0]}`).join();
}

/** Only a fault of the file is passed over. */
function reportSkipped(file: StoredFile, error: unknown): void {
  if (!(error instanceof GribError)) throw error;
  console.warn(`Wind in ${path.basename(file.path)} is skipped. ${error.message}`);
}

/**
 * The GRIB files of a folder, which is listed anew for each request. A file that cannot be read,
 * such as one that is half copied, is left out until it changes.
 */
export function folderForecasts(folder: string): Forecasts {
  const decode = createDecoder(ALLOWANCE);
  let entries = new Map<string, Entry>();
  const cache = new LRUCache<string, Vectors, Frame<StoredField>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ u, v }) => u.byteLength + v.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: (key, _stale, { context: frame }) =>
      decode('vectors', frame).catch((error: unknown) => {
        reportSkipped(frame[0].file, error);
        entries.get(frame[0].file.version)?.spoiledFrames.add(key);
        throw error;
      }),
  });

  function entryFor(file: StoredFile): Entry {
    const fields = decode('fields', file).catch((error: unknown) => {
      if (!(error instanceof GribError)) entries.delete(file.version);
      reportSkipped(file, error);
      return [];
    });
    return { fields, spoiledFrames: new Set() };
  }

  async function currentFrames(): Promise<Frame<StoredField>[]> {
    const files = await listFiles(folder);
    entries = new Map(
      files.map((file) => [file.version, entries.get(file.version) ?? entryFor(file)]),
    );
    const fields = await Promise.all([...entries.values()].map((entry) => entry.fields));
    return pairFields(fields.flat()).filter(
      (frame) => !entries.get(frame[0].file.version)?.spoiledFrames.has(frameKey(frame)),
    );
  }

  async function wind(request: WindRequest): Promise<WindGrid | null> {
    const frames = await currentFrames();
    try {
      return await assembleWind('forecast', frames, request, (frame) =>
        cache.forceFetch(frameKey(frame), { context: frame }),
      );
    } catch (error) {
      if (!(error instanceof GribError)) throw error;
      // The frame that failed is known by now, so another run can stand in for it.
      return wind(request);
    }
  }

  return { wind };
}
