/** "O" is east in German, and west in Spanish, Portuguese and French. */
export type Letter = 'N' | 'S' | 'E' | 'W' | 'O';

export type Figure = {
  size: number;
  sign: string;
  hasDecimals: boolean;
  /** 0 for degrees, 1 for minutes and 2 for seconds, where a sign after the figure says so. */
  place: number | null;
};

export type Token = Letter | Figure;

const HEMISPHERES: [Letter, RegExp][] = [
  ['N', /^(N|NORTH|NORD|NORTE)$/],
  ['S', /^(S|SOUTH|S[UÜ]D|SUR|SUL)$/],
  ['E', /^(E|EAST|OST|EST|L|L?ESTE)$/],
  ['W', /^(W|WEST|OESTE|OUEST)$/],
  ['O', /^O$/],
];

const PLACE_SIGNS = `°'"`;
// A sign must touch its figure: the dash in "54.5 - 10.2" may only part the halves.
const TOKEN = /([+-])?(\d+)(?:[.,](\d+))? ?([°'"])?|([A-ZÜ]+)\.?|[ ,;:/()[\]]/g;
/** Both halves must run together alike, since the 123.1 in "5045.6N 123.1W" could be degrees. */
const JOINED_MINUTES = /^(\D*\d\d)(\d\d(?:[.,]\d+)?[^\d.]+\d{2,3})(\d\d(?:[.,]\d+)?\D*)$/;
const JOINED_SECONDS = /^(\D*\d\d)(\d\d)(\d\d(?:[.,]\d+)?[^\d.]+\d{3})(\d\d)(\d\d(?:[.,]\d+)?\D*)$/;

/** Brings the many ways of writing a position to one set of signs. */
function normalise(text: string): string {
  const signed = text
    // Textbooks name the halves φ and λ, in Spain l and L, and in France L and G.
    .replace(/^[φϕl] ?[=:](.*)[λLG] ?[=:]|^L ?[=:](.*)G ?[=:]/, '$1$2 ')
    .replace(/(\d) ?(?:degrees?|degr[eé]s?|grad(?:os?)?|graus?)/gi, '$1°')
    .replace(/(\d) ?min(?:ut(?:en|es?|os?)|\.)? ?/gi, `$1' `)
    .replace(/(\d) ?(?:seconde?s?|sekunden?|segundos?|se[ckg]\.?)/gi, '$1"')
    // Small letters for the signs, as in 50d45m30s and 50o45.5: both halves must have them.
    .replace(/^(\D*\d+)[do]( ?\d.*[^\d.,]\d+)[do](?= ?\d)/, '$1°$2°')
    .replace(/(\d)m ?([\d.,]+)s/g, `$1'$2"`)
    .replace(/(\d)m/g, `$1'`)
    .toUpperCase()
    .replace(/^(?:LAT[A-Z]*|BREITE[A-Z]*)[.:= ]*(.*)(?:LON[A-Z]*|LNG|LÄNGE[A-Z]*)[.:= ]*/, '$1 ')
    .replace(/[º˚⁰*]|DEG/g, '°')
    .replace(/[′’‘´`ʹʼ]/g, `'`)
    .replace(/[″“”ʺ]|''/g, '"')
    .replace(/·(?=\d)/g, '.')
    // In Spain and France the minute sign also serves as the decimal sign: 45'6' and 45'600
    .replace(/(\d)'(?:(\d+)'|(\d{3})(?= ?(?:[A-Z]|$)))/g, `$1.$2$3'`)
    // Charts and pilot books put the minute sign before the decimals: 45'.6
    .replace(/'([.,]\d+)(?![\d.,]* ?[°\d])/g, `$1'`);
  // Without letters, a hyphen could be a minus, and a long figure anything.
  if (!/[A-Z]/.test(signed)) return signed;
  // Navigational warnings write 50-45.6N or 504536N, and receivers 5045.6N.
  return signed
    .replace(/([\d°])-(?=\d)| - /g, '$1 ')
    .replace(JOINED_MINUTES, '$1 $2 $3')
    .replace(JOINED_SECONDS, '$1 $2 $3 $4 $5');
}

/** 45'30 without a closing sign is 30 seconds to some skippers and 45.30 minutes to others. */
export function hasOpenSeconds(text: string): boolean {
  return /[° ]\d\d?'(?:[1-9]\d?|0[1-9])(?![.,]?\d| ?["°])/.test(normalise(text));
}

/** Null if anything in the text has no place in a position. */
export function positionTokens(text: string): Token[] | null {
  const normal = normalise(text);
  if (normal.replace(TOKEN, '') !== '') return null;

  const tokens: Token[] = [];
  for (const [, sign = '', whole, decimals, placeSign, word] of normal.matchAll(TOKEN)) {
    if (word) {
      const hemisphere = HEMISPHERES.find(([, spellings]) => spellings.test(word));
      if (!hemisphere) return null;
      tokens.push(hemisphere[0]);
    } else if (whole) {
      // Degrees and minutes that are still joined, as in 00123.1, would pass for 123.1°.
      if (whole.length > 3) return null;
      tokens.push({
        size: Number(`${whole}.${decimals ?? 0}`),
        sign,
        hasDecimals: decimals !== undefined,
        place: placeSign ? PLACE_SIGNS.indexOf(placeSign) : null,
      });
    }
  }
  return tokens;
}
