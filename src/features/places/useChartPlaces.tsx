import { useEffect, useState, type ReactNode, type RefObject } from 'react';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { MARK_SYMBOLS, OWN_KINDS } from '../../lib/marks';
import type { Place } from '../../lib/route/goTo';
import type { ChartCamera } from '../../map/camera';
import type { ChartPress } from '../../map/ChartView';
import { GLYPHS } from '../../map/icons/glyphs';
import type { Overlay } from '../../map/overlay';
import type { Draggable } from '../../map/useDrag';
import { MenuSheet } from '../../ui';
import { ChartPrompt } from '../chart/ChartPrompt';
import type { MarkActions } from '../marks/useMarkActions';
import { harbourChoice, type Choice } from './choice';
import { useAim } from './useAim';
import { usePlaceLinks } from './usePlaceLinks';

export type ChartPlaces = {
  /** Brings a choice into view, where it can be moved before steering starts. */
  aimAt(choice: Choice | null): void;
  steerTo(place: Place): void;
  /** Tells whether the press was one on a mark, a harbour or for the target. */
  press(press: ChartPress): boolean;
  longPress(press: ChartPress): void;
  overlay: Overlay;
  draggable: Draggable | undefined;
  /** It goes after the chart, in the same parent. */
  prompt: ReactNode;
  menu: ReactNode;
};

/** What presses on a chart do with marks, harbours and go-to targets. */
export function useChartPlaces(
  camera: RefObject<ChartCamera | null>,
  marks: MarkActions,
  onAim?: () => void,
): ChartPlaces {
  const { harbours, mob } = useServices();
  const { t, format } = useWording();
  const { goTo } = usePlaceLinks();
  const { choice, setChoice, moveTo, overlay, draggable } = useAim();
  const [held, setHeld] = useState<LatLon | null>(null);
  const place = choice && choice.place;

  // A MOB needs the whole chart.
  useEffect(() => mob.state.subscribe(() => setChoice(null)), [mob, setChoice]);

  function aimAt(wanted: Choice | null): void {
    setChoice(wanted);
    onAim?.();
    if (wanted?.place) camera.current?.fit([wanted.place]);
  }

  function steerTo(to: Place): void {
    setChoice(null);
    goTo(to);
  }

  function press({ position, hit }: ChartPress): boolean {
    const harbour = hit?.kind === 'harbour' && harbours.get(hit.id);
    if (choice) moveTo(position);
    else if (harbour) aimAt(harbourChoice(harbour));
    else if (hit?.kind === 'mark') marks.open(hit.id);
    else return false;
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
      other={{ label: t('common.cancel'), onPress: () => setChoice(null) }}
      testID="aim"
    />
  );

  const menu = held && (
    <MenuSheet
      title={format.position(held)}
      onClose={() => setHeld(null)}
      items={[
        ...OWN_KINDS.map((kind) => ({
          label: t(`marks.${kind}.add`),
          icon: GLYPHS[MARK_SYMBOLS[kind][0]],
          onPress: () => marks.create(kind, held),
        })),
        {
          label: t('marks.goHere'),
          icon: 'navigation-variant-outline',
          onPress: () => steerTo({ ...held, id: null, name: null }),
        },
      ]}
    />
  );

  return {
    aimAt,
    steerTo,
    press,
    longPress: ({ position }) => setHeld(position),
    overlay,
    draggable,
    prompt,
    menu,
  };
}
