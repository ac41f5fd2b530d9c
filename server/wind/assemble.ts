import { isoTime } from '../../contract/measures';
import type { WindGrid } from '../../contract/wind';
import type { Field } from '../grib/field';
import { bboxOf, latticeFor } from './area';
import type { WindRequest } from './forecasts';
import type { Frame, Vectors } from './frames';
import { fillFrom } from './resample';
import { chooseSteps } from './timeline';

/** Unpacks only the frames that the request needs, one at a time. Null if they hold nothing for it. */
export async function assembleWind<F extends Field>(
  source: WindGrid['source'],
  available: Frame<F>[],
  request: WindRequest,
  vectorsOf: (frame: Frame<F>) => Promise<Vectors>,
): Promise<WindGrid | null> {
  const steps = chooseSteps(available, request);
  if (steps.length === 0) return null;
  const used = steps.flatMap(({ frames }) => frames.map(([field]) => field));
  const grids = used.map(({ grid }) => grid);
  const lattice = latticeFor(grids, request.bbox, steps.length);
  const { columns, rows } = lattice;

  const empty = (): WindGrid['u'] => steps.map(() => new Array(columns * rows).fill(null));
  const [u, v] = [empty(), empty()];
  for (const [index, { frames }] of steps.entries()) {
    for (const frame of frames) {
      const vectors = await vectorsOf(frame);
      fillFrom(vectors.u, frame[0].grid, lattice, u[index]);
      fillFrom(vectors.v, frame[0].grid, lattice, v[index]);
    }
  }
  if (u.every((step) => step.every((value) => value === null))) return null;

  return {
    source,
    // Where runs are joined, the wind must not look fresher than its oldest part.
    runAt: isoTime(Math.min(...used.map(({ runMs }) => runMs))),
    bbox: bboxOf(lattice),
    columns,
    rows,
    times: steps.map(({ validMs }) => isoTime(validMs)),
    u,
    v,
  };
}
