import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useLayout } from '../../hooks/useLayout';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { ChartCamera } from '../../map/camera';
import { type ChartPress, ChartView } from '../../map/ChartView';
import type { Hit } from '../../map/overlay';
import type { Services } from '../../services/startServices';
import { Sheet } from '../../ui';
import { BesideSmallChart } from '../chart/BesideSmallChart';
import { ChartControls } from '../chart/ChartControls';
import { homeWaters } from '../chart/homeWaters';
import { KeepAwake } from '../chart/KeepAwake';
import { useRuler } from '../chart/ruler/useRuler';
import { useEncounterView } from '../chart/useEncounterView';
import { useFollowing } from '../chart/useFollowing';
import { useFraming, type ChartRequest } from '../chart/useFraming';
import type { Choice } from '../places/choice';
import { PlaceChooser } from '../places/PlaceChooser';
import { useChartPlaces } from '../places/useChartPlaces';
import { useMarkActions } from '../places/useMarkActions';
import { useRequestedPlace } from '../places/useRequestedPlace';
import { NightControls } from '../settings/NightControls';
import { useChartWind } from '../weather/wind/useChartWind';
import { useLiveOverlays } from './useLiveOverlays';

type Props = {
  request: ChartRequest;
  onShowTarget: (mmsi: string | null) => void;
  /** The status pills. */
  children?: ReactNode;
};

function mmsiOf(hit: Hit | null, { marks }: Services): string | null {
  if (hit?.kind === 'distress') return marks.get(hit.id)?.beacon?.mmsi ?? null;
  return hit?.kind === 'target' ? hit.id : null;
}

export function CockpitChart({ request, onShowTarget, children }: Props): ReactNode {
  const services = useServices();
  const { helm, lookout, mob, settings } = services;
  const { t } = useWording();
  const { openMob, openDistress } = useOpenScreen();
  const overlays = useLiveOverlays();
  const { desktop, navigation } = useLayout();
  const ruler = useRuler(desktop);
  // On a phone, the full set of buttons would spill over the encounter.
  const fewButtons = useStore(
    lookout.state,
    ({ selectedMmsi }) => selectedMmsi !== null && navigation !== 'rail',
  );
  const wind = useChartWind(useStore(helm.state, ({ passage }) => passage?.waypoints));
  const camera = useRef<ChartCamera>(null);
  const following = useFollowing();
  const [dimming, setDimming] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const markActions = useMarkActions('cockpit');
  const places = useChartPlaces(camera, markActions, following.set);

  useRequestedPlace(request, places.aimAt);
  useFraming(request, (points) => {
    following.set(false);
    camera.current?.fit(points);
  });
  useEncounterView(request.target, camera, following.pause, onShowTarget);

  // A MOB brings the chart back to the boat, close enough to see the way back, until it ends.
  const mobPosition = useStore(mob.state, ({ event }) => event && event.position);
  useEffect(() => {
    if (mobPosition) return camera.current?.closeIn(mobPosition);
  }, [mobPosition]);

  function select(press: ChartPress): void {
    if (places.press(press)) return;
    const { hit } = press;
    const mmsi = mmsiOf(hit, services);
    if (hit?.kind === 'mob') return openMob();
    if (hit?.kind === 'distress' && !mmsi) return openDistress();
    onShowTarget(mmsi);
  }

  // Only a mark is known to be where the skipper wants it. The rest is seen on the chart first.
  function take(choice: Choice): void {
    if (choice.source === 'mark' && choice.place) places.steerTo(choice.place);
    else places.aimAt(choice);
  }

  function goToNight(): void {
    settings.update({ night: true });
    setDimming(true);
  }

  return (
    <>
      <ChartView
        ref={camera}
        withHarbours
        overlays={[...wind.overlays, ...overlays, places.overlay, ...ruler.overlays]}
        draggable={places.draggable}
        initialPoints={homeWaters(services)}
        onPress={select}
        onLongPress={places.longPress}
        {...following.props}
        {...wind.props}
        {...ruler.gestures}
      >
        <ChartControls
          withWind
          camera={camera}
          buttons={
            fewButtons
              ? [following.button]
              : [
                  ...ruler.buttons,
                  {
                    testID: 'chart-night',
                    icon: 'weather-night',
                    label: t('settings.night.title'),
                    onPress: goToNight,
                  },
                  following.button,
                  {
                    testID: 'chart-go-to',
                    icon: 'navigation-variant-outline',
                    label: t('marks.goTo'),
                    onPress: () => setChoosing(true),
                  },
                ]
          }
        >
          {children}
        </ChartControls>
        {ruler.card || places.offer}
      </ChartView>
      {places.prompt && <BesideSmallChart>{places.prompt}</BesideSmallChart>}
      {places.menu}
      {markActions.sheets}
      {choosing && (
        <PlaceChooser title={t('marks.goTo')} onChoose={take} onClose={() => setChoosing(false)} />
      )}
      <KeepAwake />
      {dimming && (
        <Sheet title={t('settings.night.title')} onClose={() => setDimming(false)}>
          <NightControls />
        </Sheet>
      )}
    </>
  );
}
