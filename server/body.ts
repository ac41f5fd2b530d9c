import type express from 'express';
import type { Request, Response } from 'express';
import { promisify } from 'node:util';

/** Runs one of Express's parsers when the route asks, with the route's own refusal of a large body. */
export function bodyReader<T>(
  parser: ReturnType<typeof express.raw>,
  tooLarge: () => Error,
): (request: Request, response: Response) => Promise<T | undefined> {
  const parse = promisify(parser);
  return async (request, response) => {
    await parse(request, response).catch((error: { status?: number }) => {
      throw error.status === 413 ? tooLarge() : error;
    });
    return request.body;
  };
}
