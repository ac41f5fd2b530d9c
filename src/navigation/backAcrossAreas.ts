import type {
  EventMapCore,
  NavigationProp,
  NavigationState,
  ParamListBase,
  ScreenListeners,
} from '@react-navigation/native';
import { Platform } from 'react-native';

import type { OriginParams } from '../hooks/useOpenScreen';
import { hasTypedSheet } from '../ui';

type StackScreen = {
  route: { key: string; params?: OriginParams };
  navigation: Pick<NavigationProp<ParamListBase>, 'getParent'>;
};

/** For each open screen, how many visits to areas the history held when it first showed. */
const firstShownAt = new Map<string, number>();

/** A stack handles every Back itself, even where the last step came from another area. */
export function backAcrossAreas({
  route,
  navigation,
}: StackScreen): ScreenListeners<NavigationState, EventMapCore<NavigationState>> {
  const tabs = navigation.getParent();
  const visits = (): number => tabs?.getState().history?.length ?? 0;
  return {
    focus() {
      firstShownAt.set(route.key, Math.min(visits(), firstShownAt.get(route.key) ?? Infinity));
    },
    beforeRemove(event) {
      const { type, source } = event.data.action;
      if (type !== 'GO_BACK') return;
      const byBrowser = Platform.OS === 'web' && source === undefined;
      const cameBackByTab = visits() > (firstShownAt.get(route.key) ?? Infinity);
      if (byBrowser && cameBackByTab) event.preventDefault();
      const toOrigin = route.params?.from && !hasTypedSheet(route.key);
      if ((byBrowser && cameBackByTab) || toOrigin) tabs?.goBack();
    },
  };
}
