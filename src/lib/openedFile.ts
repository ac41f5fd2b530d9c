import type { PickedFile } from './ports';

/** A bulletin's heading may stand before the first message. */
const SEARCHED_BYTES = 4096;
/** A message of edition 1 or 2, or the gzip or bzip2 that GRIB is mailed in. */
const GRIB_START = /GRIB[^]{3}[\x01\x02]|^\x1f\x8b|^BZh/;

export function looksLikeGrib(bytes: ArrayBuffer): boolean {
  return GRIB_START.test(String.fromCharCode(...new Uint8Array(bytes).subarray(0, SEARCHED_BYTES)));
}

/** Stands for a file that the system could not hand over, so that its import says so. */
export function unreadableFile(error: unknown): PickedFile {
  return { name: '', size: 0, arrayBuffer: () => Promise.reject(error) };
}
