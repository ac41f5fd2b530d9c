import type { LatLon } from '../../../contract/records';
import type { Camera } from '../camera';
import type { Scene } from '../scene';
import type { Drag } from '../useDrag';

/** A finger that wanders less than this is still pressing, as it does on a moving deck. */
export const PRESS_SLOP_PX = 8;

/** What the phone's renderer and the browser's both take. */
export type CanvasProps = {
  scene: Scene;
  camera: Camera;
  drag: Drag | null;
  /** Another screen is in front. */
  hidden: boolean;
  /** Names the chart for screen readers. */
  label: string;
  onPress(position: LatLon): void;
  onLongPress?(position: LatLon): void;
  /** Nothing can be drawn at all, as without WebGL. */
  onFail(): void;
};
