/** The fields between the commas. The first is talker and type, such as "GPRMC". */
export type Sentence = string[];

/** The standard allows 82 characters, and some makers go well beyond. */
const MAX_SENTENCE_LENGTH = 1024;

/** By character code. Not a number unless it is a hexadecimal digit of either case. */
const HEX = Array.from({ length: 128 }, (_, code) => parseInt(String.fromCharCode(code), 16));

/** A line end means a cut sentence. A null byte is the one intruder that the checksum cannot see. */
const BROKEN = /[\0\r\n]/;

function checksum(body: string): number {
  let sum = 0;
  for (let at = body.length; at > 0;) sum ^= body.charCodeAt(--at);
  return sum;
}

/**
 * Finds the sentences whose checksum is right, in chunks that may split anywhere. One ends with its
 * checksum, since some gateways send no line ends. It starts at the last "$" or "!" before that,
 * which steps over tag blocks, timestamps and the stump of a cut sentence.
 */
export function createSentenceFinder(
  onSentence: (sentence: Sentence) => void,
): (chunk: string) => void {
  let unfinished = '';

  return (chunk) => {
    const text = unfinished + chunk;
    let from = 0;
    for (let star = text.indexOf('*'); star >= 0 && star + 2 < text.length;) {
      const body = afterLast('!', afterLast('$', text.slice(from, star)));
      const started = body !== '' && body.length < Math.min(star - from, MAX_SENTENCE_LENGTH - 3);
      const stated = HEX[text.charCodeAt(star + 1)] * 16 + HEX[text.charCodeAt(star + 2)];
      if (started && checksum(body) === stated && !BROKEN.test(body)) onSentence(body.split(','));
      from = star + 1;
      star = text.indexOf('*', from);
    }
    unfinished = text.slice(Math.max(from, text.length - MAX_SENTENCE_LENGTH));
  };
}

function afterLast(mark: string, text: string): string {
  let start = 0;
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, start)) start = at + 1;
  return start > 0 ? text.slice(start) : text;
}
