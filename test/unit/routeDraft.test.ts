import * as fc from 'fast-check';

import { MAX_WAYPOINTS } from '../../contract/records';
import {
  applyEdit,
  canSave,
  canUndo,
  hasChanges,
  isFull,
  namedWaypoints,
  openDraft,
  undoEdit,
  type RouteDraft,
  type RouteEdit,
} from '../../src/lib/route/draft';
import { middleOf } from '../../src/lib/route/leg';

const open = (names: string[]) =>
  openDraft({
    name: 'Solent',
    waypoints: names.map((name, index) => ({ id: `w${index}`, name, lat: 50, lon: index / 100 })),
  });
const insert = (index?: number): RouteEdit => ({
  type: 'insert',
  index,
  point: { id: `new${index}`, name: null, lat: 51, lon: 1 },
});
const namesOf = (draft: RouteDraft) => namedWaypoints(draft.current.points).map(({ name }) => name);

describe('automatic names', () => {
  const saved = open(['WP 1', 'Hurst', 'WP 3']);

  it('stay in order after an insert, around the names that were given', () => {
    expect(namesOf(applyEdit(saved, insert(1)))).toEqual(['WP 1', 'WP 2', 'Hurst', 'WP 4']);
  });

  it('stay in order after a delete', () => {
    expect(namesOf(applyEdit(saved, { type: 'remove', id: 'w0' }))).toEqual(['Hurst', 'WP 2']);
  });

  it('come back when a name is cleared', () => {
    const to = { lat: 50, lon: 0.01, name: null };
    expect(namesOf(applyEdit(saved, { type: 'change', id: 'w1', to }))[1]).toBe('WP 2');
  });

  it('leave the skipper’s own numbering alone, even as it passes that place', () => {
    const draft = [insert(0), insert(1)].reduce(applyEdit, open(['WP 2', 'WP 17']));
    expect(namesOf(draft).slice(2)).toEqual(['WP 2', 'WP 17']);
  });
});

it('moves a waypoint and keeps its id and name', () => {
  const draft = applyEdit(open(['A', 'B']), { type: 'change', id: 'w1', to: { lat: 1, lon: 2 } });
  expect(draft.current.points).toEqual([
    { id: 'w0', name: 'A', lat: 50, lon: 0 },
    { id: 'w1', name: 'B', lat: 1, lon: 2 },
  ]);
});

it('adds at the end unless a place is given', () => {
  expect(namesOf(applyEdit(open(['A', 'B']), insert()))).toEqual(['A', 'B', 'WP 3']);
});

it('finds the middle of a leg across 180°, and of one with no length', () => {
  const from = { lat: 0, lon: 179 };
  expect(middleOf({ from, to: { lat: 0, lon: -177 } }).lon).toBeCloseTo(-179);
  expect(middleOf({ from, to: from }).lon).toBeCloseTo(179);
});

it('can be saved from two waypoints on', () => {
  expect([[], ['A'], ['A', 'B']].map((names) => canSave(open(names)))).toEqual([
    false,
    false,
    true,
  ]);
});

it('takes waypoints up to the limit and no more', () => {
  const nearlyFull = open(Array(MAX_WAYPOINTS - 1).fill('A'));
  const full = applyEdit(nearlyFull, insert(0));
  expect([isFull(nearlyFull), isFull(full)]).toEqual([false, true]);
  expect(applyEdit(full, insert(1))).toBe(full);
});

describe('undo', () => {
  it('has no step for an edit that changes nothing', () => {
    const edits: RouteEdit[] = [
      { type: 'rename', name: 'Solent' },
      { type: 'change', id: 'w0', to: { lat: 50, lon: 0, name: 'A' } },
      { type: 'remove', id: 'gone' },
    ];
    const draft = edits.reduce(applyEdit, open(['A', 'B']));
    expect([canUndo(draft), hasChanges(draft)]).toEqual([false, false]);
    expect(undoEdit(draft)).toBe(draft);
  });

  it('finds nothing unsaved once a change is taken back by hand', () => {
    const added = applyEdit(open([]), insert(0));
    expect(hasChanges(added)).toBe(true);
    expect(hasChanges(applyEdit(added, { type: 'remove', id: 'new0' }))).toBe(false);
  });

  it('reaches back 200 steps, and still knows of the changes before them', () => {
    let draft = Array.from({ length: 250 }, (_, i) => insert(i)).reduce(applyEdit, open([]));
    while (canUndo(draft)) draft = undoEdit(draft);
    expect(draft.current.points).toHaveLength(50);
    expect(hasChanges(draft)).toBe(true);
  });

  it('retraces any run of edits', () => {
    const id = fc.constantFrom('w0', 'w1', 'w2', 'new0');
    const anyEdit = fc.oneof(
      fc.nat(5).map((index) => insert(index)),
      fc.string().map((name): RouteEdit => ({ type: 'rename', name })),
      id.map((id): RouteEdit => ({ type: 'remove', id })),
      fc
        .tuple(id, fc.nat(90))
        .map(([id, lat]): RouteEdit => ({ type: 'change', id, to: { lat, lon: 0 } })),
    );
    const retraces = fc.property(fc.array(anyEdit), (edits) => {
      const drafts = [open(['WP 1', 'Hurst', 'WP 3'])];
      for (const edit of edits) {
        const next = applyEdit(drafts[0], edit);
        if (next !== drafts[0]) drafts.unshift(next);
      }
      drafts.slice(1).forEach((before, i) => expect(undoEdit(drafts[i])).toEqual(before));
    });
    fc.assert(retraces, { seed: 6 });
  });
});

test.each([
  [{ type: 'move', id: 'w0', index: 2 }, ['WP 1', 'Hurst', 'Cowes']],
  [{ type: 'move', id: 'w2', index: 1 }, ['Cowes', 'Hurst', 'WP 3']],
  [{ type: 'reverse' }, ['Hurst', 'WP 2', 'Cowes']],
])('%j reorders in one step, and numbers follow', (edit, names) => {
  const changed = applyEdit(open(['Cowes', 'WP 2', 'Hurst']), edit);
  expect(namesOf(changed)).toEqual(names);
  expect(hasChanges(undoEdit(changed))).toBe(false);
});
