import { roundTo } from '../lib/measures';
import type { Locale } from './locale';

export const NO_BREAK = '\u00a0';
export const MINUS = '−';
/** Stands in for any figure that is not known. */
export const UNKNOWN = '—';

export type Numerals = {
  /** Exactly so many decimals. Thousands are not grouped, as on any instrument. */
  fixed(value: number, decimals: number): string;
  /** As one would type it: no trailing zeros and no groups. */
  plain(value: number): string;
  /** For counts in running text. */
  grouped(value: number): string;
};

export function isKnown(value: number | null): value is number {
  return Number.isFinite(value);
}

/** Three decimals only below 1, where they cannot be taken for a group of thousands. */
export function roundAsTyped(value: number): number {
  return roundTo(value, Math.abs(value) < 1 ? 3 : 2);
}

export function padded(value: number, digits: number): string {
  return String(value).padStart(digits, '0');
}

/** Asks Intl for the region's signs once: on phones each Intl call crosses into the system. */
export function createNumerals({ language, tag }: Locale): Numerals {
  const [regionalGroup, decimal] = new Intl.NumberFormat(tag).format(12345.6).replace(/\d/g, '');
  // French gets a narrow space, which the fonts lack. Spanish spelling has given up the point.
  const spaced = /\s/.test(regionalGroup) || (language === 'es' && regionalGroup === '.');
  const group = spaced ? NO_BREAK : regionalGroup;

  const localise = (digits: string): string => digits.replace('.', decimal).replace('-', MINUS);
  const plain = (value: number): string => localise(String(roundAsTyped(value)));

  return {
    // Rounding first keeps "−0.0" from appearing.
    fixed: (value, decimals) => localise(roundTo(value, decimals).toFixed(decimals)),
    plain,
    grouped: (value) =>
      plain(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, group)),
  };
}
