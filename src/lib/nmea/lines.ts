/** A sentence has at most 82 characters. The rest is room for tag blocks and loggers' additions. */
const MAX_LINE_LENGTH = 1024;

/** Cuts chunks into lines at CR or LF. Empty and overlong lines are dropped. */
export function createLineSplitter(onLine: (line: string) => void): (chunk: string) => void {
  let unfinished = '';

  return (chunk) => {
    let start = 0;
    let cr = chunk.indexOf('\r');
    let lf = chunk.indexOf('\n');
    while (cr >= 0 || lf >= 0) {
      const end = lf < 0 || (cr >= 0 && cr < lf) ? cr : lf;
      const length = unfinished.length + end - start;
      const line = length > 0 && length <= MAX_LINE_LENGTH && unfinished + chunk.slice(start, end);
      unfinished = '';
      if (line) onLine(line);
      start = end + 1;
      if (end === cr) cr = chunk.indexOf('\r', start);
      else lf = chunk.indexOf('\n', start);
    }
    // One character over the limit is enough to remember that the line is too long.
    unfinished += chunk.slice(start, start + MAX_LINE_LENGTH + 1 - unfinished.length);
  };
}
