import type { LogEvent, Manoeuvre } from '../../../contract/records';
import type { IconName } from '../../ui';

export const ENTRY_ICONS: Record<Manoeuvre | Exclude<LogEvent['type'], 'manoeuvre'>, IconName> = {
  sailsUp: 'sail-boat',
  reef: 'weather-windy',
  sailsDown: 'arrow-collapse-down',
  engineOn: 'engine-outline',
  engineOff: 'engine-off-outline',
  anchor: 'anchor',
  moored: 'pier',
  watchChange: 'account-switch-outline',
  custom: 'pencil-outline',
  hourly: 'clock-outline',
  distress: 'alert-outline',
  mob: 'lifebuoy',
};
