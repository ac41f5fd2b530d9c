import type { ComponentType } from 'react';

import type { IconName } from '../../ui';
import { ChartSettings } from '../chart/packs/ChartSettings';
import { About } from './About';
import { AlarmTest } from './AlarmTest';
import { AppearanceChoice } from './AppearanceChoice';
import { InstrumentHelp } from './InstrumentHelp';
import { LanguageChoice } from './LanguageChoice';
import { ServerSettings } from './server/ServerSettings';
import { SyncSettings } from './sync/SyncSettings';
import { UnitChoice } from './UnitChoice';

/** A topic's name is also its link under /settings, and its group in the catalogue. */
export const TOPICS = {
  language: { icon: 'translate', Body: LanguageChoice },
  units: { icon: 'ruler', Body: UnitChoice },
  appearance: { icon: 'theme-light-dark', Body: AppearanceChoice },
  charts: { icon: 'map-outline', Body: ChartSettings },
  alarms: { icon: 'bell-ring-outline', Body: AlarmTest },
  server: { icon: 'server-outline', Body: ServerSettings },
  sync: { icon: 'cloud-sync-outline', Body: SyncSettings },
  help: { icon: 'help-circle-outline', Body: InstrumentHelp },
  about: { icon: 'information-outline', Body: About },
} satisfies Record<string, { icon: IconName; Body: ComponentType }>;

export type Topic = keyof typeof TOPICS;

export const TOPIC_NAMES = Object.keys(TOPICS) as Topic[];
