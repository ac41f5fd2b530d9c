import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

/** `version` differs between files, and changes whenever one is written or replaced. */
export type StoredFile = { path: string; version: string; modifiedMs: number };

/** What copying and downloading tools call a file that is not finished. */
const UNFINISHED = /(^|[/\\])\.|\.(part|partial|tmp|crdownload)$/i;

/** Files and folders come and go while the operator's job runs. */
function unlessGone(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

async function describe(filePath: string): Promise<StoredFile | null> {
  const stats = await stat(filePath).catch(unlessGone);
  if (!stats?.isFile()) return null;
  const version = [filePath, stats.ino, stats.size, stats.ctimeMs].join();
  return { path: filePath, version, modifiedMs: stats.mtimeMs };
}

export async function isUnchanged(file: StoredFile): Promise<boolean> {
  return (await describe(file.path))?.version === file.version;
}

/** The files in and below a folder, oldest first. Any name will do: NOAA's have no extension. */
export async function listFiles(folder: string): Promise<StoredFile[]> {
  const names = (await readdir(folder, { recursive: true }).catch(unlessGone)) ?? [];
  const finished = names.filter((name) => !UNFINISHED.test(name));
  const files = await Promise.all(finished.map((name) => describe(path.join(folder, name))));
  return files.filter((file) => file !== null).sort((a, b) => a.modifiedMs - b.modifiedMs);
}
