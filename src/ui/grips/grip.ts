import { Platform } from 'react-native';

export type PagePoint = { pageX: number; pageY: number };

/** A browser also reports a pointer that was never pressed here, and cancels after each release. */
export type GripListener = {
  /** `inGripPx` is how far down the grip the pointer is. */
  take(at: PagePoint, inGripPx: number): void;
  follow(at: PagePoint): void;
  release(at: PagePoint): void;
  cancel(): void;
};

/** Keeps a browser from scrolling or selecting text during the drag. */
export const gripStyle = Platform.select({
  web: { cursor: 'grab', touchAction: 'none', userSelect: 'none' } as object,
});
