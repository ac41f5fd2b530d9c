import { createStore } from 'zustand/vanilla';

import type { Bbox, WindGrid } from '../../../contract/wind';
import { overlaps } from '../../lib/wind/area';
import { coverOf, type Grid, type GridHead } from '../../lib/wind/grid';
import { bestFirst } from '../../lib/wind/outlook';
import type { Readable } from '../../store/readable';
import { blankGrid, eraseParts, partCount, readPart, writePart } from '../../store/windValues';
import type { Base } from '../base';

/** The stored wind grids. Start-up reads only their list, and values are read when first needed. */
export type WindCache = {
  /** `heads` lists all, the latest first. `grids` are those that have been read, the best first. */
  state: Readable<{ heads: GridHead[]; grids: Grid[] }>;
  load(area: Bbox): Promise<void>;
  /** Stops, keeping nothing, once `goOn` returns false. Resolves to whether the grid was added. */
  add(head: GridHead, answer: WindGrid, goOn?: (done: number) => boolean): Promise<boolean>;
  /** Its files stay until the next start, so that it can be restored. */
  remove(head: GridHead): void;
  restore(head: GridHead): Promise<void>;
  erase(head: GridHead): Promise<void>;
};

function without<T extends GridHead>(list: T[], { id }: GridHead): T[] {
  return list.filter((each) => each.id !== id);
}

export function createWindCache({ pulse, stores: { disk, windIndex } }: Base): WindCache {
  const index = windIndex.state.getState;
  const state = createStore(() => ({ heads: index().heads, grids: [] as Grid[] }));
  const readings = new Map<string, Promise<void>>();

  function hold(grid: Grid): void {
    const grids = [grid, ...without(state.getState().grids, grid)].sort(bestFirst);
    state.setState({ grids });
  }

  function list(head: GridHead): void {
    const heads = [head, ...without(index().heads, head)];
    windIndex.update({ heads, leftovers: without(index().leftovers, head) });
    state.setState({ heads });
  }

  function remove(head: GridHead): void {
    const heads = without(index().heads, head);
    windIndex.update({ heads, leftovers: [head, ...without(index().leftovers, head)] });
    readings.delete(head.id);
    state.setState({ heads, grids: without(state.getState().grids, head) });
  }

  async function erase(head: GridHead): Promise<void> {
    remove(head);
    await disk.flush();
    if (await eraseParts(disk, head)) {
      windIndex.update({ leftovers: without(index().leftovers, head) });
    }
  }

  async function read(head: GridHead): Promise<void> {
    const grid = blankGrid(head);
    for (let part = 0; part < partCount(head); part++) {
      if (part > 0) await pulse.nextTurn();
      await readPart(disk, grid, part);
    }
    if (index().heads.some(({ id }) => id === head.id)) hold(grid);
  }

  async function load(area: Bbox): Promise<void> {
    const near = index().heads.filter((head) => overlaps(coverOf(head), area));
    // The best first, so that nothing is answered from a worse grid in the meantime.
    for (const head of near.sort(bestFirst)) {
      if (!readings.has(head.id)) readings.set(head.id, read(head));
      await readings.get(head.id);
    }
  }

  for (const head of index().leftovers) void erase(head);

  return {
    state,
    load,
    remove,
    erase,
    async add(head, answer, goOn = () => true) {
      const grid = blankGrid(head);
      const parts = partCount(head);
      // Listed for erasing until it is whole, so that the next start cleans up after a crash.
      remove(head);
      for (let part = 0; part < parts && goOn(part / parts); part++) {
        if (part > 0) await pulse.nextTurn();
        writePart(disk, grid, part, answer);
      }
      // In use at once, but listed only when its files are safe.
      if (goOn(1)) hold(grid);
      await disk.flush();
      if (!goOn(1)) return erase(head).then(() => false);
      readings.set(head.id, Promise.resolve());
      list(head);
      return true;
    },
    restore(head) {
      list(head);
      return load(head.bbox);
    },
  };
}
