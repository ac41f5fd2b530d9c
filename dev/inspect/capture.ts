import { readFileSync } from 'node:fs';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { createReader } from '../../src/lib/nmea/reader';

/** The lines of a capture file, each with a line ending, as a gateway would send them. */
export function readCaptureLines(file: string): string[] {
  // Follows a byte order mark: PowerShell saves redirected output as UTF-16.
  const text = legacyHookDecode(readFileSync(file), 'utf-8');
  if (!createReader({ monotonic: () => 0, onMessage() {} })(text)) {
    throw new Error(`${file} holds no NMEA 0183 sentence with a right checksum.`);
  }
  return text.split(text.includes('\n') ? '\n' : '\r').map((line) => `${line}\n`);
}

/** The same, with each sentence on a line of its own, so that each can be played at its time. */
export function readCaptureSentences(file: string): string[] {
  return readCaptureLines(file).flatMap((line) => line.split(/(?<=\*\w\w)(?=[$!])/));
}
