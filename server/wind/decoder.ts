import { once } from 'node:events';
import path from 'node:path';
import type { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import { GribError, tooLarge } from '../grib/error';
import { startWorker } from '../threads';
import type { Jobs, Reply } from './worker';

/** What one job may take. */
export type Allowance = { seconds: number; memoryMb: number };

export type Decoder = <Name extends keyof Jobs>(
  name: Name,
  input: Parameters<Jobs[Name]>[0],
  signal?: AbortSignal,
) => Promise<Awaited<ReturnType<Jobs[Name]>>>;

export const ALLOWANCE: Allowance = { seconds: 30, memoryMb: 1024 };
const CHECK_EVERY_MS = 50;
/** An idle thread is ended, which gives back all the memory that it took. */
const IDLE_MS = 10_000;

/** A thread's own limits leave out buffers and WebAssembly, so the growth of the process is watched. */
async function replyOf(
  worker: Worker,
  { seconds, memoryMb }: Allowance,
  signal?: AbortSignal,
): Promise<Reply> {
  const deadlineMs = performance.now() + seconds * 1000;
  const ceilingBytes = process.memoryUsage.rss() + memoryMb * 2 ** 20;
  let checker: NodeJS.Timeout | undefined;
  const overrun = new Promise<never>((_, reject) => {
    checker = setInterval(() => {
      if (performance.now() > deadlineMs) reject(tooLarge(`${seconds} seconds of decoding`));
      if (process.memoryUsage.rss() > ceilingBytes) reject(tooLarge(`${memoryMb} MB of memory`));
    }, CHECK_EVERY_MS);
  });
  try {
    const [reply] = await Promise.race([once(worker, 'message', { signal }), overrun]);
    return reply;
  } finally {
    clearInterval(checker);
  }
}

/** Runs jobs in turn on a thread of its own, which is started when needed. */
export function createDecoder(allowance: Allowance): Decoder {
  const inTurn = pLimit(1);
  let worker: Worker | null = null;
  let idle: NodeJS.Timeout | undefined;

  function endWorker(): void {
    void worker?.terminate();
    worker = null;
  }

  async function run(name: keyof Jobs, input: unknown, signal?: AbortSignal): Promise<unknown> {
    signal?.throwIfAborted();
    clearTimeout(idle);
    // Without a listener, a fault in an idle thread would end the server.
    const running: Worker = (worker ??= startWorker(path.join(__dirname, 'worker.ts')).on(
      'error',
      () => worker === running && endWorker(),
    ));
    running.postMessage({ name, input });
    const reply = await replyOf(running, allowance, signal).catch((error: unknown) => {
      endWorker();
      throw error;
    });
    running.unref();
    idle = setTimeout(endWorker, IDLE_MS).unref();
    if ('code' in reply) throw new GribError(reply.code, reply.message);
    return reply.result;
  }

  return ((name, input, signal) => inTurn(run, name, input, signal)) as Decoder;
}
