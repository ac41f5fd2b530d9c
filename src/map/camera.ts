import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '../../contract/records';
import { clamp } from '../lib/measures';
import type { Stop } from '../lib/ports';
import { COASTAL_ZOOM, fitViewpoint, MAX_ZOOM, MIN_ZOOM, type Padding } from './fit';
import { centreFor } from './lookAhead';
import { offsetOf, type Size, type Viewpoint } from './mercator';

/** With nothing to show: the coasts of western Europe, where the app's languages are at home. */
const OVERVIEW: Viewpoint = { centre: { lat: 47, lon: -3 }, zoom: 3 };
/** Farther out than this a position is lost on the chart, so going to one also zooms in. */
const FARTHEST_USEFUL_ZOOM = 5;
/** A few hundred metres each way: room for a turn back to a person in the water. */
const CLOSE_ZOOM = 14;
/** Clear of the pills, the button column, the scale and the attribution. */
const CONTROLS_PADDING: Padding = { top: 84, right: 96, bottom: 56, left: 48 };
/** Nearer to the edge, a symbol may lie under a pill or a button. */
const EDGE_PX = 80;
const GLIDE_MS = 300;
const ZOOM_NOISE = 0.01;
const PAN_NOISE_PX = 4;

/** What a screen can ask of its chart. */
export type ChartCamera = {
  /** Shows all the points. `padding` replaces the usual margin on the sides that it names. */
  fit(points: readonly LatLon[], padding?: Partial<Padding>): void;
  centre(position: LatLon): void;
  /** Stopping brings the earlier scale back, unless another has been chosen since. */
  closeIn(position: LatLon): Stop;
  zoomBy(levels: number): void;
  /** When the chart shrinks, it zooms out rather than lose one of these from view. */
  keepInView(points: () => readonly LatLon[]): Stop;
};

export type CameraState = { viewpoint: Viewpoint; size: Size | null; moving: boolean };
type Mover = (to: Viewpoint, durationMs: number) => void;

export type Camera = ChartCamera & {
  state: StoreApi<CameraState>;
  /** Keeps a position in the middle, or with more room ahead, except while the chart is handled. */
  follow(position: LatLon | null, aheadDeg?: number | null): void;
  onPan(listener: () => void): Stop;
  resize(size: Size): void;
  /** A renderer takes the camera's orders from now on, and reports back with the next two. */
  attach(mover: Mover): Stop;
  moved(viewpoint: Viewpoint, byUser: boolean): void;
  settled(viewpoint: Viewpoint): void;
};

