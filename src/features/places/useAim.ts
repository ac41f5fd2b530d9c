import { useMemo, useState } from 'react';

import type { LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import type { Overlay } from '../../map/overlay';
import { goalOverlay } from '../../map/overlays/places';
import type { Draggable } from '../../map/useDrag';
import type { Choice } from './choice';

type Aim = {
  choice: Choice | null;
  setChoice(choice: Choice | null): void;
  moveTo(position: LatLon): void;
  overlay: Overlay;
  draggable: Draggable | undefined;
};

/** A choice that is shown on a chart, where it can be moved before it is taken. */
export function useAim(): Aim {
  const { t } = useWording();
  const [choice, setChoice] = useState<Choice | null>(null);
  const place = choice && choice.place;
  const label = place?.name ?? t('marks.target');

  function moveTo({ lat, lon }: LatLon): void {
    setChoice(
      (now) => now && { ...now, place: { id: null, name: now.place?.name ?? null, lat, lon } },
    );
  }

  return {
    choice,
    setChoice,
    moveTo,
    overlay: useMemo(() => goalOverlay('aim', place && { to: place, label }), [place, label]),
    draggable: place
      ? { points: [{ ...place, id: 'aim' }], onDrop: (_, at) => moveTo(at) }
      : undefined,
  };
}
