import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

/** Longer than the pause in a double tap, and shorter than it takes to read what has appeared. */
const SHIELD_MS = 500;
/** How far from the first tap a second one lands on a moving boat. */
const REACH = 48;
/** Less than the way to the next control's label, so that neighbours and MOB stay live. */
const OVERHANG = 8;
const FINGERTIP = 16;

type Box = { left: number; top: number; right: number; bottom: number };
/** Keys and screen readers press without a place, and so are never held back. */
type Spot = { pageX?: number; pageY?: number };

const shield = createStore<{ box: Box | null }>(() => ({ box: null }));
let touched: { spot: Spot; at: number } | null = null;

function holds(box: Box, { pageX = NaN, pageY = NaN }: Spot): boolean {
  return pageX > box.left && pageX < box.right && pageY > box.top && pageY < box.bottom;
}

/** A busy phone takes a second tap before it has drawn the shield. */
export function isShielded(spot: Spot): boolean {
  const { box } = shield.getState();
  return box !== null && holds(box, spot);
}

/** Keeps a second tap from whatever this one brings under the finger. */
export function shieldTap(spot: Spot, bounds?: Box): void {
  const { pageX, pageY } = spot;
  if (!pageX || !pageY) return;
  const control =
    bounds && holds(bounds, spot)
      ? bounds
      : {
          left: pageX - FINGERTIP,
          top: pageY - FINGERTIP,
          right: pageX + FINGERTIP,
          bottom: pageY + FINGERTIP,
        };
  shield.setState({
    box: {
      left: Math.max(pageX - REACH, control.left - OVERHANG),
      top: Math.max(pageY - REACH, control.top - OVERHANG),
      right: Math.min(pageX + REACH, control.right + OVERHANG),
      bottom: Math.min(pageY + REACH, control.bottom + OVERHANG),
    },
  });
}

/** For what a tap on something other than a control brings up, as a tap on the chart does. */
export function shieldLastTouch(): void {
  if (touched && performance.now() - touched.at < SHIELD_MS && !isShielded(touched.spot)) {
    shieldTap(touched.spot);
  }
}

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  touched = { spot: { pageX, pageY }, at: performance.now() };
  return false;
}

function Shield(): ReactNode {
  const { box } = useStore(shield);
  useEffect(() => {
    const timer = box && setTimeout(() => shield.setState({ box: null }), SHIELD_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [box]);
  if (!box) return null;
  const { left, top, right, bottom } = box;
  return (
    <View
      onStartShouldSetResponder={() => true}
      collapsable={false}
      testID="tap-shield"
      style={[styles.shield, { left, top, width: right - left, height: bottom - top }]}
    />
  );
}

/** Lays an unseen cover over each tap for a moment. It must fill the window. */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={noteTouch} style={styles.fill}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: {
    position: 'absolute',
    ...Platform.select({ web: { position: 'fixed', userSelect: 'none' } as object }),
  },
});
