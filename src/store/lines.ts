import { z } from 'zod';

/** Raise it only together with a migration from every earlier format. */
const FORMAT = 1;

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

export function readLines<T>(text: string, schema: z.ZodType<T>): Contents<T> {
  const [first, ...lines] = text.split('\n');
  const header = readLine(first, headerSchema);
  if (header && header.format > FORMAT) return { values: [], condition: 'newer' };

  const values = lines.map((line) => readLine(line, schema)).filter((value) => value !== undefined);
  const whole =
    header && values.length === lines.length && lines.length === (header.count ?? lines.length);
  return { values, condition: whole ? 'whole' : 'damaged' };
}

function readLine<T>(line: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.safeParse(JSON.parse(line)).data;
  } catch {
    return undefined;
  }
}
