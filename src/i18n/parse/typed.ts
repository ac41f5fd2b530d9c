/** Each problem is worded by `validation.<problem>`. */
export type Refusal<Problem extends string> = { ok: false; problem: Problem };

export type Parsed<Value, Problem extends string> = { ok: true; value: Value } | Refusal<Problem>;

/** Longer than any number or position, and short enough to keep every pattern quick. */
export const MAX_TYPED_LENGTH = 120;

export function refuse<Problem extends string>(problem: Problem): Refusal<Problem> {
  return { ok: false, problem };
}

/** Undoes what keyboards and copying do: invisible marks, odd spaces, dashes for the minus. */
export function tidy(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
