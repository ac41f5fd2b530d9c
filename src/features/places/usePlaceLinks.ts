import { CommonActions, useNavigation } from '@react-navigation/native';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { goToPlace, type Place } from '../../lib/route/goTo';
import { useToast } from '../../ui';
import type { ChartRequest } from '../chart/useFraming';

type PlaceLinks = {
  showMark(id: string): void;
  showHarbour(id: string): void;
  showPosition(position: LatLon): void;
  /** Starts steering, unless a MOB is running. A distress mark is steered to as one. */
  goTo(place: Place): void;
};

/** Leads to a place on the cockpit's chart, from any screen. */
export function usePlaceLinks(): PlaceLinks {
  const navigation = useNavigation();
  const { helm, marks } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const toChart = (request: ChartRequest): void =>
    navigation.dispatch(CommonActions.navigate('Chart', request));
  return {
    showMark: (mark) => toChart({ mark }),
    showHarbour: (harbour) => toChart({ harbour }),
    showPosition: ({ lat, lon }) => toChart({ at: `${lat},${lon}` }),
    goTo(place) {
      if (helm.state.getState().goTo?.kind === 'mob') {
        return toast({ text: t('distress.mobFirst'), atTop: true });
      }
      const mark = place.id === null ? undefined : marks.get(place.id);
      helm.goTo(mark?.kind === 'distress' ? { kind: 'distress', to: mark } : goToPlace(place));
      toChart({});
    },
  };
}
