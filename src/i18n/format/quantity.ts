import type { Catalogue, Translate } from '../keys';
import { NO_BREAK, UNKNOWN } from '../numerals';

/** A figure and its unit: apart for instruments, joined for sentences, in full for screen readers. */
export type Quantity = { value: string; unit: string; text: string; spoken: string };

export type UnitName = Exclude<keyof Catalogue['units'], 'ago' | 'unknown'>;

/** `value` is `count` as it is written. */
export function quantity(
  t: Translate,
  name: UnitName,
  count: number,
  value: string,
  gap = NO_BREAK,
): Quantity {
  const unit = t(`units.${name}.symbol`);
  return {
    value,
    unit,
    text: `${value}${gap}${unit}`,
    // The plural costs more than all the rest, and most figures are not spoken.
    get spoken() {
      return t(`units.${name}.spoken`, { count });
    },
  };
}

export function unknownQuantity(t: Translate): Quantity {
  return { value: UNKNOWN, unit: '', text: UNKNOWN, spoken: t('units.unknown') };
}
