import type { en } from './catalogues/en';

// The English catalogue is the source of every key and placeholder.
type English = typeof en;

type Plural = { one: string; other: string };

type Entries<Node, Path extends string> = Node extends string | Plural
  ? { key: Path; text: Node }
  : { [Name in keyof Node & string]: Entries<Node[Name], `${Path}.${Name}`> }[keyof Node & string];

type Entry = { [Subject in keyof English]: Entries<English[Subject], Subject> }[keyof English];

type Placeholders<Text> = Text extends Plural
  ? 'count' | Placeholders<Text['other']>
  : Text extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Placeholders<Rest>
    : never;

type PlaceholdersByKey = { [Each in Entry as Each['key']]: Placeholders<Each['text']> };

type TextKey = keyof PlaceholdersByKey;

/** The keys of texts without placeholders, for tables and props that hold a key. */
export type PlainKey = {
  [Key in TextKey]: [PlaceholdersByKey[Key]] extends [never] ? Key : never;
}[TextKey];

type Values<Names extends string> = [Names] extends [never]
  ? []
  : [values: { [Name in Names]: Name extends 'count' ? number : string | number }];

export type Translate = <Key extends TextKey>(
  key: Key,
  ...values: Values<PlaceholdersByKey[Key]>
) => string;

type Shape<Node> = Node extends string ? string : { [Name in keyof Node]: Shape<Node[Name]> };

/** One subject in another language: it must have exactly the English keys. */
export type Translation<Subject extends keyof English> = Shape<English[Subject]>;

export type Catalogue = Shape<English>;
