import type { z } from 'zod';

import type { Device } from '../lib/ports';
import { headerLine, isFinishedDraft, readLines, unwrittenPart, valueLines } from './lines';

/** A longer text is written in pieces, with a turn for the alarms between them. */
const PIECE_LENGTH = 500_000;

export type FileDevice = Pick<Device, 'files' | 'clock'>;

export type FileTrouble = 'damaged' | 'newer' | 'unreadable';

/** A file of JSON lines. Its operations run in the order asked and never reject. */
export type StoredFile<T> = {
  exists(): Promise<boolean>;
  /** Whether it has ever been found damaged. */
  wasDamaged(): Promise<boolean>;
  /** Gives what can be read, setting a damaged file aside. */
  read(): Promise<T[]>;
  /** The same with turns for the alarms, so start-up must not wait for it. `onText` is called first. */
  readInSteps(onText?: (text: string) => void): Promise<T[]>;
  replace(values: readonly T[]): void;
  append(value: T): void;
  /**
   * Rewrites the file in a shorter form, and resolves to whether that worked. Unlike `replace` it
   * may fail, so that a disk with no room for a copy still takes appended lines.
   */
  compact(current: () => readonly T[]): Promise<boolean>;
  /** Deletes the file with its backups, and resolves to whether that worked. */
  erase(): Promise<boolean>;
  /** Tries again to write what is waiting, and resolves when the file is at rest. */
  flush(): Promise<void>;
};

type Reports = {
  onTrouble(trouble: FileTrouble): void;
  onWrite(succeeded: boolean): void;
  onBusy(busy: boolean): void;
};

/** The lines from `first` on that make one piece, and the index after them. */
function pieceOf(values: readonly unknown[], first: number): [text: string, next: number] {
  let [text, next] = ['', first];
  while (next < values.length && text.length < PIECE_LENGTH) text += valueLines([values[next++]]);
  return [text, next];
}

