import { useMemo, useRef, useState } from 'react';

import type { LatLon } from '../../contract/records';
import type { Camera } from './camera';
import { pointAt } from './hit';
import { type Pixels, positionAt } from './mercator';
import type { Overlay } from './overlay';
import { dragOverlay } from './overlays/route';

type Point = LatLon & { id: string };

/** Stands between two points. Dragged, it becomes a new point at `index`. */
export type Handle = LatLon & { index: number; fromZoom: number };

type Hold = { from: LatLon; neighbours: Point[]; land(position: LatLon): void; movedTo?: LatLon };

export type Draggable = {
  /** In the order that joins them: a point in the hand stays tied to its neighbours. */
  points: readonly Point[];
  /** Called once, on letting go. Until then the chart draws the move itself. */
  onDrop(id: string, position: LatLon): void;
  between?: { handles: readonly Handle[]; onDrop(position: LatLon, index: number): void };
};

export type Drag = {
  points: readonly Point[];
  handles: readonly Handle[] | undefined;
  /** Takes hold of the point or handle under a finger. False if there is none. */
  grab(at: LatLon): boolean;
  /** By how far the finger has come, so that the point does not jump under it. */
  move(travel: Pixels): void;
  drop(): void;
  cancel(): void;
};

export function handlesAt(zoom: number, handles: readonly Handle[] = []): Handle[] {
  return handles.filter(({ fromZoom }) => zoom >= fromZoom);
}

function holdAt({ points, onDrop, between }: Draggable, at: LatLon, zoom: number): Hold | null {
  const point = pointAt(points, at, zoom);
  if (point) {
    const index = points.indexOf(point);
    const neighbours = [points[index - 1], points[index + 1]].filter(Boolean);
    return { from: point, neighbours, land: (to) => onDrop(point.id, to) };
  }
  const handle = pointAt(handlesAt(zoom, between?.handles), at, zoom);
  if (!handle) return null;
  const neighbours = points.slice(handle.index - 1, handle.index + 1);
  return { from: handle, neighbours, land: (to) => between?.onDrop(to, handle.index) };
}

/** Updates only the point in the hand, so that a long route is not rebuilt on every move. */
export function useDrag(
  camera: Camera,
  draggable: Draggable | undefined,
): { drag: Drag; overlay: Overlay } | null {
  const hand = useRef<Hold>(null);
  const [shown, setShown] = useState<{ position: LatLon; neighbours: Point[] } | null>(null);
  const overlay = useMemo(() => dragOverlay(shown), [shown]);
  if (!draggable) return null;
  const zoom = (): number => camera.state.getState().viewpoint.zoom;

  function cancel(): void {
    hand.current = null;
    setShown(null);
  }

  const drag: Drag = {
    points: draggable.points,
    handles: draggable.between?.handles,
    cancel,
    grab(at) {
      hand.current = holdAt(draggable, at, zoom());
      return hand.current !== null;
    },
    move(travel) {
      if (!hand.current) return;
      const position = positionAt({ centre: hand.current.from, zoom: zoom() }, travel);
      hand.current.movedTo = position;
      setShown({ position, neighbours: hand.current.neighbours });
    },
    drop() {
      if (hand.current?.movedTo) hand.current.land(hand.current.movedTo);
      cancel();
    },
  };
  return { drag, overlay };
}
