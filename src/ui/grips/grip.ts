import { Platform } from 'react-native';

type PagePoint = { pageX: number; pageY: number };

/** A browser also reports a pointer that was never pressed here, and cancels after each release. */
export type GripListener = {
  take(at: PagePoint): void;
  follow(at: PagePoint): void;
  release(): void;
  cancel(): void;
};

/** Keeps a browser from scrolling or selecting text during the drag. */
export const gripStyle = Platform.select({
  web: { cursor: 'grab', touchAction: 'none', userSelect: 'none' } as object,
});