export function createStoredFile<T>(
  { files, clock }: FileDevice,
  path: string,
  schema: z.ZodType<T>,
  reports: Reports,
): StoredFile<T> {
  const draftPath = `${path}.new`;
  const backupPath = (n: number): string => (n === 1 ? `${path}.bak` : `${path}.${n}.bak`);
  let queue: Promise<unknown> = Promise.resolve();
  let queuedCount = 0;
  /** The readable lines of a damaged file that has still to be set aside. */
  let salvaged: readonly T[] | null = null;
  let replacement: readonly T[] | null = null;
  let additions: T[] = [];
  /** The text of an append that failed, perhaps halfway. */
  let attempt: string | null = null;
  let hasHeader = false;
  // A file that could not be understood must not be written over.
  let protectedFromWrites = false;

  function inTurn<R>(task: () => Promise<R>): Promise<R> {
    if (queuedCount++ === 0) reports.onBusy(true);
    const result = queue.then(task).finally(() => {
      if (--queuedCount === 0) reports.onBusy(false);
    });
    queue = result;
    return result;
  }

  async function writeDraft(values: readonly T[], count?: number): Promise<void> {
    let [text, next] = pieceOf(values, 0);
    try {
      await files.write(draftPath, headerLine(count) + text);
      while (next < values.length) {
        await clock.nextTurn();
        [text, next] = pieceOf(values, next);
        await files.append(draftPath, text);
      }
    } catch (error) {
      // Half a draft would take the last room from the other files.
      await files.remove(draftPath);
      throw error;
    }
  }

  async function rewrite(values: readonly T[]): Promise<void> {
    await writeDraft(values, values.length);
    await files.move(draftPath, path);
  }

  async function shorten(values: readonly T[]): Promise<boolean> {
    if (await succeeds(rewrite(values))) return true;
    // At the next start, a finished draft would replace the lines appended from now on.
    if (await exists(path)) await succeeds(files.remove(draftPath));
    else replacement ??= values;
    return false;
  }

  async function finishInterruptedWrite(): Promise<void> {
    const draft = await files.read(draftPath);
    if (draft === null) return;
    if (isFinishedDraft(draft) || !(await files.exists(path))) await files.move(draftPath, path);
    else await files.remove(draftPath);
  }

  async function countBackups(): Promise<number> {
    let count = 0;
    while (await files.exists(backupPath(count + 1))) count++;
    return count;
  }

  async function setAside(values: readonly T[]): Promise<void> {
    // With no count, a crash leaves a draft that never replaces the damaged file.
    await writeDraft(values);
    if (await files.exists(path)) await files.move(path, backupPath((await countBackups()) + 1));
    await files.move(draftPath, path);
  }

  async function appendPiece(): Promise<void> {
    hasHeader ||= await files.exists(path);
    if (replacement) return;
    const [lines, count] = pieceOf(additions, 0);
    additions = additions.slice(count);
    attempt = (hasHeader ? '' : headerLine()) + lines;
    await files.append(path, attempt);
    attempt = null;
    if (lines.length >= PIECE_LENGTH) await clock.nextTurn();
  }

  async function writeWaiting(): Promise<void> {
    if (salvaged) await setAside(salvaged);
    salvaged = null;
    const values = replacement;
    if (values) await rewrite(values);
    else if (attempt)
      await files.append(path, unwrittenPart((await files.read(path)) ?? '', attempt));
    attempt = null;
    if (replacement === values) replacement = null;
    while (!replacement && additions.length > 0) await appendPiece();
  }

  /** Resolves to whether nothing is left waiting. */
  async function tryWriting(): Promise<boolean> {
    if (!salvaged && !replacement && !attempt && additions.length === 0) return true;
    const succeeded = !protectedFromWrites && (await succeeds(writeWaiting()));
    reports.onWrite(succeeded);
    return succeeded;
  }

  async function read(
    nextTurn: () => Promise<void>,
    onText?: (text: string) => void,
  ): Promise<T[]> {
    let text: string | null;
    try {
      await finishInterruptedWrite();
      text = await files.read(path);
    } catch {
      protectedFromWrites = true;
      reports.onTrouble('unreadable');
      return [];
    }
    if (text === null) return [];
    onText?.(text);
    const { values, condition } = await readLines(text, schema, nextTurn);
    protectedFromWrites = condition === 'newer';
    // A line that a failed append tore is no damage: the retry completes it.
    if (condition === 'whole' || attempt) return values;
    if (condition === 'damaged') salvaged = values;
    await tryWriting();
    reports.onTrouble(condition);
    return values;
  }

  async function exists(...paths: string[]): Promise<boolean> {
    try {
      for (const each of paths) if (await files.exists(each)) return true;
    } catch {
      reports.onTrouble('unreadable');
    }
    return false;
  }

  async function erase(): Promise<void> {
    for (let n = await countBackups(); n > 0; n--) await files.remove(backupPath(n));
    await files.remove(draftPath);
    await files.remove(path);
    [salvaged, attempt, hasHeader] = [null, null, false];
  }

  const flush = (): Promise<void> => inTurn(async () => void (await tryWriting()));

  return {
    erase: () => inTurn(() => succeeds(erase())),
    exists: () => inTurn(() => exists(path, draftPath)),
    wasDamaged: () => inTurn(async () => salvaged !== null || exists(backupPath(1))),
    read: () => inTurn(() => read(async () => {})),
    readInSteps: (onText) => inTurn(() => read(clock.nextTurn, onText)),
    replace(values) {
      replacement = values;
      additions = [];
      void flush();
    },
    append(value) {
      // A flush is on its way already if lines are waiting, or else the last one failed.
      if (additions.push(value) === 1 || queuedCount === 0) void flush();
    },
    compact: (current) =>
      inTurn(async () => !protectedFromWrites && (await tryWriting()) && shorten(current())),
    flush,
  };
}

function succeeds(work: Promise<void>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}
