import type { ErrorRequestHandler } from 'express';
import { STATUS_CODES } from 'node:http';
import type { z } from 'zod';

import type { ErrorBody, ErrorCode } from '../contract/errors';
import { MAX_SYNC_REQUEST_MB, SYNC_STATUS, type SyncErrorCode } from '../contract/sync';

/** A push may hold thousands of records with the same fault. */
const MAX_NAMED_ISSUES = 20;
const BUSY_RETRY_S = 10;

const SYNC_MESSAGES: Record<SyncErrorCode, string> = {
  unknownKey: 'The bearer key is missing or not registered.',
  unknownCursor: 'The server does not know this cursor. Exchange everything again.',
  pushTooLarge: `The limit is ${MAX_SYNC_REQUEST_MB} MB a request.`,
  quotaFull: 'These records would take the key past its quota. None was stored.',
};

/** Thrown anywhere under a route, it becomes the answer. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function syncRefusal(code: SyncErrorCode): ApiError {
  return new ApiError(SYNC_STATUS[code], code, SYNC_MESSAGES[code]);
}

export function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, MAX_NAMED_ISSUES)
    .map(({ path, message }) => `${path.join('.')}: ${message}`)
    .join('; ');
}

/** A request's query or body, or a 400 that names each wrong field. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(400, 'badRequest', describeIssues(result.error));
  return result.data;
}

/** A message may quote the request, so only the kind of fault and its place in the code are kept. */
function logFault({ name, code, message, stack }: NodeJS.ErrnoException): void {
  const frames = stack?.replace(`: ${message}`, '').match(/^ +at .*/gm) ?? [];
  console.error([`A request failed: ${code ?? name}`, ...frames].join('\n'));
}

function asApiError(error: Error & { status?: number }): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its middleware mark the client's mistakes with a status.
  const { status = 500 } = error;
  if (status >= 400 && status < 500) {
    return new ApiError(status, 'badRequest', `${STATUS_CODES[status]}.`);
  }
  logFault(error);
  return new ApiError(500, 'serverError', 'The server failed. Try again later.');
}

export const answerError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code, message } = asApiError(error);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (code === 'unknownKey') response.set('WWW-Authenticate', 'Bearer');
  if (code === 'busy') response.set('Retry-After', `${BUSY_RETRY_S}`);
  const body: ErrorBody = { error: { code, message } };
  response.status(status).type('json').set('Cache-Control', 'no-store').json(body);
};
