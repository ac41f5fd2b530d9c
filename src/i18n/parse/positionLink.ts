import { refuse, type Parsed } from './typed';

type LinkProblem = 'shortLink' | 'linkWithoutPosition';

/** Shared text may have a place's name before the link. */
const LINK = /\b(?:geo:|https?:\/\/|(?:www|maps)\.(?=goo|app)|goo(?:gle\.[a-z.]+|\.gl)\/).*/i;
const SHORT_LINK = /^(?:https?:\/\/)?(?:maps\.app\.goo\.gl|goo\.gl|g\.co|share\.google)\//i;
const MAX_LINK_LENGTH = 4000;

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}, *${DEGREES}(?![\d.])`;
const WITH_LETTERS = String.raw`(\d+°[\d.'"]*[NS]),? *(\d+°[\d.'"]*[EW])`;
const QUERY = '(?:[?&](?:q|query|destination|daddr)=(?:loc:)?|/(?:place|search)/) *';

/** The pin comes first: the middle of the view, which an address also holds, can be miles from it. */
const PLACES = [
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  QUERY + PAIR,
  QUERY + WITH_LETTERS,
  // 0,0 stands for "search for the words that follow".
  String.raw`^geo: *(?!0(?:\.0+)?,0(?:\.0+)?\?)${PAIR}`,
  // The middle of a set of directions is none of its places.
  `^(?!.*/dir/).*(?:/@|[?&](?:ll|center)=)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Unlike `decodeURIComponent`, it takes a link that was cut off. A position needs no other letters. */
function unescaped(link: string): string {
  return link
    .replace(/%c2%b0/gi, '°')
    .replace(/%([2-7][\da-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/\+/g, ' ');
}

/** The position in a Google Maps address or a `geo:` link, as text. Null if there is no link. */
export function positionInLink(text: string): Parsed<string, LinkProblem> | null {
  const link = LINK.exec(text.slice(0, MAX_LINK_LENGTH))?.[0];
  if (!link) return null;
  if (SHORT_LINK.test(link)) return refuse('shortLink');
  const plain = unescaped(link);
  const place = PLACES.map((pattern) => pattern.exec(plain)).find(Boolean);
  return place ? { ok: true, value: `${place[1]} ${place[2]}` } : refuse('linkWithoutPosition');
}
