/** The fields between the commas. The first is talker and type, such as "GPRMC". */
export type Sentence = string[];

/** By character code. Not a number unless it is a hexadecimal digit of either case. */
const HEX = Array.from({ length: 128 }, (_, code) => parseInt(String.fromCharCode(code), 16));

function checksum(body: string): number {
  let sum = 0;
  for (let at = body.length; at > 0;) sum ^= body.charCodeAt(--at);
  return sum;
}

/**
 * Finds the sentences in a line whose checksum is right. Taking the last "$" or "!" before each "*"
 * steps over whatever stands around them: tag blocks, timestamps, the stump of a cut sentence.
 */
export function findSentences(line: string, onSentence: (sentence: Sentence) => void): void {
  for (let from = 0, star = line.indexOf('*'); star >= 0; star = line.indexOf('*', from)) {
    const body = afterLast('!', afterLast('$', line.slice(from, star)));
    const started = body !== '' && body.length < star - from;
    const stated = HEX[line.charCodeAt(star + 1)] * 16 + HEX[line.charCodeAt(star + 2)];
    // A null byte is the one intruder that the checksum cannot see.
    if (started && checksum(body) === stated && !body.includes('\0')) onSentence(body.split(','));
    from = star + 1;
  }
}

function afterLast(mark: string, text: string): string {
  let start = 0;
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, start)) start = at + 1;
  return start > 0 ? text.slice(start) : text;
}
