/** Long work that stops now and then, telling what fraction is done, so that alarms get a turn. */
export type Steps<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 1000;

export type EachInSteps = <Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
) => Steps<void>;

/** A `forEach` that counts on from one list to the next, so many short lists take steps too. */
export function eachInSteps(totalItems: number): EachInSteps {
  let done = 0;
  return function* each(items, visit) {
    for (let index = 0; index < items.length; index++) {
      visit(items[index], index);
      if (++done % ITEMS_PER_STEP === 0) yield done / totalItems;
    }
  };
}

/** The same work as a part of a larger one, which it takes from one fraction to another. */
export function* between<Result>(from: number, to: number, steps: Steps<Result>): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield from + step.value * (to - from);
  return step.value;
}
