/** Letters that Unicode does not take apart into a base and an accent. */
const SPELLED_OUT: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** A text as it is compared: without case, accents and punctuation between its words. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => SPELLED_OUT[letter] ?? letter)
    .replace(/[\s'’.,-]+/g, ' ');
}

/** Whether every word of the query is in the text, whatever its case, accents and hyphens. */
export function matches(text: string, query: string): boolean {
  const folded = fold(text);
  return fold(query)
    .split(' ')
    .every((word) => folded.includes(word));
}

/** 2 if each word of the query begins a word of the name, 1 if it is only in there, or else 0. */
export function stationNameFit(name: string, query: string): number {
  // Pilot books and gauges do not agree on how to write a saint.
  const words = ` ${fold(name).replace(/\b(st|saint)\b/, 'st saint')}`;
  const wanted = fold(query).split(' ').filter(Boolean);
  if (wanted.length === 0 || !wanted.every((word) => words.includes(word))) return 0;
  return wanted.every((word) => words.includes(` ${word}`)) ? 2 : 1;
}
