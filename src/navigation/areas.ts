import type { PlainKey } from '../i18n/keys';
import type { IconName } from '../ui';

export type Area = keyof ReactNavigation.RootParamList;

export const AREAS: Record<Area, { icon: IconName; nameKey: PlainKey }> = {
  Chart: { icon: 'map-outline', nameKey: 'shell.areas.chart' },
  Voyage: { icon: 'map-marker-path', nameKey: 'shell.areas.voyage' },
  Logbook: { icon: 'notebook-outline', nameKey: 'shell.areas.logbook' },
  Safety: { icon: 'shield-outline', nameKey: 'shell.areas.safety' },
  Settings: { icon: 'cog-outline', nameKey: 'settings.title' },
};

/** In the order of the tab bar and the rail. Settings is behind a gear. */
export const TABBED_AREAS: Area[] = ['Chart', 'Voyage', 'Logbook', 'Safety'];

export type AreaChoice = { current: Area; onChoose: (area: Area) => void };
