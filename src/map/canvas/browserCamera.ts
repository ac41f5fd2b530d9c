import type { Map } from 'maplibre-gl';

import type { Stop } from '../../lib/ports';
import type { Camera } from '../camera';
import { fromLngLat, type Viewpoint } from '../mercator';

/** Lets the camera move maplibre-gl, north-up, and tells it how the user does. */
export function connectCamera(map: Map, camera: Camera): Stop {
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  const viewpoint = (): Viewpoint => ({
    centre: fromLngLat(map.getCenter().toArray()),
    zoom: map.getZoom(),
  });
  let pressed = false;

  function settle(): void {
    if (!pressed && !map.isMoving()) camera.settled(viewpoint());
  }

  // Any order cancels a gesture, so the chart is the user's from the touch and not from the move.
  function press({ isPrimary, button }: PointerEvent): void {
    if (!isPrimary || button !== 0) return;
    pressed = true;
    camera.moved(viewpoint(), true);
  }

  function release({ isPrimary }: PointerEvent): void {
    if (!isPrimary || !pressed) return;
    pressed = false;
    settle();
  }

  const listening = new AbortController();
  const { signal } = listening;
  map.getCanvas().addEventListener('pointerdown', press, { signal });
  window.addEventListener('pointerup', release, { signal });
  window.addEventListener('pointercancel', release, { signal });
  const subscriptions = [
    map.on('move', (event) => camera.moved(viewpoint(), event.originalEvent !== undefined)),
    // A single notch of the wheel comes without its original event.
    map.on('zoomstart', (event) => camera.moved(viewpoint(), !('ordered' in event))),
    map.on('moveend', settle),
  ];
  const detach = camera.attach(({ centre, zoom }, duration) => {
    if (duration === 0) map.jumpTo({ center: centre, zoom }, { ordered: true });
    else map.easeTo({ center: centre, zoom, duration }, { ordered: true });
  });

  return () => {
    listening.abort();
    subscriptions.forEach((subscription) => subscription.unsubscribe());
    detach();
  };
}
