import type { Map } from 'maplibre-gl';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { LatLon } from '../../../contract/records';
import type { Stop } from '../../lib/ports';
import { fromLngLat } from '../mercator';
import { type CanvasProps, PRESS_SLOP_PX } from './props';

const LONG_PRESS_MS = 500;
const RIGHT_BUTTON = 2;

type Gestures = Pick<CanvasProps, 'drag' | 'onPress' | 'onLongPress'>;
type Contact = { down: PointerEvent; holdsPoint: boolean; timer: number };

/** maplibre-gl knows no long press and drags no features, so both are read from pointer events. */
function listen(map: Map, gestures: () => Gestures): Stop {
  const canvas = map.getCanvas();
  let contact: Contact | null = null;
  // Whether the last contact became something other than a press.
  let spent = false;

  const positionOf = ({ offsetX, offsetY }: MouseEvent): LatLon =>
    fromLngLat(map.unproject([offsetX, offsetY]).toArray());

  function end(outcome: 'drop' | 'cancel'): void {
    if (contact?.holdsPoint) gestures().drag?.[outcome]();
    clearTimeout(contact?.timer);
    contact = null;
  }

  function longPress(at: LatLon): void {
    const { onLongPress } = gestures();
    // People often hold a point for a moment before they drag it.
    if (!onLongPress || contact?.holdsPoint) return;
    spent = true;
    onLongPress(at);
  }

  function onDown(down: PointerEvent): void {
    end('cancel');
    spent = !down.isPrimary;
    const at = positionOf(down);
    if (down.button === RIGHT_BUTTON) longPress(at);
    if (!down.isPrimary || down.button !== 0) return;
    const holdsPoint = gestures().drag?.grab(at) ?? false;
    contact = { down, holdsPoint, timer: window.setTimeout(() => longPress(at), LONG_PRESS_MS) };
    canvas.setPointerCapture(down.pointerId);
  }

  function onMove({ clientX, clientY }: PointerEvent): void {
    if (!contact) return;
    const travel = { x: clientX - contact.down.clientX, y: clientY - contact.down.clientY };
    if (!spent && Math.hypot(travel.x, travel.y) < PRESS_SLOP_PX) return;
    spent = true;
    clearTimeout(contact.timer);
    if (contact.holdsPoint) gestures().drag?.move(travel);
  }

  function keepChartStill(event: { preventDefault(): void }): void {
    if (contact?.holdsPoint) event.preventDefault();
  }

  const listening = new AbortController();
  const { signal } = listening;
  const on = <Name extends keyof HTMLElementEventMap>(
    name: Name,
    listener: (event: HTMLElementEventMap[Name]) => void,
  ): void => canvas.addEventListener(name, listener, { signal });

  on('pointerdown', onDown);
  on('pointermove', onMove);
  on('pointerup', () => end('drop'));
  on('pointercancel', () => end('cancel'));
  on('contextmenu', (event) => event.preventDefault());
  on('click', (event) => spent || gestures().onPress(positionOf(event)));
  // Or the browser would click on whatever a long press has just opened under the finger.
  on('touchend', (event) => spent && event.cancelable && event.preventDefault());
  const subscriptions = [map.on('mousedown', keepChartStill), map.on('touchstart', keepChartStill)];

  return () => {
    listening.abort();
    subscriptions.forEach((subscription) => subscription.unsubscribe());
    clearTimeout(contact?.timer);
  };
}

export function useBrowserGestures(map: Map | undefined, gestures: Gestures): void {
  const latest = useLatestCallback(() => gestures);
  useEffect(() => map && listen(map, latest), [latest, map]);
}
