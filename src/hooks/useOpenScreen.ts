import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useContext } from 'react';

import type { NatureOfDistress } from '../lib/emergency';

type Area = keyof ReactNavigation.RootParamList;

/** The area that a screen was opened from, if not its own. Going back returns there. */
export type OriginParams = { from?: string };

/** Each new `openedMs` returns the screen to the present. */
export type WeatherParams = OriginParams & { atBoat?: boolean; openedMs?: number };

type ScreenOpeners = Record<
  | 'openMob'
  | 'openDistress'
  | 'openRoutes'
  | 'openMarks'
  | 'openWeather'
  | 'openVessel'
  | 'openLogbook'
  | 'openChartSettings'
  | 'openServerSettings'
  | 'openSyncSettings'
  | 'openAis'
  | 'openAnchor'
  | 'openPosition',
  () => void
> & {
  openEmergency: (nature?: NatureOfDistress) => void;
  openTarget: (mmsi: string) => void;
  openTideAtBoat: (nowMs: number) => void;
};

/** Keeps the area's first screen underneath, and returns to a screen that is open already. */
const INTO_AREA = { initial: false, pop: true };

/** Opens the screens that pills, figures, alarms and hubs lead to, from any area. */
export function useOpenScreen(): ScreenOpeners {
  const navigation = useNavigation();
  const root = useContext(NavigationContainerRefContext);

  function origin(area: Area): OriginParams {
    const tabs = root?.getRootState();
    const from = tabs?.routes[tabs.index].name;
    return from === area ? {} : { from };
  }

  function openVoyage(
    screen: 'Routes' | 'Marks' | 'Weather' | 'Vessel',
    request?: WeatherParams,
  ): void {
    const params = { ...origin('Voyage'), ...request };
    navigation.navigate('Voyage', { screen, params, ...INTO_AREA });
  }

  function openSafety(
    screen: 'Ais' | 'Anchor' | 'Emergency' | 'Distress' | 'Position',
    request?: { target?: string; nature?: NatureOfDistress },
  ): void {
    const params = { ...origin('Safety'), ...request };
    navigation.navigate('Safety', { screen, params, ...INTO_AREA });
  }

  function openSettings(topic: 'charts' | 'server' | 'sync'): void {
    const params = { ...origin('Settings'), topic };
    navigation.navigate('Settings', { screen: 'SettingsTopic', params, ...INTO_AREA });
  }

  return {
    openMob: () => navigation.navigate('Safety', { screen: 'Mob', ...INTO_AREA }),
    openDistress: () => openSafety('Distress'),
    openRoutes: () => openVoyage('Routes'),
    openMarks: () => openVoyage('Marks'),
    openWeather: () => openVoyage('Weather'),
    openTideAtBoat: (openedMs) => openVoyage('Weather', { atBoat: true, openedMs }),
    openVessel: () => openVoyage('Vessel'),
    openLogbook: () => navigation.navigate('Logbook', { screen: 'LogbookHome', pop: true }),
    openChartSettings: () => openSettings('charts'),
    openServerSettings: () => openSettings('server'),
    openSyncSettings: () => openSettings('sync'),
    openAis: () => openSafety('Ais'),
    openTarget: (target) => openSafety('Ais', { target }),
    openAnchor: () => openSafety('Anchor'),
    openEmergency: (nature) => openSafety('Emergency', nature && { nature }),
    openPosition: () => openSafety('Position'),
  };
}
