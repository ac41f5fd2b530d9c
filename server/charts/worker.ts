// The entry point of the thread that surveys new chart files.
import { parentPort, workerData } from 'node:worker_threads';

import { describeFault } from './faults';
import { survey, type Survey, type SurveyJob } from './survey';

export type SurveyReply = Survey | { fault: string };

function reply(job: SurveyJob): SurveyReply {
  try {
    return survey(job);
  } catch (error) {
    return { fault: describeFault(error) };
  }
}

for (const job of workerData as SurveyJob[]) parentPort?.postMessage(reply(job));
