import { Worker } from 'node:worker_threads';

/** The server has no build step, so a thread needs its own TypeScript loader. */
export function startWorker(entryFile: string, workerData?: unknown): Worker {
  return new Worker(entryFile, { workerData, execArgv: ['--require', require.resolve('tsx/cjs')] });
}
