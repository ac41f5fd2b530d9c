/** Gives the function that tells the next numbered name that no record has yet. */
export function freeNames(
  records: readonly { name: string | null }[],
  numbered: (number: number) => string,
): () => string {
  const taken = new Set(records.map(({ name }) => name));
  let number = 0;
  return () => {
    let name = numbered(++number);
    while (taken.has(name)) name = numbered(++number);
    return name;
  };
}
