import type { WindErrorCode } from '../../contract/wind';

export class GribError extends Error {
  constructor(
    readonly code: WindErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function damaged(reason: string): GribError {
  return new GribError('gribDamaged', `The file is damaged: ${reason}.`);
}

export function cutShort(): GribError {
  return new GribError('gribCut', 'The file is cut short.');
}

export function tooLarge(limit: string): GribError {
  return new GribError('gribTooLarge', `The file is past the limit of ${limit}.`);
}

export function unsupported(feature: string): GribError {
  return new GribError('gribUnsupported', `The file uses ${feature}, which cannot be read.`);
}
