import express, { Router } from 'express';

import { gribQuerySchema, MAX_GRIB_BYTES, MAX_GRIB_MB } from '../../contract/wind';
import { bodyReader } from '../body';
import { ApiError, parseInput } from '../errors';
import { GribError, tooLarge } from '../grib/error';
import { ALLOWANCE, createDecoder } from '../wind/decoder';
import { boundedQueue } from '../wind/queue';

/** Four of the largest files, or a hundred small ones. */
const MAX_QUEUED_BYTES = 4 * MAX_GRIB_BYTES;
const LEAST_SHARE_BYTES = MAX_QUEUED_BYTES / 100;
const SIZE_LIMIT = `${MAX_GRIB_MB} MB`;

// Any content type will do: pickers report all sorts for a GRIB file.
const readBody = bodyReader<Uint8Array>(
  express.raw({ type: () => true, limit: MAX_GRIB_BYTES, inflate: false }),
  () => tooLarge(SIZE_LIMIT),
);

export function gribRoutes(silenceMs: number): Router {
  const decode = createDecoder(ALLOWANCE);
  const admit = boundedQueue(MAX_QUEUED_BYTES);
  return Router().post('/grib', async (request, response) => {
    const { bbox } = parseInput(gribQuerySchema, request.query);
    const announcedBytes = Number(request.get('Content-Length') ?? MAX_GRIB_BYTES);
    const cancelled = new AbortController();
    response.on('close', () => cancelled.abort());
    try {
      if (announcedBytes > MAX_GRIB_BYTES) throw tooLarge(SIZE_LIMIT);
      const json = await admit(Math.max(announcedBytes, LEAST_SHARE_BYTES), async () => {
        // Node closes a socket that stays silent for this long, which frees its place in the queue.
        request.setTimeout(silenceMs);
        const bytes = (await readBody(request, response)) ?? new Uint8Array();
        request.setTimeout(0);
        return decode('upload', { bytes, bbox }, cancelled.signal);
      });
      response.type('json').send(json);
    } catch (error) {
      if (cancelled.signal.aborted) return;
      if (!(error instanceof GribError)) throw error;
      throw new ApiError(error.code === 'gribTooLarge' ? 413 : 422, error.code, error.message);
    }
  });
}
