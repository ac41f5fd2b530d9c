import { on } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startWorker } from '../threads';
import type { SurveyJob } from './survey';
import type { SurveyReply } from './worker';

/**
 * Surveys files in turn on a thread of their own. `take` must open an indexed copy at once: it is
 * then deleted, and its room is freed when it is closed or the server ends.
 */
export async function surveyFiles<File extends { path: string }>(
  files: readonly File[],
  take: (file: File, reply: SurveyReply) => void,
): Promise<void> {
  const scratch = await mkdtemp(path.join(tmpdir(), 'alidade-charts-'));
  try {
    const jobs = files.map((file, index): SurveyJob => ({
      file: file.path,
      copyFile: path.join(scratch, `${index}`),
    }));
    const replies = on(startWorker(path.join(__dirname, 'worker.ts'), jobs), 'message');
    for (const file of files) take(file, (await replies.next()).value[0]);
  } finally {
    await rm(scratch, { recursive: true });
  }
}
