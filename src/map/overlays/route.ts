import type { LatLon, Waypoint } from '../../../contract/records';
import { gatesOf } from '../../lib/tide/gates';
import type { ChartColors } from '../../theme';
import { lineFeature, pointFeature } from '../features';
import { circleLayer, lineLayer, ringLayer } from '../layers';
import type { Overlay, OverlayLayer } from '../overlay';

type Emphasis = {
  /** The waypoint being steered to. It is filled, the leg to it is thick, and other legs fade. */
  activeIndex?: number;
  /** Where the thick leg starts instead, when the boat makes straight for that waypoint. */
  directFrom?: LatLon | null;
  /** The waypoint being edited. It is filled. */
  selectedId?: string | null;
  /** The boat is steering somewhere else, so the route is grey and dashed. */
  waiting?: boolean;
};

export function routeLayers(ink: ChartColors): OverlayLayer[] {
  return [
    lineLayer(['leg'], { 'line-color': ink.route, 'line-width': 3 }),
    lineLayer(['otherLeg'], { 'line-color': ink.route, 'line-width': 2.5, 'line-opacity': 0.65 }),
    lineLayer(['activeLeg'], { 'line-color': ink.route, 'line-width': 5 }),
    lineLayer(['guide'], { 'line-color': ink.route, 'line-width': 2, 'line-dasharray': [0.2, 3] }),
    ringLayer(['gate'], 14, ink.route),
    circleLayer(['waypoint'], {
      'circle-radius': 5,
      'circle-color': ink.halo,
      'circle-stroke-color': ink.route,
      'circle-stroke-width': 2.5,
    }),
    circleLayer(['filledWaypoint'], {
      'circle-radius': 9,
      'circle-color': ink.route,
      'circle-stroke-color': ink.halo,
      'circle-stroke-width': 2.5,
    }),
  ];
}

function waitingLayers(ink: ChartColors): OverlayLayer[] {
  return [
    lineLayer(['waitingLeg'], {
      'line-color': ink.stale,
      'line-width': 2,
      'line-dasharray': [4, 3],
    }),
    ringLayer(['waitingGate'], 14, ink.stale),
    circleLayer(['waitingWaypoint'], {
      'circle-radius': 4,
      'circle-color': ink.halo,
      'circle-stroke-color': ink.stale,
      'circle-stroke-width': 2,
    }),
  ];
}

/** A press finds kind "waypoint" with its id, or kind "leg" with the id of the waypoint it ends at. */
export function routeOverlay(
  waypoints: readonly Waypoint[],
  { activeIndex, directFrom, selectedId, waiting }: Emphasis = {},
): Overlay {
  const filled = (index: number): boolean =>
    index === activeIndex || waypoints[index].id === selectedId;
  const plainLeg = waiting ? 'waitingLeg' : activeIndex === undefined ? 'leg' : 'otherLeg';
  const plainWaypoint = waiting ? 'waitingWaypoint' : 'waypoint';
  const legs = waypoints.slice(1).map((to, index) =>
    lineFeature(waypoints[index], to, {
      kind: 'leg',
      id: to.id,
      look: index + 1 === activeIndex && !directFrom ? 'activeLeg' : plainLeg,
    }),
  );
  if (directFrom && activeIndex !== undefined) {
    legs.push(lineFeature(directFrom, waypoints[activeIndex], { look: 'activeLeg' }));
  }
  const points = waypoints.map((waypoint, index) =>
    pointFeature(waypoint, {
      kind: 'waypoint',
      id: waypoint.id,
      look: filled(index) ? 'filledWaypoint' : plainWaypoint,
    }),
  );
  const gates = gatesOf(waypoints).map((gate) =>
    pointFeature(gate, { look: waiting ? 'waitingGate' : 'gate' }),
  );
  return {
    id: 'route',
    features: [...legs, ...gates, ...points],
    labels: waypoints.map((waypoint, index) => ({
      position: waypoint,
      text: waypoint.name,
      ink: waiting ? 'stale' : 'label',
      urgent: filled(index),
    })),
    layers: (ink) => [...waitingLayers(ink), ...routeLayers(ink)],
  };
}

/** The line from the boat to its waypoint. Apart from the route, as each fix moves it. */
export function bearingOverlay(
  boat: LatLon | null,
  waypoint: LatLon | null,
  look: 'guide' | 'activeLeg' = 'guide',
): Overlay {
  const features = boat && waypoint ? [lineFeature(waypoint, boat, { look })] : [];
  return { id: 'bearing', features, layers: routeLayers };
}

/** A point on its way under the finger, tied to its neighbours. */
export function dragOverlay(held: { position: LatLon; neighbours: LatLon[] } | null): Overlay {
  const features = held
    ? [
        ...held.neighbours.map((from) => lineFeature(from, held.position, { look: 'guide' })),
        pointFeature(held.position, { look: 'filledWaypoint' }),
      ]
    : [];
  return { id: 'drag', features, layers: routeLayers };
}
