import { roundTo } from '../../lib/measures';
import { roundAsTyped } from '../numerals';
import { MAX_TYPED_LENGTH, refuse, tidy, type Parsed } from './typed';

export type ParsedNumber = Parsed<
  number,
  'required' | 'notANumber' | 'ambiguousNumber' | 'wrongUnit'
>;

type Unit = { perStored: number; typed: RegExp };

const SIGN_FIGURE_UNIT = /^([+-]?) ?([\d.,][\d.,'’ ]*)([a-z]\D*)?$/i;
const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** "1.200" is 1200 to one skipper and 1.2 to another, and the keypad may offer only one sign. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function readFigure(figure: string): number | null {
  if (UNGROUPED.test(figure)) return Number(figure.replace(',', '.'));
  const [, whole, , decimals = ''] = GROUPED.exec(figure) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, '')}.${decimals}`) : null;
}

/** The roundest stored value that shows as this figure: a 100 L tank survives a form in gallons. */
function toStored(shown: number, { perStored }: Unit): number {
  const exact = shown / perStored;
  const candidates = [0, 1, 2].map((decimals) => roundTo(exact, decimals));
  return candidates.find((stored) => roundAsTyped(stored * perStored) === shown) ?? exact;
}

/** Reads alike in every language. With a unit, the result is converted to the stored one. */
export function parseNumber(typed: string, unit?: Unit): ParsedNumber {
  const text = tidy(typed);
  if (text === '') return refuse('required');
  const match = text.length <= MAX_TYPED_LENGTH && SIGN_FIGURE_UNIT.exec(text);
  if (!match) return refuse('notANumber');

  const [, sign, figure, typedUnit] = match;
  const size = readFigure(figure.trim());
  if (size === null) return refuse('notANumber');
  if (typedUnit && !unit?.typed.test(typedUnit.replace(/[ .]/g, ''))) {
    return refuse(unit ? 'wrongUnit' : 'notANumber');
  }
  if (AMBIGUOUS.test(figure.trim())) return refuse('ambiguousNumber');

  const shown = sign === '-' && size > 0 ? -size : size;
  return { ok: true, value: unit ? toStored(shown, unit) : shown };
}
