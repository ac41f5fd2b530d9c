// The entry point of a decoding thread.
import { readFileSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';

import { LRUCache } from 'lru-cache';

import type { Bbox, WindErrorCode } from '../../contract/wind';
import { unpackArchive } from '../grib/archive';
import { damaged, GribError } from '../grib/error';
import type { Field } from '../grib/field';
import { findWindFields } from '../grib/messages';
import { readValues } from '../grib/values';
import { readVectors, type Frame, type Vectors } from './frames';
import { importFile } from './importFile';
import { isUnchanged, type StoredFile } from '../storedFiles';

export type StoredField = Field & { file: StoredFile };

/** Two, because U and V may each have a file of their own. */
const opened = new LRUCache<string, Buffer, StoredFile>({
  max: 2,
  async fetchMethod(_version, _stale, { context: file }) {
    const bytes = readFileSync(file.path);
    if (!(await isUnchanged(file))) throw damaged('it changed while it was read');
    return unpackArchive(bytes);
  },
});

function open(file: StoredFile): Promise<Buffer> {
  return opened.forceFetch(file.version, { context: file });
}

const jobs = {
  /** Answers in JSON, which spares the main thread from writing two million numbers. */
  async upload({ bytes, bbox }: { bytes: Uint8Array; bbox?: Bbox }): Promise<string> {
    const upload = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    return JSON.stringify(await importFile(upload, bbox));
  },
  async fields(file: StoredFile): Promise<StoredField[]> {
    return findWindFields(await open(file)).map((field) => ({ ...field, file }));
  },
  vectors(frame: Frame<StoredField>): Promise<Vectors> {
    return readVectors(frame, async (field) => readValues(await open(field.file), field));
  },
};

export type Jobs = typeof jobs;
export type Reply = { result: unknown } | { code: WindErrorCode; message: string };

async function answer(name: keyof Jobs, input: never): Promise<Reply> {
  try {
    return { result: await jobs[name](input) };
  } catch (error) {
    // Reading past the end of a section throws, and so do the codecs, each in its own way.
    const { code, message } = error instanceof GribError ? error : damaged('it cannot be read');
    return { code, message };
  }
}

parentPort?.on('message', async ({ name, input }: { name: keyof Jobs; input: never }) => {
  parentPort?.postMessage(await answer(name, input));
});
