export const MAX_FILE_MB = 50;
export const MAX_POINTS = 500_000;
export const MAX_NESTING = 64;

/** Why a whole file is turned down. */
export type Refusal =
  | { reason: 'unreadable' | 'notLoaded' | 'empty' | 'notGpx' | 'notGpxOrGrib' }
  | { reason: 'tooLarge' | 'tooManyPoints' | 'tooDeep'; limit: number }
  | { reason: 'invalidXml' | 'bareAmpersand' | 'cutOff'; line: number };

export class GpxRefused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.reason);
    this.refusal = refusal;
  }
}
