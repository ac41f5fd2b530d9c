import { useMemo, useRef, useState } from 'react';

import type { LatLon } from '../../contract/records';
import type { Camera } from './camera';
import { pointAt } from './hit';
import { type Pixels, positionAt } from './mercator';
import type { Overlay } from './overlay';
import { dragOverlay } from './overlays/route';

type Point = LatLon & { id: string };

export type Draggable = {
  /** In the order that joins them: a point in the hand stays tied to its neighbours. */
  points: readonly Point[];
  /** Called once, on letting go. Until then the chart draws the move itself. */
  onDrop(id: string, position: LatLon): void;
};

export type Drag = {
  points: readonly Point[];
  /** Takes hold of the point under a finger. False if there is none. */
  grab(at: LatLon): boolean;
  /** By how far the finger has come, so that the point does not jump under it. */
  move(travel: Pixels): void;
  drop(): void;
  cancel(): void;
};

/** Updates only the point in the hand, so that a long route is not rebuilt on every move. */
export function useDrag(
  camera: Camera,
  draggable: Draggable | undefined,
): { drag: Drag; overlay: Overlay } | null {
  const hand = useRef<{ point: Point; neighbours: Point[]; movedTo: LatLon | null }>(null);
  const [shown, setShown] = useState<{ position: LatLon; neighbours: Point[] } | null>(null);
  const overlay = useMemo(() => dragOverlay(shown), [shown]);
  if (!draggable) return null;
  const { points, onDrop } = draggable;
  const zoom = (): number => camera.state.getState().viewpoint.zoom;

  function cancel(): void {
    hand.current = null;
    setShown(null);
  }

  const drag: Drag = {
    points,
    cancel,
    grab(at) {
      const point = pointAt(points, at, zoom());
      if (!point) return false;
      const index = points.indexOf(point);
      const neighbours = [points[index - 1], points[index + 1]].filter(Boolean);
      hand.current = { point, neighbours, movedTo: null };
      return true;
    },
    move(travel) {
      if (!hand.current) return;
      const position = positionAt({ centre: hand.current.point, zoom: zoom() }, travel);
      hand.current.movedTo = position;
      setShown({ position, neighbours: hand.current.neighbours });
    },
    drop() {
      if (hand.current?.movedTo) onDrop(hand.current.point.id, hand.current.movedTo);
      cancel();
    },
  };
  return { drag, overlay };
}
