import type { Catalogue, Translate } from '../keys';
import { NO_BREAK, UNKNOWN } from '../numerals';

/** A figure and its unit: apart for instruments, joined for sentences, in full for screen readers. */
export type Quantity = { value: string; unit: string; text: string; spoken: string };

export type UnitName = Exclude<keyof Catalogue['units'], 'ago' | 'unknown'>;

/** `value` is `count` as it is written. */
export function quantity(t: Translate, name: UnitName, count: number, value: string): Quantity {
  const unit = t(`units.${name}.symbol`);
  const spoken = t(`units.${name}.spoken`, { count });
  return { value, unit, text: `${value}${NO_BREAK}${unit}`, spoken };
}

export function unknownQuantity(t: Translate): Quantity {
  return { value: UNKNOWN, unit: '', text: UNKNOWN, spoken: t('units.unknown') };
}
