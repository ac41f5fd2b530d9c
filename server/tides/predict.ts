import type { Station } from '@neaps/tide-database';

import { DAY_MS, isoTime, MINUTE_MS, roundTo, SECOND_MS } from '../../contract/measures';
import type { TideCache, TideSample } from '../../contract/tides';
import { type Level, tableTurns } from './turns';

const SAMPLE_MS = 10 * MINUTE_MS;
/** Beyond both ends, so that no tide depends on where the request happens to start. */
const MARGIN_MS = 1.5 * DAY_MS;

type Prediction = Pick<TideCache, 'validUntil' | 'events' | 'curve'>;

function toSample({ time, level }: Level): TideSample {
  const wholeSecond = new Date(Math.round(time.getTime() / SECOND_MS) * SECOND_MS);
  return { t: wholeSecond.toISOString().replace('.000', ''), heightM: roundTo(level, 3) };
}

/** Heights above the station's chart datum. The span is widened to whole samples. */
export async function predictTide(
  station: Station,
  fromMs: number,
  days: number,
): Promise<Prediction> {
  const { useStation: createPredictor } = await import('@neaps/tide-predictor');
  const startMs = Math.floor(fromMs / SAMPLE_MS) * SAMPLE_MS;
  const endMs = Math.ceil((fromMs + days * DAY_MS) / SAMPLE_MS) * SAMPLE_MS;
  const isInSpan = ({ time }: Level): boolean => +time >= startMs && +time <= endMs;

  const predictor = createPredictor({ disclaimers: '', ...station });
  const widened = {
    start: new Date(startMs - MARGIN_MS),
    end: new Date(endMs + MARGIN_MS),
    timeFidelity: SAMPLE_MS / SECOND_MS,
  };
  const { timeline } = predictor.getTimelinePrediction(widened);
  const { extremes } = predictor.getExtremesPrediction(widened);
  return {
    validUntil: isoTime(endMs),
    events: tableTurns(station, extremes, timeline)
      .filter(isInSpan)
      .map((turn) => ({ ...toSample(turn), kind: turn.high ? 'HW' : 'LW' })),
    curve: timeline.filter(isInSpan).map(toSample),
  };
}
