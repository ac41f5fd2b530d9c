import type { ErrorRequestHandler } from 'express';
import { STATUS_CODES } from 'node:http';
import type { z } from 'zod';

import type { ErrorBody, ErrorCode } from '../contract/errors';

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

export function describeIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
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
  const body: ErrorBody = { error: { code, message } };
  response.status(status).type('json').set('Cache-Control', 'no-store').json(body);
};
