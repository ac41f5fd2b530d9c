import type { LatLon } from '../../../../contract/records';
import type { TideCache } from '../../../../contract/tides';
import { HOUR_MS, MINUTE_MS } from '../../../lib/measures';
import { sunAt, type LightPhase } from '../../../lib/sun';
import { levelsIn, rangeOf, type Span } from '../../../lib/tide/prediction';
import { wallMs } from '../../../lib/zone';
import { svgLines } from '../../../ui';

/** A small tide is drawn small. */
const LEAST_RANGE_M = 1;
const LIGHT_STEP_MS = 5 * MINUTE_MS;
/** Every time zone is a whole number of these from UTC. */
const ZONE_STEP_MS = 15 * MINUTE_MS;

type Box = { left: number; right: number; top: number; bottom: number };

export type Plot = {
  span: Span;
  lowM: number;
  highM: number;
  x(atMs: number): number;
  y(heightM: number): number;
  line: string;
  /** The water under the line, down to a floor. */
  area(floor: number): string;
};

/** Fits a span of the curve into a box. The heights keep one scale through all stored days. */
export function plotTide(tide: TideCache, span: Span, { left, right, top, bottom }: Box): Plot {
  const range = rangeOf(tide.curve);
  const spareM = Math.max(0, LEAST_RANGE_M - (range.highM - range.lowM)) / 2;
  const [lowM, highM] = [range.lowM - spareM, range.highM + spareM];
  const x = (atMs: number): number =>
    left + ((atMs - span.fromMs) / (span.toMs - span.fromMs)) * (right - left);
  const y = (heightM: number): number =>
    top + ((highM - heightM) / (highM - lowM)) * (bottom - top);
  const levels = levelsIn(tide, span);
  const line = svgLines([levels.map(({ atMs, heightM }) => ({ x: x(atMs), y: y(heightM) }))]);
  const area = (floor: number): string => line && `${line}V${floor}H${x(levels[0].atMs)}Z`;
  return { span, lowM, highM, x, y, line, area };
}

function stepsIn({ fromMs, toMs }: Span, stepMs: number): number[] {
  const first = Math.ceil(fromMs / stepMs);
  return Array.from({ length: Math.ceil(toMs / stepMs) - first }, (_, at) => (first + at) * stepMs);
}

/** The moments at which the local clock shows a multiple of so many hours. */
export function clockMarks(span: Span, hours: number): number[] {
  return stepsIn(span, ZONE_STEP_MS).filter((atMs) => wallMs(atMs) % (hours * HOUR_MS) === 0);
}

type LightSpan = Span & { phase: LightPhase };

export function lightSpans(place: LatLon, span: Span): LightSpan[] {
  const spans: LightSpan[] = [];
  for (const fromMs of stepsIn(span, LIGHT_STEP_MS)) {
    const { phase } = sunAt(place, fromMs + LIGHT_STEP_MS / 2);
    const last = spans.at(-1);
    if (last?.phase === phase) last.toMs += LIGHT_STEP_MS;
    else spans.push({ phase, fromMs, toMs: fromMs + LIGHT_STEP_MS });
  }
  return spans;
}
