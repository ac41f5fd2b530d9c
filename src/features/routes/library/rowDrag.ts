import { Animated } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { dropAt, slotOf, spotAt, type Drop, type ListSlot } from '../../../lib/library/drop';
import type { Entry } from '../../../lib/library/entries';
import { clamp } from '../../../lib/measures';

/** The list scrolls when the pointer is this near its top or foot, and faster the nearer it is. */
const EDGE_PX = 56;
const FASTEST_PX_PER_MS = 0.9;
/** A slow frame must not make the list jump. */
const LONGEST_STEP_MS = 50;
/** A finger that only rests on a handle moves nothing. */
const SLOP_PX = 6;

type Move = { entry: Entry; from: ListSlot; to: ListSlot };

type DragState = {
  /** The row whose handle is pressed. It is held once the pointer has moved. */
  pressedId: string | null;
  held: Entry | null;
  drop: Drop | null;
  /** How many of its own heights the list has scrolled since the row was taken. */
  pagesAway: number;
};

type List = {
  entries: readonly Entry[];
  measure(done: (topPx: number, heightPx: number) => void): void;
  scrollTo(offsetPx: number): void;
  onMove(move: Move): void;
};

export type RowDrag = {
  state: StoreApi<DragState>;
  /** From the list's top. Apart from the state, so that following the pointer redraws no row. */
  pointerY: Animated.Value;
  attach(list: List): void;
  noteHeight(id: string, heightPx: number): void;
  noteScroll(offsetPx: number): void;
  /** `inRowPx` is how far down the row the pointer is. */
  take(id: string, pageY: number, inRowPx: number): void;
  follow(pageY: number): void;
  release(): void;
  cancel(): void;
};

const AT_REST: DragState = { pressedId: null, held: null, drop: null, pagesAway: 0 };

/** From −1 at the list's top to 1 at its foot, and 0 between the edges. */
function edgePull(y: number, heightPx: number): number {
  const edgePx = Math.min(EDGE_PX, heightPx / 4);
  return clamp((y - clamp(y, edgePx, heightPx - edgePx)) / edgePx, -1, 1);
}

/** Follows a row that is dragged through a virtualised list whose rows differ in height. */
export function createRowDrag(): RowDrag {
  const state = createStore(() => AT_REST);
  const pointerY = new Animated.Value(0);
  const heightsPx = new Map<string, number>();
  let list: List;
  let scrolledPx = 0;
  let pointerPageY = 0;
  let frame: { firstTopPx: number; topPx: number; heightPx: number } | null = null;
  let grip: { id: string; pageY: number; inRowPx: number; scrolledPx: number } | null = null;

  function update(elapsedMs: number): void {
    if (!grip || !frame) return;
    const { firstTopPx, topPx, heightPx } = frame;
    const { id } = grip;
    const { entries } = list;
    const index = entries.findIndex((entry) => entry.id === id);
    if (index < 0) return cancel();
    const movedPx = pointerPageY - grip.pageY;
    if (!state.getState().held && Math.abs(movedPx) < SLOP_PX) return;

    const y = clamp(pointerPageY - topPx, 0, heightPx);
    const awayPx = scrolledPx - grip.scrolledPx;
    const ownPx = heightsPx.get(id) ?? 0;
    const spot = spotAt(
      entries.map((entry) => heightsPx.get(entry.id) ?? ownPx),
      index,
      grip.inRowPx + (firstTopPx + y - grip.pageY) + awayPx,
    );
    pointerY.setValue(y);
    state.setState({
      held: entries[index],
      drop: dropAt(entries, index, spot),
      pagesAway: Math.ceil(Math.abs(awayPx) / heightPx),
    });
    const stepPx = edgePull(y, heightPx) * FASTEST_PX_PER_MS * Math.min(elapsedMs, LONGEST_STEP_MS);
    if (stepPx !== 0) list.scrollTo(Math.max(0, scrolledPx + stepPx));
  }

  function measure(): void {
    list.measure((topPx, heightPx) => {
      frame = { firstTopPx: frame?.firstTopPx ?? topPx, topPx, heightPx };
    });
  }

  function cancel(): void {
    grip = null;
    state.setState(AT_REST);
  }

  return {
    state,
    pointerY,
    attach: (attached) => (list = attached),
    noteHeight: (id, heightPx) => heightsPx.set(id, heightPx),
    noteScroll: (offsetPx) => (scrolledPx = offsetPx),
    take(id, pageY, inRowPx) {
      const taken = (grip = { id, pageY, inRowPx, scrolledPx });
      pointerPageY = pageY;
      frame = null;
      state.setState({ pressedId: id });
      let lastMs: number | undefined;
      requestAnimationFrame(function onFrame(nowMs) {
        if (grip !== taken) return;
        update(nowMs - (lastMs ?? nowMs));
        lastMs = nowMs;
        // A banner may push the list down meanwhile.
        measure();
        requestAnimationFrame(onFrame);
      });
      measure();
    },
    follow: (pageY) => (pointerPageY = pageY),
    release() {
      // A quick hand lets go before the next frame.
      update(0);
      const { held, drop } = state.getState();
      const index = list.entries.findIndex(({ id }) => id === held?.id);
      cancel();
      if (!held || !drop || index < 0) return;
      list.onMove({ entry: held, from: slotOf(list.entries, index), to: drop.place });
    },
    cancel,
  };
}
