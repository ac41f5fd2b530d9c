import { tidy } from './typed';

const TURN_SIGN_SIZE = /^([a-z]{2})? ?([+-])? ?(.*?)(?: ?(?:h|hrs?|std)\.?)?$/i;
const WITH_MINUTES = /^(\d{1,3})(?: ?[:h] ?)?([0-5]\d)$/i;
const DECIMAL = /^(\d{1,2}|\d{0,2}[.,]\d{1,3}|\d{1,2}[.,])$/;
const WITH_FRACTION = /^(\d{0,2}) ?([¼½¾])$/;
const FRACTIONS: Record<string, number> = { '¼': 0.25, '½': 0.5, '¾': 0.75 };
/** "4.30" is 4 h 30 min in one book and 4 h 18 min to a calculator. */
const AMBIGUOUS = /[.,](05|[1-4]0|[1345]5)$/;

function readSize(size: string): number | null {
  if (DECIMAL.test(size)) return AMBIGUOUS.test(size) ? null : Number(size.replace(',', '.'));
  const [, hours, minutes] = WITH_MINUTES.exec(size) ?? [];
  if (minutes) return Number(hours) + Number(minutes) / 60;
  const [, whole, fraction] = WITH_FRACTION.exec(size) ?? [];
  return fraction ? Number(whole) + FRACTIONS[fraction] : null;
}

/**
 * Hours after a high or low water, from "HW +4:30", "-0130", "4,5" or "4½". A turn that is typed
 * must be one of `turnNames`. Null if the text is none of these.
 */
export function parseGateHours(typed: string, turnNames: readonly string[]): number | null {
  const [, turn, sign, size] = TURN_SIGN_SIZE.exec(tidy(typed)) ?? [];
  if (turn && !turnNames.includes(turn.toUpperCase())) return null;
  const hours = turn && !sign && size === '' ? 0 : readSize(size);
  return hours && sign === '-' ? -hours : hours;
}

/** A length of time, from "14", "1,5", "13:25" or "2h30". Unlike a gate's, "120" is so many hours. */
export function parseHours(typed: string): number | null {
  const [, turn, sign, size] = TURN_SIGN_SIZE.exec(tidy(typed)) ?? [];
  if (turn || sign) return null;
  return /^\d+$/.test(size) ? Number(size) : readSize(size);
}