/** Outlives its renderer, so orders given to a chart that is hidden or still starting are kept. */
export function createCamera(initialPoints: readonly LatLon[]): Camera {
  const state = createStore<CameraState>(() => ({
    viewpoint: OVERVIEW,
    size: null,
    moving: false,
  }));
  // Orders build on the goal and not on what is drawn, so two quick zooms make two whole levels.
  let goal = OVERVIEW;
  // The opening view is only a guess, whose zoom gives way to the first position followed.
  let zoomChosen = false;
  let shownSize: Size | null = null;
  let waitingFit: (() => void) | null = null;
  let gestureFrom: Viewpoint | null = null;
  let followed: LatLon | null = null;
  let aheadDeg: number | null = null;
  let kept: (() => readonly LatLon[]) | null = null;
  let move: Mover | null = null;
  let panListener: (() => void) | null = null;

  function go(to: Viewpoint, durationMs: number): void {
    goal = to;
    gestureFrom = null;
    waitingFit = null;
    if (move) move(to, durationMs);
    else state.setState({ viewpoint: to });
  }

  function fit(points: readonly LatLon[], padding?: Partial<Padding>): void {
    if (points.length === 0) return;
    if (!shownSize) waitingFit = () => fit(points, padding);
    else go(fitViewpoint(points, shownSize, { ...CONTROLS_PADDING, ...padding }), GLIDE_MS);
  }

  const usefulZoom = (): number => (goal.zoom < FARTHEST_USEFUL_ZOOM ? COASTAL_ZOOM : goal.zoom);

  /** The view at a zoom, with what is being followed in its place. */
  function viewAt(zoom: number): Viewpoint {
    const view = { centre: followed ?? goal.centre, zoom };
    if (!followed || !shownSize) return view;
    return { centre: centreFor(view, aheadDeg, shownSize), zoom };
  }

  function shows(
    point: LatLon,
    view: Viewpoint,
    { width, height }: Size,
    marginPx: number,
  ): boolean {
    const { x, y } = offsetOf(view, point);
    return Math.abs(x) <= width / 2 - marginPx && Math.abs(y) <= height / 2 - marginPx;
  }

  function zoomAfterResize(from: Size, to: Size): number {
    const share = Math.min(1, to.width / from.width, to.height / from.height);
    const isLost = (point: LatLon): boolean =>
      shows(point, goal, from, 0) && !shows(point, viewAt(goal.zoom), to, EDGE_PX);
    return kept?.().some(isLost) ? Math.max(MIN_ZOOM, goal.zoom + Math.log2(share)) : goal.zoom;
  }

  function endGesture(from: Viewpoint, to: Viewpoint): void {
    gestureFrom = null;
    goal = to;
    // Pinching and wheeling shift the centre too, yet they are no pan.
    const zoomed = Math.abs(to.zoom - from.zoom) > ZOOM_NOISE;
    zoomChosen ||= zoomed;
    const { x, y } = offsetOf(from, to.centre);
    if (!zoomed && Math.hypot(x, y) > PAN_NOISE_PX) panListener?.();
    else if (zoomed && followed) go(viewAt(to.zoom), GLIDE_MS);
  }

  fit(initialPoints);

  return {
    state,
    fit(points, padding) {
      zoomChosen = true;
      fit(points, padding);
    },
    centre: ({ lat, lon }) => go({ centre: { lat, lon }, zoom: usefulZoom() }, GLIDE_MS),
    closeIn({ lat, lon }) {
      const before = zoomChosen ? usefulZoom() : COASTAL_ZOOM;
      zoomChosen = true;
      go({ centre: { lat, lon }, zoom: CLOSE_ZOOM }, 0);
      return () => {
        if (Math.abs(goal.zoom - CLOSE_ZOOM) <= ZOOM_NOISE) go(viewAt(before), 0);
      };
    },
    zoomBy(levels) {
      zoomChosen = true;
      go(viewAt(clamp(goal.zoom + levels, MIN_ZOOM, MAX_ZOOM)), GLIDE_MS);
    },
    keepInView(points) {
      kept = points;
      return () => (kept = null);
    },
    follow(position, courseDeg = null) {
      const starting = followed === null;
      const turned = courseDeg !== aheadDeg;
      followed = position;
      aheadDeg = courseDeg;
      if (!position) return;
      if (starting && zoomChosen) go(viewAt(usefulZoom()), GLIDE_MS);
      else if (starting) go(viewAt(COASTAL_ZOOM), 0);
      // A fix moves the boat by a pixel or so: gliding there would redraw all day for nothing.
      else if (!gestureFrom) go(viewAt(goal.zoom), turned ? GLIDE_MS : 0);
    },
    onPan(listener) {
      panListener = listener;
      return () => (panListener = null);
    },
    resize(size) {
      const before = shownSize;
      // A browser lays a hidden screen out at no size.
      shownSize = size.width > 0 && size.height > 0 ? size : null;
      if (!shownSize) return;
      const zoom = before ? zoomAfterResize(before, size) : goal.zoom;
      if (waitingFit) waitingFit();
      else if ((followed || zoom !== goal.zoom) && !gestureFrom) go(viewAt(zoom), 0);
      state.setState({ size });
    },
    attach(mover) {
      move = mover;
      mover(goal, 0);
      return () => {
        move = null;
        gestureFrom = null;
      };
    },
    moved(viewpoint, byUser) {
      if (byUser) gestureFrom ??= state.getState().viewpoint;
      state.setState({ viewpoint, moving: true });
    },
    settled(viewpoint) {
      state.setState({ viewpoint, moving: false });
      if (gestureFrom) endGesture(gestureFrom, viewpoint);
    },
  };
}
