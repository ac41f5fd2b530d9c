import { useEffect, useState, type ReactNode, type RefObject } from 'react';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Harbour } from '../../lib/harbour';
import { MARK_SYMBOLS, OWN_KINDS } from '../../lib/marks';
import type { Place } from '../../lib/route/goTo';
import type { ChartCamera } from '../../map/camera';
import type { ChartPress } from '../../map/ChartView';
import { GLYPHS } from '../../map/icons/glyphs';
import type { Overlay } from '../../map/overlay';
import type { Draggable } from '../../map/useDrag';
import { Card } from '../../ui';
import { ChartPrompt } from '../chart/ChartPrompt';
import { harbourChoice, type Choice } from './choice';
import { HarbourOffer } from './HarbourOffer';
import { PlaceSheet } from './PlaceSheet';
import { useAim } from './useAim';
import type { MarkActions } from './useMarkActions';
import { usePlaceLinks } from './usePlaceLinks';
import { WayFigures } from './WayFigures';

export type ChartPlaces = {
  /** Brings a choice into view, where it can be moved before steering starts. */
  aimAt(choice: Choice | null): void;
  steerTo(place: Place): void;
  /** Tells whether the press was one on a mark, a harbour or for the target. */
  press(press: ChartPress): boolean;
  longPress(press: ChartPress): void;
  overlay: Overlay;
  draggable: Draggable | undefined;
  /** It goes inside the chart. */
  offer: ReactNode;
  /** It goes after the chart, in the same parent. */
  prompt: ReactNode;
  menu: ReactNode;
};

/** What presses on a chart do with marks, harbours and go-to targets. */
export function useChartPlaces(
  camera: RefObject<ChartCamera | null>,
  marks: MarkActions,
  /** Told to leave the boat for a choice, and to return if that is cancelled. */
  setFollowing?: (on: boolean) => void,
): ChartPlaces {
  const { harbours, mob } = useServices();
  const { t, format } = useWording();
  const { goTo } = usePlaceLinks();
  const { choice, setChoice, moveTo, overlay, draggable } = useAim();
  const [held, setHeld] = useState<LatLon | null>(null);
  const [tapped, setTapped] = useState<Harbour | null>(null);
  const place = choice && choice.place;

  // A MOB needs the whole chart.
  useEffect(() => mob.state.subscribe(() => setChoice(null)), [mob, setChoice]);

  function aimAt(wanted: Choice | null): void {
    setChoice(wanted);
    setTapped(null);
    setFollowing?.(false);
    if (wanted?.place) camera.current?.fit([wanted.place]);
  }

  function cancel(): void {
    setChoice(null);
    setFollowing?.(true);
  }

  function steerTo(to: Place): void {
    setChoice(null);
    goTo(to);
  }

  function press({ position, hit }: ChartPress): boolean {
    const harbour =
      !choice && hit?.kind === 'harbour' && harbours.state.getState().value?.get(hit.id);
    setTapped(harbour || null);
    if (choice) moveTo(position);
    else if (hit?.kind === 'mark') marks.open(hit.id);
    else return Boolean(harbour);
    return true;
  }

  const prompt = choice && (
    <ChartPrompt
      title={place ? (place.name ?? format.position(place)) : t('marks.onChart')}
      text={t(place && choice.source !== 'mark' ? `marks.aim.${choice.source}` : 'marks.aim.first')}
      main={{
        label: t('marks.goHere'),
        disabled: !place,
        onPress: () => place && steerTo(place),
      }}
      other={{ label: t('common.cancel'), onPress: cancel }}
      testID="aim"
    />
  );

  const offer = tapped && (
    <HarbourOffer
      harbour={tapped}
      onTake={() => aimAt(harbourChoice(tapped))}
      onLapse={() => setTapped(null)}
    />
  );

  const menu = held && (
    <PlaceSheet
      title={format.position(held)}
      onClose={() => setHeld(null)}
      actions={[
        {
          label: t('marks.goHere'),
          icon: 'navigation-variant-outline',
          onPress: () => steerTo({ ...held, id: null, name: null }),
        },
        ...OWN_KINDS.map((kind) => ({
          label: t(`marks.${kind}.add`),
          icon: GLYPHS[MARK_SYMBOLS[kind][0]],
          onPress: () => marks.create(kind, held),
        })),
      ]}
      testID="held-place"
    >
      <Card>
        <WayFigures to={held} />
      </Card>
    </PlaceSheet>
  );

  return {
    aimAt,
    steerTo,
    press,
    longPress: ({ position }) => setHeld(position),
    overlay,
    draggable,
    offer,
    prompt,
    menu,
  };
}
