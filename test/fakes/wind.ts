import { HOUR_MS, isoTime } from '../../src/lib/measures';

/** A server's answer. `wind(column, row, step)` gives `[u, v]`: by default a northerly of 5 m/s. */
export function windGrid({
  runMs,
  bbox = [-3, 50, 0, 52],
  columns = 4,
  rows = 3,
  hours = [0, 6, 12, 18, 24, 30],
  wind = () => [0, -5],
  ...rest
}) {
  const component = (which) =>
    hours.map((_, step) =>
      Array.from(
        { length: columns * rows },
        (_, point) => wind(point % columns, Math.floor(point / columns), step)[which],
      ),
    );
  return {
    source: 'forecast',
    runAt: isoTime(runMs),
    bbox,
    columns,
    rows,
    times: hours.map((hour) => isoTime(runMs + hour * HOUR_MS)),
    u: component(0),
    v: component(1),
    ...rest,
  };
}
