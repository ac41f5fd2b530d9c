const SPACE = 0x20;
const EXCLAMATION_MARK = 0x21;
const DOLLAR = 0x24;
const TILDE = 0x7e;

/** The fields between the commas. The first is talker and type, such as "GPRMC". */
export type Sentence = string[];

/** Not a number unless it is a hexadecimal digit of either case. */
function hexDigit(code: number): number {
  if (code >= 0x30 && code <= 0x39) return code - 0x30;
  const lowerCase = code | 0x20;
  return lowerCase >= 0x61 && lowerCase <= 0x66 ? lowerCase - 0x57 : NaN;
}

/**
 * Finds the sentences in a line whose checksum is right. Reading backwards from each "*" steps over
 * whatever stands around them: tag blocks, loggers' timestamps, the stump of a cut sentence.
 */
export function findSentences(line: string, onSentence: (sentence: Sentence) => void): void {
  let from = 0;
  for (let star = line.indexOf('*'); star >= 0; star = line.indexOf('*', from)) {
    let sum = 0;
    for (let at = star - 1; at >= from; at--) {
      const code = line.charCodeAt(at);
      if (code <= DOLLAR || code > TILDE) {
        if (code < SPACE || code > TILDE) break;
        if (code === DOLLAR || code === EXCLAMATION_MARK) {
          const stated =
            hexDigit(line.charCodeAt(star + 1)) * 16 + hexDigit(line.charCodeAt(star + 2));
          if (sum === stated && at + 1 < star) onSentence(line.slice(at + 1, star).split(','));
          break;
        }
      }
      sum ^= code;
    }
    from = star + 1;
  }
}
