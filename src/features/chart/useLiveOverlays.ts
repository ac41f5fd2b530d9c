import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { beaconTitle } from '../../i18n/alarmText';
import type { Passage } from '../../lib/route/passage';
import type { Overlay } from '../../map/overlay';
import { boatOverlay } from '../../map/overlays/boat';
import { distressOverlay } from '../../map/overlays/distress';
import { encountersOverlay } from '../../map/overlays/encounters';
import { bearingOverlay, routeOverlay } from '../../map/overlays/route';
import { targetsOverlay } from '../../map/overlays/targets';
import { targetName } from '../ais/targetWords';

function passageOverlay(passage: Passage | null): Overlay {
  if (passage?.stage !== 'steering') return routeOverlay(passage?.waypoints ?? []);
  const { waypoints, toIndex, directFrom } = passage;
  return routeOverlay(waypoints, { activeIndex: toIndex, directFrom });
}

/** All that the cockpit draws. Each overlay is made anew only when its own input changes. */
export function useLiveOverlays(): Overlay[] {
  const { position, helm, lookout, marks } = useServices();
  const wording = useWording();
  const { fix, live } = useStore(position.state);
  const passage = useStore(helm.state, (state) => state.passage);
  const { targets, selectedMmsi } = useStore(lookout.state);
  const { items: allMarks } = useStore(marks.state);
  const liveFix = live ? fix : null;
  const waypoint = passage?.stage === 'steering' ? passage.waypoints[passage.toIndex] : null;

  return [
    useMemo(() => passageOverlay(passage), [passage]),
    useMemo(() => bearingOverlay(liveFix, waypoint), [liveFix, waypoint]),
    useMemo(
      () => encountersOverlay(liveFix, targets, (side) => wording.t(`ais.passes.${side}`)),
      [liveFix, targets, wording],
    ),
    useMemo(
      () => targetsOverlay(targets, selectedMmsi, (target) => targetName(target, wording)),
      [targets, selectedMmsi, wording],
    ),
    useMemo(
      () =>
        distressOverlay(
          allMarks.filter(({ kind }) => kind === 'distress'),
          ({ name, beacon }) =>
            name ?? (beacon ? beaconTitle(beacon, wording) : wording.t('chart.distress')),
        ),
      [allMarks, wording],
    ),
    useMemo(() => boatOverlay(fix, !live), [fix, live]),
  ];
}
