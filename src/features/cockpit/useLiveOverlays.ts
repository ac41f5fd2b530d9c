import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useDistressMarks } from '../../hooks/useDistressMarks';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Passage } from '../../lib/route/passage';
import type { Overlay } from '../../map/overlay';
import { anchorOverlay } from '../../map/overlays/anchor';
import { distressOverlay } from '../../map/overlays/distress';
import { encountersOverlay } from '../../map/overlays/encounters';
import { mobOverlay } from '../../map/overlays/mob';
import { goalOverlay } from '../../map/overlays/places';
import { bearingOverlay, routeOverlay } from '../../map/overlays/route';
import { targetsOverlay } from '../../map/overlays/targets';
import { trackOverlay, tripOverlay } from '../../map/overlays/track';
import { distressName, goToName } from '../../presenters/placeNames';
import { targetName } from '../ais/targetWords';
import { useBoatOverlay } from '../chart/useBoatOverlay';
import { useShownTrip } from '../logbook/trips/useTrip';
import { useTripLine } from '../logbook/trips/useTripLine';
import { useMarksOverlay } from '../places/useMarksOverlay';

function passageOverlay(passage: Passage | null, waiting: boolean): Overlay {
  if (passage?.stage !== 'steering') return routeOverlay(passage?.waypoints ?? [], { waiting });
  const { waypoints, toIndex, directFrom } = passage;
  return routeOverlay(waypoints, { activeIndex: toIndex, directFrom });
}

/** All that the cockpit draws. Each overlay is made anew only when its own input changes. */
export function useLiveOverlays(): Overlay[] {
  const { position, anchor, helm, lookout, mob, recorder } = useServices();
  const wording = useWording();
  const { fix, live } = useStore(position.state);
  const passage = useStore(helm.state, (state) => state.passage);
  const waiting = useStore(helm.state, ({ goTo }) => goTo !== null);
  const { targets, selectedMmsi } = useStore(lookout.state);
  const leg = useStore(helm.state, ({ goTo }) => (goTo?.kind === 'place' ? goTo : null));
  const point = useStore(helm.state, ({ goTo }) => goTo && goTo.to);
  const mobPosition = useStore(mob.state, ({ event }) => event && event.position);
  const distressMarks = useDistressMarks();
  const anchorWatch = useStore(anchor.state);
  const { settled, tail } = useStore(recorder.state);
  const shownTrip = useTripLine(useShownTrip());
  const liveFix = live ? fix : null;
  const waypoint = passage?.stage === 'steering' ? passage.waypoints[passage.toIndex] : null;

  return [
    useMemo(() => tripOverlay(shownTrip, 'earlier'), [shownTrip]),
    useMemo(() => trackOverlay('settled', settled), [settled]),
    useMemo(() => trackOverlay('tail', [tail]), [tail]),
    useMemo(() => anchorOverlay(anchorWatch), [anchorWatch]),
    useMemo(() => passageOverlay(passage, waiting), [passage, waiting]),
    useMarksOverlay(),
    useMemo(
      () =>
        goalOverlay('go-to', leg && { ...leg, label: leg.to.id ? null : goToName(leg, wording) }),
      [leg, wording],
    ),
    useMemo(
      () => bearingOverlay(liveFix, point ?? waypoint, point && !leg ? 'activeLeg' : 'guide'),
      [liveFix, leg, point, waypoint],
    ),
    useMemo(
      () => encountersOverlay(liveFix, targets, (side) => wording.t(`ais.passes.${side}`)),
      [liveFix, targets, wording],
    ),
    useMemo(
      () => targetsOverlay(targets, selectedMmsi, (target) => targetName(target, wording)),
      [targets, selectedMmsi, wording],
    ),
    useMemo(
      () => distressOverlay(distressMarks, (mark) => distressName(mark, wording)),
      [distressMarks, wording],
    ),
    useMemo(() => mobOverlay(mobPosition, wording.t('mob.short')), [mobPosition, wording]),
    useBoatOverlay(),
  ];
}
