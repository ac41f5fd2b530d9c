import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { useServices } from '../hooks/useServices';
import { useWording } from '../hooks/useWording';
import { useTheme } from '../theme';
import { AREAS, type Area } from './areas';
import { areaTabs } from './areaTabs';

const Navigation = createStaticNavigation(areaTabs);

const LINKING = { enabled: true, prefixes: ['alidade://'] };

export function AppNavigation(): ReactNode {
  const { t } = useWording();
  const { palette, colors } = useTheme();
  const { mob } = useServices();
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

  function reopenMob(): void {
    if (mob.state.getState().event) root.navigate('Safety', { screen: 'Mob', initial: false });
  }

  return (
    <Navigation
      ref={root}
      theme={theme}
      linking={LINKING}
      documentTitle={{ formatter: pageTitle }}
      onReady={reopenMob}
      onUnhandledAction={backToChart}
    />
  );
}
