import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The app's own coast, read from disk. */
export function coastFile(): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, '../../assets/coast.zip')));
}
