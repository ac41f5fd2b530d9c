import type { z } from 'zod';

import type { Device } from '../lib/ports';
import { headerLine, readLines, valueLines } from './lines';

/** A longer file is written in pieces, with a turn for the alarms between them. */
const PIECE_LENGTH = 500_000;

export type FileDevice = Pick<Device, 'files' | 'clock'>;

export type FileTrouble = 'damaged' | 'newer' | 'unreadable';

/** A file of JSON lines. Its operations run in the order asked and never reject. */
export type StoredFile<T> = {
  exists(): Promise<boolean>;
  /** Gives what can be read, setting a damaged file aside first. */
  read(): Promise<T[]>;
  replace(values: readonly T[]): void;
  append(value: T): void;
  /** Deletes the file with its backups, and resolves to whether that worked. */
  erase(): Promise<boolean>;
  /** Tries again to write what is waiting, and resolves when the file is at rest. */
  flush(): Promise<void>;
};

type Reports = { onTrouble(trouble: FileTrouble): void; onWrite(succeeded: boolean): void };

export function createStoredFile<T>(
  { files, clock }: FileDevice,
  path: string,
  schema: z.ZodType<T>,
  reports: Reports,
): StoredFile<T> {
  const draftPath = `${path}.new`;
  const backupPath = (n: number): string => (n === 1 ? `${path}.bak` : `${path}.${n}.bak`);
  let queue: Promise<unknown> = Promise.resolve();
  let replacement: readonly T[] | null = null;
  let additions: T[] = [];
  let hasHeader = false;
  // A file that could not be understood must not be written over.
  let protectedFromWrites = false;

  function inTurn<R>(task: () => Promise<R>): Promise<R> {
    const result = queue.then(task);
    queue = result;
    return result;
  }

  async function writeDraft(values: readonly T[], count?: number): Promise<void> {
    let next = 0;
    function piece(): string {
      let text = '';
      while (next < values.length && text.length < PIECE_LENGTH)
        text += valueLines([values[next++]]);
      return text;
    }
    await files.write(draftPath, headerLine(count) + piece());
    while (next < values.length) {
      await clock.nextTurn();
      await files.append(draftPath, piece());
    }
  }

  async function finishInterruptedWrite(): Promise<void> {
    const draft = await files.read(draftPath);
    if (draft === null) return;
    const complete = draft.startsWith(headerLine(readLines(draft, schema).values.length));
    if (complete || !(await files.exists(path))) await files.move(draftPath, path);
    else await files.remove(draftPath);
  }

  async function countBackups(): Promise<number> {
    let count = 0;
    while (await files.exists(backupPath(count + 1))) count++;
    return count;
  }

  async function setAside(salvaged: T[]): Promise<void> {
    const freePath = backupPath((await countBackups()) + 1);
    await writeDraft(salvaged);
    await files.move(path, freePath);
    await files.move(draftPath, path);
  }

  async function read(): Promise<T[]> {
    let values: T[] = [];
    try {
      await finishInterruptedWrite();
      const text = await files.read(path);
      if (text === null) return values;
      const contents = readLines(text, schema);
      values = contents.values;
      protectedFromWrites = contents.condition === 'newer';
      if (contents.condition === 'damaged') await setAside(values);
      if (contents.condition !== 'whole') reports.onTrouble(contents.condition);
    } catch {
      protectedFromWrites = true;
      reports.onTrouble('unreadable');
    }
    return values;
  }

  async function writeWaiting(): Promise<void> {
    const values = replacement;
    if (values) {
      await writeDraft(values, values.length);
      await files.move(draftPath, path);
      if (replacement === values) replacement = null;
    }
    const batch = additions.slice();
    if (batch.length > 0) {
      hasHeader ||= await files.exists(path);
      await files.append(path, (hasHeader ? '' : headerLine()) + valueLines(batch));
      additions = additions.slice(batch.length);
    }
  }

  function flush(): Promise<void> {
    return inTurn(async () => {
      if (!replacement && additions.length === 0) return;
      if (protectedFromWrites) return reports.onWrite(false);
      await writeWaiting().then(
        () => reports.onWrite(true),
        () => reports.onWrite(false),
      );
    });
  }

  async function exists(): Promise<boolean> {
    try {
      return (await files.exists(path)) || (await files.exists(draftPath));
    } catch {
      reports.onTrouble('unreadable');
      return false;
    }
  }

  async function erase(): Promise<boolean> {
    try {
      for (let n = await countBackups(); n > 0; n--) await files.remove(backupPath(n));
      await files.remove(draftPath);
      await files.remove(path);
      return true;
    } catch {
      return false;
    }
  }

  return {
    erase: () => inTurn(erase),
    exists: () => inTurn(exists),
    read: () => inTurn(read),
    replace(values) {
      replacement = values;
      void flush();
    },
    append(value) {
      additions.push(value);
      void flush();
    },
    flush,
  };
}
