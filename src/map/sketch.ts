import type { LatLon } from '../../contract/records';
import type { Wording } from '../i18n/wording';
import type { Plan } from '../lib/plan/plan';
import { SKETCH_MM, type PrintedSketch, type SketchPoint } from '../lib/printout';
import type { Line } from '../lib/track/line';
import type { Coast } from '../services/charts/coast';
import { lineFeature } from './features';
import { fitViewpoint } from './fit';
import { fromLngLat, offsetOf, type Pixels } from './mercator';
import { scaleFor } from './scale';
import { coastInFrame } from './sketchCoast';
import { coastArea } from './viewArea';

const PX_PER_MM = 4;
const SIZE = { width: SKETCH_MM.width * PX_PER_MM, height: SKETCH_MM.height * PX_PER_MM };
/** Room for labels, the north arrow and the scale. */
const PADDING = { top: 36, right: 56, bottom: 56, left: 40 };
/** A longer route has names only at its ends and gates, and about this many numbers. */
const MAX_NAMED = 12;

function inMm({ x, y }: Pixels): SketchPoint {
  return { x: (x + SIZE.width / 2) / PX_PER_MM, y: (y + SIZE.height / 2) / PX_PER_MM };
}

type Mark = Omit<PrintedSketch['marks'][number], keyof SketchPoint> & { at: LatLon };

async function sketchOf(
  line: Line,
  marks: Mark[],
  { format }: Wording,
  coast: Coast,
): Promise<PrintedSketch> {
  const viewpoint = fitViewpoint(line.flat(), SIZE, PADDING);
  const scale = scaleFor(viewpoint, format);
  const onPaper = (position: LatLon): SketchPoint => inMm(offsetOf(viewpoint, position));
  const frame = { viewpoint, size: SIZE };
  const { land, shores } = coastInFrame(await coast.piecesIn(coastArea(frame)), frame);
  return {
    land: land.map((ring) => ring.map(inMm)),
    shores: shores.map((shore) => shore.map(inMm)),
    lines: line.map((path) => path.map(onPaper)),
    marks: marks.map(({ at, ...mark }) => ({ ...mark, ...onPaper(at) })),
    scale: { text: scale.text, lengthMm: scale.widthPx / PX_PER_MM },
  };
}

const namedMark = (at: LatLon, name: string): Mark => ({
  at,
  labels: [name],
  major: true,
  ringed: false,
});

/** Left out for a trip that has no points. */
export async function sketchTrip(
  line: Line,
  ended: boolean,
  wording: Wording,
  coast: Coast,
): Promise<PrintedSketch | undefined> {
  const { t } = wording;
  const points = line.flat();
  if (points.length === 0) return undefined;
  const ends = [
    namedMark(points[0], t('paper.logbook.start')),
    namedMark(points[points.length - 1], t(ended ? 'paper.logbook.end' : 'paper.plan.boat')),
  ];
  return sketchOf(line, ends, wording, coast);
}

/** The route as the chart would draw it, with the waypoints numbered as in the plan's table. */
export function sketchPlan(
  { boat, waypoints, rows }: Plan,
  wording: Wording,
  coast: Coast,
): Promise<PrintedSketch> {
  const { t, format } = wording;
  const stops = [...(boat ? [boat] : []), ...waypoints];
  const path = stops.flatMap((to, index) =>
    lineFeature(stops[index - 1] ?? to, to)
      .geometry.coordinates.slice(1)
      .map(fromLngLat),
  );
  const numberEvery = Math.ceil(rows.length / MAX_NAMED);
  const marks = rows.map(({ waypoint, gate }, index): Mark => {
    const major = gate !== null || index === 0 || index === rows.length - 1;
    const number = format.number(index + 1);
    const named = major || rows.length <= MAX_NAMED ? [`${number} ${waypoint.name}`] : [];
    const labels = major || (index + 1) % numberEvery === 0 ? [...named, number] : [];
    return { at: waypoint, labels, major, ringed: gate !== null };
  });
  if (boat) marks.push(namedMark(boat, t('paper.plan.boat')));
  return sketchOf([path], marks, wording, coast);
}
