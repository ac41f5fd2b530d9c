import { latLonSchema, type LatLon } from '../../../contract/records';
import { positionInLink } from './positionLink';
import {
  hasOpenSeconds,
  positionTokens,
  type Figure,
  type Letter,
  type Token,
} from './positionTokens';
import { MAX_TYPED_LENGTH, refuse, tidy, type Parsed } from './typed';

const PASTED_PROBLEMS = ['shortLink', 'linkWithoutPosition', 'otherDatum'] as const;

type Problem =
  | 'required'
  | 'notAPosition'
  | 'halfAPosition'
  | 'hemispheres'
  | 'signAndLetter'
  | 'minutesRange'
  | 'secondsOrDecimals'
  | 'latitudeRange'
  | 'longitudeRange'
  | (typeof PASTED_PROBLEMS)[number];

/** With an "O" the field must ask: both readings are given, and the language decides nothing. */
export type ParsedPosition =
  | Parsed<LatLon, Problem>
  | { ok: false; problem: 'eastOrWest'; ask: { east: LatLon; west: LatLon } };

/** Why a pasted position cannot be used. Unlike a half-typed one, more typing will not mend it. */
export function pastedProblem(
  parsed: ParsedPosition,
): (typeof PASTED_PROBLEMS)[number] | undefined {
  return PASTED_PROBLEMS.find((problem) => !parsed.ok && parsed.problem === problem);
}

/** 50,1,5 is 50.1 and 5, or 50 and 1.5. */
const AMBIGUOUS_COMMAS = /^\W*\d+,\d+,\d+\W*$/;
const OWN_DATUM = /[([]?(?:datum:? )?WGS[ -]?(?:19)?84[)\]]?[.:]?/i;
/** Those of older charts and pilot books, which put a position up to 200 m off. */
const OTHER_DATUM = /\b(?:ED|OSGB|NAD)[ -]?(?:19)?(?:50|36|27)\b/i;

const isLetter = (token: Token): token is Letter => typeof token === 'string';
const isFigure = (token: Token): token is Figure => !isLetter(token);
const namesLatitude = (letter: Letter): boolean => letter === 'N' || letter === 'S';
const negated = (deg: number): number => (deg === 0 ? 0 : -deg);

/** How many of the figures make the first coordinate. Not a whole number if nothing tells. */
function firstHalfLength(tokens: Token[], figures: Figure[]): number {
  const inner = tokens.slice(tokens.findIndex(isFigure), -1);
  const atLetter = inner.findIndex(isLetter);
  if (atLetter > 0) return atLetter;
  const atDegrees = figures.findIndex(
    ({ place, sign }, index) => index > 0 && (place === 0 || sign),
  );
  return atDegrees > 0 ? atDegrees : figures.length / 2;
}

function readCoordinate(figures: Figure[], letter?: Letter): Parsed<number, Problem> {
  const inOrder = figures.every(
    ({ place, sign, hasDecimals }, index) =>
      (place ?? index) === index &&
      (index === 0 || !sign) &&
      (index === figures.length - 1 || !hasDecimals),
  );
  if (!inOrder || figures.length === 0 || figures.length > 3) return refuse('notAPosition');
  const [{ sign }, ...fractions] = figures;
  if (sign && letter) return refuse('signAndLetter');
  if (fractions.some(({ size }) => size >= 60)) return refuse('minutesRange');

  const deg = figures.reduce((sum, { size }, index) => sum + size / 60 ** index, 0);
  return { ok: true, value: sign === '-' || letter === 'S' || letter === 'W' ? negated(deg) : deg };
}

function findMissing(figures: Figure[], letters: Letter[]): Problem | null {
  if (figures.length === 0) return 'notAPosition';
  if (letters.length >= 2) {
    return letters.length === 2 && letters.filter(namesLatitude).length === 1
      ? null
      : 'hemispheres';
  }
  const barePair = figures.length === 2 && figures.every(({ place }) => place === null);
  if (barePair && letters.length === 0) return null;
  if (readCoordinate(figures).ok) return 'halfAPosition';
  // Only decimal degrees are north and east by custom: elsewhere the letters were forgotten.
  const signsTell = figures.length === 2 || figures.some(({ sign }) => sign);
  return letters.length === 0 && signsTell ? null : 'hemispheres';
}

function readPosition(text: string): ParsedPosition {
  const tokens = text.length <= MAX_TYPED_LENGTH && positionTokens(text);
  if (!tokens || AMBIGUOUS_COMMAS.test(text)) return refuse('notAPosition');

  const figures = tokens.filter(isFigure);
  const letters = tokens.filter(isLetter);
  const missing = findMissing(figures, letters);
  if (missing) return refuse(missing);
  if (hasOpenSeconds(text)) return refuse('secondsOrDecimals');

  const split = firstHalfLength(tokens, figures);
  if (!Number.isInteger(split)) return refuse('notAPosition');
  const first = readCoordinate(figures.slice(0, split), letters[0]);
  if (!first.ok) return first;
  const second = readCoordinate(figures.slice(split), letters[1]);
  if (!second.ok) return second;

  const longitudeFirst = letters.length > 0 && !namesLatitude(letters[0]);
  const [lat, lon] = longitudeFirst ? [second.value, first.value] : [first.value, second.value];
  if (!latLonSchema.shape.lat.safeParse(lat).success) return refuse('latitudeRange');
  if (!latLonSchema.shape.lon.safeParse(lon).success) return refuse('longitudeRange');

  if (!letters.includes('O')) return { ok: true, value: { lat, lon } };
  return { ...refuse('eastOrWest'), ask: { east: { lat, lon }, west: { lat, lon: negated(lon) } } };
}

/** Reads degrees, with or without minutes and seconds, in any language, or a link to a map. */
export function parsePosition(typed: string): ParsedPosition {
  const text = tidy(typed);
  if (text === '') return refuse('required');
  const linked = positionInLink(text);
  if (linked) return linked.ok ? readPosition(linked.value) : linked;
  if (OTHER_DATUM.test(text)) return refuse('otherDatum');
  return readPosition(text.replace(OWN_DATUM, '').trim());
}
