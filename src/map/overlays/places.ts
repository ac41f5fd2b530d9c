import type { LatLon } from '../../../contract/records';
import type { Harbour } from '../../lib/harbour';
import { ALL_SYMBOLS, symbolOf, type OwnMark } from '../../lib/marks';
import type { ChartColors } from '../../theme';
import { lineFeature, pointFeature } from '../features';
import { circleLayer, iconLayer, ringLayer } from '../layers';
import type { Overlay, OverlayLayer } from '../overlay';
import { routeLayers } from './route';

const HARBOUR_TYPES: Harbour['type'][] = ['port', 'town'];

function markLayers(ink: ChartColors): OverlayLayer[] {
  return [
    circleLayer(ALL_SYMBOLS, {
      'circle-radius': 11,
      'circle-color': ink.label,
      'circle-stroke-color': ink.halo,
      'circle-stroke-width': 1.5,
    }),
    ...ALL_SYMBOLS.map((symbol) => iconLayer([symbol], symbol, { 'icon-color': ink.halo })),
  ];
}

/** Marks and harbour entries. A press finds kind "mark" with the mark's id. */
export function marksOverlay(
  marks: readonly OwnMark[],
  nameOf: (mark: OwnMark) => string,
  pressable: (mark: OwnMark) => boolean = () => true,
): Overlay {
  return {
    id: 'marks',
    features: marks.map((mark) =>
      pointFeature(mark, {
        ...(pressable(mark) && { kind: 'mark', id: mark.id }),
        look: symbolOf(mark),
      }),
    ),
    labels: marks.map((mark) => ({ position: mark, text: nameOf(mark), ink: 'label' })),
    layers: markLayers,
  };
}

/** Fainter than the skipper's own marks, as they are approximate. A press finds kind "harbour". */
export function harboursOverlay(harbours: readonly Harbour[]): Overlay {
  return {
    id: 'harbours',
    features: harbours.map((harbour) =>
      pointFeature(harbour, { kind: 'harbour', id: harbour.id, look: harbour.type }),
    ),
    labels: harbours.map((harbour) => ({ position: harbour, text: harbour.name, ink: 'stale' })),
    layers: (ink) =>
      HARBOUR_TYPES.map((type) => iconLayer([type], type, { 'icon-color': ink.stale })),
  };
}

type Goal = {
  to: LatLon;
  from?: LatLon | null;
  /** Null where a mark stands there, with a symbol and a name of its own. */
  label: string | null;
};

/** A ringed point that is picked or steered to, and the leg to it once there is one. */
export function goalOverlay(id: string, goal: Goal | null): Overlay {
  const layers = (ink: ChartColors): OverlayLayer[] => [
    ...routeLayers(ink),
    ringLayer(['goal'], 16, ink.route),
  ];
  if (!goal) return { id, features: [], labels: [], layers };
  const { to, from, label } = goal;
  return {
    id,
    features: [
      pointFeature(to, { look: 'goal' }),
      ...(from ? [lineFeature(from, to, { look: 'activeLeg' })] : []),
      ...(label ? [pointFeature(to, { look: 'filledWaypoint' })] : []),
    ],
    labels: label ? [{ position: to, text: label, ink: 'label', urgent: true }] : [],
    layers,
  };
}
