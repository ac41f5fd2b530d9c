import type { LogEvent, Manoeuvre } from '../../../contract/records';
import type { IconName } from '../../ui';

export const ENTRY_ICONS: Record<Manoeuvre | Exclude<LogEvent['type'], 'manoeuvre'>, IconName> = {
  sailsUp: 'sail-boat',
  reef: 'weather-windy',
  sailsDown: 'arrow-collapse-down',
  engineOn: 'engine-outline',
  engineOff: 'engine-off-outline',
  castOff: 'ferry',
  anchor: 'anchor',
  anchorUp: 'arrow-collapse-up',
  refuel: 'gas-station-outline',
  moored: 'pier',
  watchChange: 'account-switch-outline',
  custom: 'pencil-outline',
  hourly: 'clock-outline',
  distress: 'alert-outline',
  mob: 'lifebuoy',
};

export function iconOf(event: LogEvent): IconName {
  return ENTRY_ICONS[event.type === 'manoeuvre' ? event.manoeuvre : event.type];
}
