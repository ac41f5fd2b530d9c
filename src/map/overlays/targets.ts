import type { Feature } from 'geojson';

import type { LatLon } from '../../../contract/records';
import type { Target } from '../../lib/ais/target';
import { reliableCourseDeg } from '../../lib/fix';
import type { ChartColors } from '../../theme';
import { pointFeature } from '../features';
import { circleLayer, iconLayer, lineLayer, ringLayer } from '../layers';
import type { Label, Overlay, OverlayLayer } from '../overlay';
import { beaconLayers } from './distress';
import { courseVector } from './vector';

/** Up to this many, handing the renderer all of them each second costs little. */
const CROWD = 100;

type TargetInk = 'ais' | 'danger' | 'stale';
type ByStanding = ['match', ['get', 'standing'], 'danger', string, 'stale', string, string];

function byStanding({ ais, danger, stale }: Record<TargetInk, string>): ByStanding {
  return ['match', ['get', 'standing'], 'danger', danger, 'stale', stale, ais];
}

function layers(ink: ChartColors): OverlayLayer[] {
  const outline = byStanding(ink);
  const fill = byStanding({ ais: ink.halo, danger: ink.danger, stale: ink.halo });
  const hull = { 'icon-color': fill, 'icon-halo-color': outline, 'icon-halo-width': 1.8 };
  const dashed = { 'line-width': 1.5, 'line-dasharray': [2.5, 3] };
  return [
    lineLayer(['vector'], { ...dashed, 'line-color': ink.ais }),
    lineLayer(['dangerVector'], { ...dashed, 'line-color': ink.danger }),
    ringLayer(['dangerRing'], 19, ink.danger),
    ringLayer(['selectedRing'], 24, ink.boat),
    iconLayer(['aid'], 'diamond', hull),
    circleLayer(['noHeading'], {
      'circle-radius': 4.5,
      'circle-color': fill,
      'circle-stroke-color': outline,
      'circle-stroke-width': 2,
    }),
    iconLayer(['ship'], 'ship', hull),
    iconLayer(['aircraft'], 'aircraft', hull),
    iconLayer(['lost'], 'cross', { 'icon-color': ink.stale }),
    ...beaconLayers(ink),
  ];
}

function standingOf({ kind, dangerous, lost }: Target): TargetInk {
  if (kind === 'beacon' || dangerous) return 'danger';
  return lost ? 'stale' : 'ais';
}

function symbolOf(target: Target): { look: string; rotationDeg?: number } {
  if (target.kind === 'aircraft') return { look: 'aircraft', rotationDeg: target.cogDeg ?? 0 };
  if (target.kind !== 'ship') return { look: target.kind };
  const rotationDeg = target.headingDeg ?? reliableCourseDeg(target);
  return rotationDeg === null ? { look: 'noHeading' } : { look: 'ship', rotationDeg };
}

function targetFeatures(target: Target, position: LatLon, selected: boolean): Feature[] {
  const { kind, mmsi, lost, dangerous } = target;
  const standing = standingOf(target);
  const features: Feature[] = [
    pointFeature(position, { kind: 'target', id: mmsi, standing, ...symbolOf(target) }),
  ];
  if (kind === 'ship' && !lost) {
    features.push(...courseVector(position, target, dangerous ? 'dangerVector' : 'vector'));
  }
  if (lost && kind !== 'beacon') features.push(pointFeature(position, { look: 'lost' }));
  if (dangerous) features.push(pointFeature(position, { look: 'dangerRing' }));
  if (selected) features.push(pointFeature(position, { look: 'selectedRing' }));
  return features;
}

/** AIS targets. A press finds kind "target" with its MMSI. */
export function targetsOverlay(
  targets: readonly Target[],
  selectedMmsi: string | null,
  nameOf: (target: Target) => string,
): Overlay {
  const features: Feature[] = [];
  const labels: Label[] = [];
  for (const target of targets) {
    const { position } = target;
    if (!position) continue;
    const selected = target.mmsi === selectedMmsi;
    const urgent = selected || target.dangerous;
    features.push(...targetFeatures(target, position, selected));
    // A beacon is named by its distress mark, and a bare MMSI is worth its room only when urgent.
    if (target.kind !== 'beacon' && (target.name !== null || urgent)) {
      labels.push({ position, text: nameOf(target), ink: standingOf(target), urgent });
    }
  }
  return { id: 'targets', features, labels, layers, crowded: targets.length > CROWD };
}
