import { Animated, type View } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { spotAt, type Spot } from '../../lib/library/drop';
import { clamp } from '../../lib/measures';
import { gripGesture } from '../../ui';

/** The list scrolls when the pointer is this near its top or bottom, and faster the nearer it is. */
const EDGE_PX = 56;
const FASTEST_PX_PER_MS = 0.9;
/** Limits the scroll step after a slow frame. */
const LONGEST_STEP_MS = 50;
/** A pointer must move this far before the drag starts. */
const SLOP_PX = 6;

type DragState<Item, Drop> = {
  /** The row whose grip is pressed. It is `held` once the pointer has moved. */
  pressedId: string | null;
  held: Item | null;
  drop: Drop | null;
  /** How far the list has scrolled since the press, in heights of the list. */
  pagesAway: number;
};

export type DragRules<Item, Drop> = {
  items: readonly Item[];
  /** Null where a drop would change nothing. */
  dropAt(fromIndex: number, spot: Spot): Drop | null;
  onDrop(fromIndex: number, drop: Drop): void;
};

type List<Item, Drop> = DragRules<Item, Drop> & {
  viewport(): { top: number; height: number } | undefined;
  scrollTo(offsetPx: number): void;
};

export type RowDrag<Item, Drop> = {
  state: StoreApi<DragState<Item, Drop>>;
  /** From the list's top. It is not in `state`, so that a pointer move renders no row. */
  pointerY: Animated.Value;
  attach(list: List<Item, Drop>): void;
  /** For the `ref` of each row's outermost view, which must not be translated. */
  setRow(id: string, view: View | null): void;
  setScrolled(offsetPx: number): void;
  /** The props for a row's grip. */
  gesture(id: string): ReturnType<typeof gripGesture>;
  cancel(): void;
};

const IDLE = { pressedId: null, held: null, drop: null, pagesAway: 0 };

/** From −1 at the list's top to 1 at its bottom, and 0 between the edges. */
function edgePull(y: number, heightPx: number): number {
  const edgePx = Math.min(EDGE_PX, heightPx / 4);
  return clamp((y - clamp(y, edgePx, heightPx - edgePx)) / edgePx, -1, 1);
}

/** Follows a row that is dragged through a virtualised list whose rows differ in height. */
export function createRowDrag<Item extends { id: string }, Drop>(): RowDrag<Item, Drop> {
  const state = createStore<DragState<Item, Drop>>(() => IDLE);
  const pointerY = new Animated.Value(0);
  const rows = new Map<string, View>();
  let list: List<Item, Drop>;
  let scrolledPx = 0;
  let pointerPageY = 0;
  let press: { id: string; pageY: number; scrolledPx: number } | null = null;

  const pressedIndex = (): number => list.items.findIndex(({ id }) => id === press?.id);

  function update(elapsedMs: number): void {
    if (!press) return;
    const index = pressedIndex();
    // Measured at every frame, since the list scrolls and a banner can push it down.
    const viewport = list.viewport();
    const row = rows.get(press.id)?.getBoundingClientRect();
    if (index < 0 || !viewport || !row) return cancel();
    if (!state.getState().held && Math.abs(pointerPageY - press.pageY) < SLOP_PX) return;

    const { top, height } = viewport;
    const y = clamp(pointerPageY - top, 0, height);
    const heightsPx = list.items.map(
      ({ id }) => rows.get(id)?.getBoundingClientRect().height ?? row.height,
    );
    pointerY.setValue(y);
    state.setState({
      held: list.items[index],
      drop: list.dropAt(index, spotAt(heightsPx, index, top + y - row.top)),
      pagesAway: Math.ceil(Math.abs(scrolledPx - press.scrolledPx) / height),
    });
    const stepPx = edgePull(y, height) * FASTEST_PX_PER_MS * Math.min(elapsedMs, LONGEST_STEP_MS);
    if (stepPx !== 0) list.scrollTo(Math.max(0, scrolledPx + stepPx));
  }

  function start(id: string, pageY: number): void {
    const started = (press = { id, pageY, scrolledPx });
    pointerPageY = pageY;
    state.setState({ pressedId: id });
    let lastMs: number | undefined;
    requestAnimationFrame(function onFrame(nowMs) {
      if (press !== started) return;
      update(nowMs - (lastMs ?? nowMs));
      lastMs = nowMs;
      requestAnimationFrame(onFrame);
    });
  }

  function release(): void {
    // The pointer may have moved since the last frame.
    update(0);
    const { drop } = state.getState();
    const index = pressedIndex();
    cancel();
    if (drop !== null) list.onDrop(index, drop);
  }

  function cancel(): void {
    press = null;
    state.setState(IDLE);
  }

  return {
    state,
    pointerY,
    attach: (attached) => (list = attached),
    setRow: (id, view) => void (view ? rows.set(id, view) : rows.delete(id)),
    setScrolled: (offsetPx) => (scrolledPx = offsetPx),
    gesture: (id) =>
      gripGesture({
        take: ({ pageY }) => start(id, pageY),
        follow: ({ pageY }) => (pointerPageY = pageY),
        release,
        cancel,
      }),
    cancel,
  };
}
