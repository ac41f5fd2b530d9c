import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { swingOf, type SwingStatus, type Swing } from '../../../lib/anchor/swing';
import type { ColorName } from '../../../theme';

const LIGHTS: Record<SwingStatus, ColorName> = {
  off: 'muted',
  noFix: 'port',
  poorFix: 'warning',
  inside: 'starboard',
  edge: 'warning',
  outside: 'port',
};

/** How the boat lies to its anchor now, and the colour that says so. */
export function useSwing(): Swing & { light: ColorName } {
  const { anchor, position } = useServices();
  const watch = useStore(anchor.state);
  const liveFix = useStore(position.state, ({ fix, live }) => (live && watch.point ? fix : null));
  const swing = swingOf(watch, liveFix);
  return { ...swing, light: LIGHTS[swing.standing] };
}
