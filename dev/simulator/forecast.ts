import type { Grid } from '../../server/grib/grid';
import { bboxOf, latticeFor } from '../../server/wind/area';
import type { Forecasts } from '../../server/wind/forecasts';
import { HOUR_MS, isoTime, RADIANS_PER_DEGREE } from '../../src/lib/measures';

const STEP_MS = 3 * HOUR_MS;
const RUN_EVERY_MS = 6 * HOUR_MS;
const REACH_MS = 240 * HOUR_MS;
const WORLD: Grid = {
  west: -180,
  south: -90,
  lonStepDeg: 0.1,
  latStepDeg: 0.1,
  columns: 3600,
  rows: 1801,
  closed: true,
  scan: 0,
};

/** A south-westerly of force 2 to 6, which freshens and veers as lows pass eastwards. In m/s. */
function windAt(lat: number, lon: number, timeMs: number): [u: number, v: number] {
  const hours = timeMs / HOUR_MS;
  const phase = 2 * Math.PI * (hours / 62 - lon / 12 + lat / 20);
  const speed = 7.5 + 3.5 * Math.sin(phase) + Math.sin(2 * Math.PI * (hours / 24 + lon + lat));
  const fromRad = (240 - 45 * Math.cos(phase)) * RADIANS_PER_DEGREE;
  return [-speed * Math.sin(fromRad), -speed * Math.cos(fromRad)];
}

/** Made-up wind for any place and time. */
export const simulatedForecasts: Forecasts = {
  async wind({ bbox, fromMs, toMs }) {
    const startMs = Number.isFinite(fromMs) ? fromMs : Math.min(Date.now(), toMs);
    const first = Math.floor(startMs / STEP_MS);
    const last = Math.ceil(Math.min(toMs, startMs + REACH_MS) / STEP_MS);
    const times = Array.from({ length: last - first + 1 }, (_, i) => (first + i) * STEP_MS);
    const lattice = latticeFor([WORLD], bbox, times.length);
    const { west, south, lonStepDeg, latStepDeg, columns, rows } = lattice;
    const [u, v] = [0, 1].map((component) =>
      times.map((timeMs) =>
        Array.from({ length: columns * rows }, (_, i) => {
          const lat = south + Math.floor(i / columns) * latStepDeg;
          const lon = west + (i % columns) * lonStepDeg;
          return Math.round(windAt(lat, lon, timeMs)[component] * 10) / 10;
        }),
      ),
    );
    return {
      source: 'forecast',
      simulated: true,
      runAt: isoTime(Math.floor(Date.now() / RUN_EVERY_MS) * RUN_EVERY_MS),
      bbox: bboxOf(lattice),
      columns,
      rows,
      times: times.map((timeMs) => isoTime(timeMs)),
      u,
      v,
    };
  },
};
