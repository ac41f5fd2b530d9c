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

export function gribRoutes(): Router {
  const decode = createDecoder(ALLOWANCE);
  const admit = boundedQueue(MAX_QUEUED_BYTES);
  return Router().post('/grib', async (request, response) => {
    const { bbox } = parseInput(gribQuerySchema, request.query);
    const announcedBytes = Number(request.get('Content-Length') ?? MAX_GRIB_BYTES);
    try {
      if (announcedBytes > MAX_GRIB_BYTES) throw tooLarge(SIZE_LIMIT);
      const json = await admit(Math.max(announcedBytes, LEAST_SHARE_BYTES), async () =>
        decode('upload', { bytes: (await readBody(request, response)) ?? new Uint8Array(), bbox }),
      );
      response.type('json').send(json);
    } catch (error) {
      if (!(error instanceof GribError)) throw error;
      throw new ApiError(error.code === 'gribTooLarge' ? 413 : 422, error.code, error.message);
    }
  });
}
