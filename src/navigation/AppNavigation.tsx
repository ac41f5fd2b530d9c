import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../hooks/useServices';
import { useWording } from '../hooks/useWording';
import { useTheme } from '../theme';
import { AREAS, type Area } from './areas';
import { areaTabs } from './areaTabs';

const Navigation = createStaticNavigation(areaTabs);

/** The address of an opened file has another scheme, and so is no route. */
const LINKING = { enabled: true, prefixes: ['alidade://'] };

export function AppNavigation(): ReactNode {
  const { t } = useWording();
  const { palette, colors } = useTheme();
  const { mob, wind } = useServices();
  const root = useNavigationContainerRef();
  // Its grounds show between two screens, and must not flash white at night.
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette !== 'day',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [palette, colors],
  );

  function pageTitle(): string {
    const state = root.getRootState();
    const area = (state?.routes[state.index].name ?? 'Chart') as Area;
    return `${t(AREAS[area].nameKey)} · Alidade`;
  }

  /** A screen opened by a link may have nothing behind it. */
  function backToChart({ type }: NavigationAction): void {
    if (type === 'GO_BACK') root.navigate('Chart');
  }

  /** A GRIB import shows on the weather screen, but never takes the place of a rescue. */
  const showGribImport = useLatestCallback((): void => {
    if (!root.isReady() || mob.state.getState().event) return;
    if (root.getCurrentRoute()?.name === 'Weather') return;
    root.navigate('Voyage', { screen: 'Weather', initial: false });
  });

  useEffect(
    () =>
      wind.grib.state.subscribe(({ job }, before) => {
        if (job && !before.job) showGribImport();
      }),
    [wind, showGribImport],
  );

  function openWhatRuns(): void {
    if (mob.state.getState().event) root.navigate('Safety', { screen: 'Mob', initial: false });
    if (wind.grib.state.getState().job) showGribImport();
  }

  return (
    <Navigation
      ref={root}
      theme={theme}
      linking={LINKING}
      documentTitle={{ formatter: pageTitle }}
      onReady={openWhatRuns}
      onUnhandledAction={backToChart}
    />
  );
}
