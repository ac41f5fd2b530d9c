import type { LatLon, TrackSummary } from '../../../contract/records';
import type { EachInSteps, Steps } from '../steps';

/** About a decimetre: other programs round what they pass on. */
const STEPS_PER_DEGREE = 1e6;

export function placeKey({ lat, lon }: LatLon): string {
  return [lat, lon === 180 ? -180 : lon].map((deg) => Math.round(deg * STEPS_PER_DEGREE)).join();
}

export function pathKey(path: readonly LatLon[]): string {
  return path.map(placeKey).join(' ');
}

export function trackKey({ pointCount, outline }: TrackSummary): string {
  return `${pointCount} ${pathKey(outline.flat())}`;
}

/** Something in a file, to be looked for among the stored records. */
export type Sought<Stored, Update> = {
  /** Where it lies. */
  key: string;
  /** Empty if the file gives none, which fits any name. */
  name: string | null;
  /** Whether a record in its place, but under another name, can be this one. */
  resembles?(stored: Stored): boolean;
  /** Null if the file says nothing that the record does not. */
  updateOf(stored: Stored): Update | null;
  /** It becomes known if a record is found. */
  planned: { known: boolean };
};

/** Finds what is stored already, and gives the updates to it. No record gets two. */
export function* findKnown<Stored extends { name: string | null }, Update>(
  sought: readonly Sought<Stored, Update>[],
  stored: readonly Stored[],
  keyOf: (record: Stored) => string,
  each: EachInSteps,
): Steps<Update[]> {
  const records = new Map<string, Stored[]>();
  const under = (key: string, name: string | null): Stored[] => records.get(`${key} ${name}`) ?? [];
  yield* each(stored, (record) => {
    const key = keyOf(record);
    for (const name of [record.name, '']) {
      const list = under(key, name);
      list.push(record);
      records.set(`${key} ${name}`, list);
    }
  });

  const taken = new Set<Stored>();
  const updates: Update[] = [];
  function pair(item: Sought<Stored, Update>, candidates: Stored[]): void {
    const record =
      candidates.find((candidate) => !item.updateOf(candidate)) ??
      candidates.find((candidate) => !taken.has(candidate));
    if (!record) return;
    taken.add(record);
    item.planned.known = true;
    const update = item.updateOf(record);
    if (update) updates.push(update);
  }

  yield* each(sought, (item) => pair(item, under(item.key, item.name)));
  // Several may share a place, so only a record that nothing else accounts for was renamed.
  yield* each(sought, (item) => {
    if (item.planned.known) return;
    const isFree = (record: Stored): boolean =>
      !taken.has(record) && (item.resembles?.(record) ?? true);
    pair(item, under(item.key, '').filter(isFree));
  });
  return updates;
}
