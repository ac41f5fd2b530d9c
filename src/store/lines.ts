import { z } from 'zod';

/** Raise it only together with a way to read every earlier format. */
const FORMAT = 2;
/** About 15 ms of a phone's time. */
export const STEP_LENGTH = 60_000;

const headerSchema = z.object({ format: z.number().int(), count: z.number().optional() });

export type Contents<T> = { values: T[]; condition: 'whole' | 'damaged' | 'newer' };

/** A rewritten file states its count, so that one cut between two lines is noticed. */
export function headerLine(count?: number): string {
  return JSON.stringify({ format: FORMAT, count });
}

/** Each line brings its own break in front, so a torn line never spoils the next. */
export function valueLines(values: readonly unknown[]): string {
  return values.map((value) => `\n${JSON.stringify(value)}`).join('');
}

function readLine<T>(line: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.safeParse(JSON.parse(line)).data;
  } catch {
    return undefined;
  }
}

function endOfLine(text: string, from: number): number {
  const end = text.indexOf('\n', from);
  return end < 0 ? text.length : end;
}

const headerOf = (text: string): z.infer<typeof headerSchema> | undefined =>
  readLine(text.slice(0, endOfLine(text, 0)), headerSchema);

const isNewer = (text: string): boolean => (headerOf(text)?.format ?? 0) > FORMAT;

/** A long text is read in steps, with `nextTurn` awaited between them. */
export async function readLines<T>(
  text: string,
  schema: z.ZodType<T>,
  nextTurn: () => Promise<void>,
): Promise<Contents<T>> {
  if (isNewer(text)) return { values: [], condition: 'newer' };
  const values: T[] = [];
  let lineCount = 0;
  let stepEnd = STEP_LENGTH;
  for (let start = endOfLine(text, 0); start < text.length; lineCount++) {
    if (start > stepEnd) {
      await nextTurn();
      stepEnd = start + STEP_LENGTH;
    }
    const end = endOfLine(text, start + 1);
    const value = readLine(text.slice(start + 1, end), schema);
    if (value !== undefined) values.push(value);
    start = end;
  }
  const header = headerOf(text);
  const whole = header && values.length === lineCount && lineCount >= (header.count ?? 0);
  return { values, condition: whole ? 'whole' : 'damaged' };
}

/** The value of the last readable line that holds `part`, found without reading the others. */
export function lastLineWith<T>(text: string, part: string, schema: z.ZodType<T>): T | undefined {
  if (isNewer(text)) return undefined;
  for (let at = text.lastIndexOf(part); at > 0; at = text.lastIndexOf(part, at - 1)) {
    const line = text.slice(text.lastIndexOf('\n', at) + 1, endOfLine(text, at + 1));
    const value = readLine(line, schema);
    if (value !== undefined) return value;
  }
  return undefined;
}

/** Whether a rewrite got as far as the end of its last line. */
export function isFinishedDraft(text: string): boolean {
  const lines = text.split('\n');
  const ended = readLine(lines[lines.length - 1], z.unknown()) !== undefined;
  return ended && headerOf(text)?.count === lines.length - 1;
}

/** What is left to append of `attempt`, of which a failed write may have stored a part. */
export function unwrittenPart(fileText: string, attempt: string): string {
  // A write that ended inside a character cannot be continued, so that line is written anew.
  const text = fileText.endsWith('\uFFFD')
    ? fileText.slice(0, fileText.lastIndexOf('\n'))
    : fileText;
  if (attempt.startsWith(text)) return attempt.slice(text.length);
  let start = text.indexOf('\n', text.length - attempt.length);
  while (start >= 0 && !attempt.startsWith(text.slice(start)))
    start = text.indexOf('\n', start + 1);
  return start < 0 ? attempt : attempt.slice(text.length - start);
}
