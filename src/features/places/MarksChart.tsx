import { useMemo, type ReactNode, type RefObject } from 'react';
import { useStore } from 'zustand';

import { useOwnMarks } from '../../hooks/useOwnMarks';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { OwnMark } from '../../lib/marks';
import type { ChartCamera } from '../../map/camera';
import { ChartView } from '../../map/ChartView';
import { goalOverlay } from '../../map/overlays/places';
import { markName } from '../../presenters/placeNames';
import { InsetsTaken } from '../../ui';
import { ChartControls } from '../chart/ChartControls';
import { ChartPrompt } from '../chart/ChartPrompt';
import { homeWaters } from '../chart/homeWaters';
import { useRuler } from '../chart/ruler/useRuler';
import { useBoatOverlay } from '../chart/useBoatOverlay';
import { useFitButton } from '../chart/useFitButton';
import type { ChartPlaces } from './useChartPlaces';
import { useMarksOverlay } from './useMarksOverlay';

type Props = {
  camera: RefObject<ChartCamera | null>;
  places: ChartPlaces;
  /** The mark picked in the list. */
  selected: OwnMark | null;
  onOpen: (id: string) => void;
  onDeselect: () => void;
};

/** The chart beside the list of marks. */
export function MarksChart({ camera, places, selected, onOpen, onDeselect }: Props): ReactNode {
  const services = useServices();
  const wording = useWording();
  const { t, format } = wording;
  const { fix } = useStore(services.position.state);
  const marks = useOwnMarks();
  const ruler = useRuler();
  const fit = useFitButton('marks.showAll', camera, marks);
  const overlays = [
    useMarksOverlay(),
    useMemo(() => goalOverlay('selected', selected && { to: selected, label: null }), [selected]),
    useBoatOverlay(),
    places.overlay,
    ...ruler.overlays,
  ];
  const home = fix ? [fix] : homeWaters(services);

  return (
    <InsetsTaken left>
      <ChartView
        ref={camera}
        withHarbours
        overlays={overlays}
        initialPoints={marks.length > 0 ? marks : home}
        draggable={places.draggable}
        onPress={(press) => {
          onDeselect();
          places.press(press);
        }}
        onLongPress={places.longPress}
        {...ruler.gestures}
      >
        <ChartControls camera={camera} buttons={[...ruler.buttons, fit]} />
        {ruler.card || places.offer}
      </ChartView>
      {selected && !ruler.measuring && (
        <ChartPrompt
          title={markName(selected, wording)}
          text={format.position(selected)}
          main={{ label: t('marks.goHere'), onPress: () => places.steerTo(selected) }}
          other={{ label: t('marks.details'), onPress: () => onOpen(selected.id) }}
          testID="selected-mark"
        />
      )}
      {!ruler.measuring && places.prompt}
      {places.menu}
    </InsetsTaken>
  );
}
