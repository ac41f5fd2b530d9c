import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import { type RefObject, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import type { ChartCamera } from '../../map/camera';
import type { Services } from '../../services/startServices';

/** Both boats, and where a dangerous one will be closest. */
function pointsOf(mmsi: string, { lookout, position }: Services): LatLon[] {
  const target = lookout.state.getState().targets.find((each) => each.mmsi === mmsi);
  if (!target?.position) return [];
  const { fix } = position.state.getState();
  const closest = target.dangerous ? target.encounter : null;
  return [fix, target.position, closest?.own, closest?.target].filter((point) => !!point);
}

/** Frames a requested target with the boat until its card closes, and keeps the card from crowding them out. */
export function useEncounterView(
  requested: string | undefined,
  camera: RefObject<ChartCamera | null>,
  pauseFollowing: (paused: boolean) => void,
  showTarget: (mmsi: string) => void,
): void {
  const services = useServices();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const selected = useStore(services.lookout.state, ({ selectedMmsi }) => selectedMmsi);

  useEffect(() => {
    if (selected) return camera.current?.keepInView(() => pointsOf(selected, services));
    pauseFollowing(false);
  }, [selected, camera, services, pauseFollowing]);

  const frame = useLatestCallback((mmsi: string) => {
    const points = pointsOf(mmsi, services);
    showTarget(mmsi);
    pauseFollowing(points.length > 0);
    camera.current?.fit(points);
  });

  useEffect(() => {
    if (!requested) return;
    frame(requested);
    navigation.setParams({ target: undefined });
  }, [requested, navigation, frame]);
}
