import { z } from 'zod';

import { SYNC_ERROR_CODES } from './sync';
import { TIDE_ERROR_CODES } from './tides';
import { WIND_ERROR_CODES } from './wind';

const errorCodeSchema = z.enum([
  'badRequest',
  'notFound',
  'rateLimited',
  'serverError',
  ...SYNC_ERROR_CODES,
  ...TIDE_ERROR_CODES,
  ...WIND_ERROR_CODES,
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** Every refusal by the server. The app words the code itself; the message is for developers. */
export const errorBodySchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
