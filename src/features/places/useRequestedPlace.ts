import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { latLonSchema } from '../../../contract/records';
import { useLatePart } from '../../hooks/useLatePart';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { useToast } from '../../ui';
import type { ChartRequest } from '../chart/useFraming';
import { harbourChoice, positionChoice, type Choice } from './choice';

/** Calls `show` with the harbour or position that a screen or a link asked for. */
export function useRequestedPlace(
  { harbour, at }: ChartRequest,
  show: (choice: Choice) => void,
): void {
  const { value: harbours, failed } = useLatePart(useServices().harbours);
  const { t } = useWording();
  const toast = useToast();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const showChoice = useLatestCallback(show);

  useEffect(() => {
    if (!harbour && !at) return;
    if (harbour && !harbours && !failed) return;
    if (harbour && failed) toast({ text: t('common.notLoaded.harbours') });
    const found = harbour && harbours?.get(harbour);
    const [lat, lon] = at?.split(',').map(parseFloat) ?? [];
    const position = latLonSchema.safeParse({ lat, lon }).data;
    if (found) showChoice(harbourChoice(found));
    else if (position) showChoice(positionChoice(position));
    navigation.setParams({ harbour: undefined, at: undefined });
  }, [harbour, at, harbours, failed, navigation, showChoice, t, toast]);
}
