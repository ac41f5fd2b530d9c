import type { FieldError } from 'react-hook-form';

import type { Measure } from '../../i18n/units';
import type { Wording } from '../../i18n/wording';
import { roundTo } from '../../lib/measures';
import { wordError } from './useSchemaForm';

const STEPS_PER_UNIT = 100;

/** Rounded inwards, so that typing the limit as it is shown is accepted. */
function limitText(
  stored: number,
  round: Math['ceil'],
  { format }: Wording,
  measure?: Measure,
): string {
  if (!measure) return format.number(stored);
  const steps = roundTo(format.toShown(stored, measure) * STEPS_PER_UNIT, 6);
  return format.exact(format.toStored(round(steps) / STEPS_PER_UNIT, measure), measure).text;
}

export function quantityError(
  error: FieldError,
  text: string,
  wording: Wording,
  measure?: Measure,
): string {
  const { t, parse } = wording;
  const parsed = parse.number(text, measure);
  if (!parsed.ok) return t(`validation.${parsed.problem}`);

  const limit = Number(error.message);
  if (error.type === 'too_small') {
    return t('validation.atLeast', { least: limitText(limit, Math.ceil, wording, measure) });
  }
  if (error.type === 'too_big') {
    return t('validation.atMost', { most: limitText(limit, Math.floor, wording, measure) });
  }
  return wordError(error, t);
}
