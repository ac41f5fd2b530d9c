import { openAsBlob } from 'node:fs';
import { access } from 'node:fs/promises';

import { isoTime } from '../../src/lib/measures';
import { problemTexts, refusalText } from '../../src/presenters/gpxText';
import { startHeadless } from '../headless/start';

/** Prints what importing a file would add. What it could not add goes to standard error. */
export async function inspectGpx(file: string, print: (row: object) => void): Promise<void> {
  const { gpxImport, wording } = (await startHeadless(0)).services;
  await access(file);
  await gpxImport.importFile(new File([await openAsBlob(file)], file));
  const { job } = gpxImport.state.getState();
  if (job?.stage === 'refused') throw new Error(refusalText(job.refusal, wording.state.getState()));
  if (job?.stage !== 'summary') return;

  const { routes, tracks, marks } = job.plan;
  for (const text of problemTexts(job.plan, wording.state.getState())) console.error(text);
  print({
    routes: routes.map(({ name, plannedSpeedKn, waypoints }) => ({
      name,
      plannedSpeedKn,
      waypoints,
    })),
    tracks: tracks.map(({ name, points }) => ({
      name,
      points: points.map(([t, lat, lon, , , segment]) => ({
        t: t === null ? null : isoTime(t),
        lat,
        lon,
        segment,
      })),
    })),
    marks: marks.map(({ known, ...mark }) => mark),
  });
}
