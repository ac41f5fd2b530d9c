import type { Format } from '../i18n/format';
import type { Measure } from '../i18n/units';
import { METRES_PER_NM } from '../lib/measures';
import { groundScaleNm, type Viewpoint } from './mercator';

export const MAX_SCALE_PX = 110;
/** Under a tenth of a mile or kilometre, the scale is in metres or feet. */
const LEAST_DISTANCE = 0.1;

/** The greatest of …, 0.5, 1, 2, 5, 10, … that fits. */
function roundDown(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((step) => step * power <= limit) ?? 1);
}

/** A round distance in the skipper's units, and its width at the middle of the chart. */
export function scaleFor(viewpoint: Viewpoint, format: Format): { text: string; widthPx: number } {
  const roomNm = groundScaleNm(viewpoint) * MAX_SCALE_PX;
  const [room, measure]: [number, Measure] =
    format.toShown(roomNm, 'distance') >= LEAST_DISTANCE
      ? [roomNm, 'distance']
      : [roomNm * METRES_PER_NM, 'length'];
  const span = format.toStored(roundDown(format.toShown(room, measure)), measure);
  return {
    text: format.exact(span, measure).text,
    widthPx: Math.round((MAX_SCALE_PX * span) / room),
  };
}
