import type { Harbour } from '../../lib/harbour';
import type { MarkSymbol } from '../../lib/marks';
import type { IconName } from '../../ui';

/** The symbols that lists take from the icon font. The chart's pictures are made from the same glyphs. */
export const GLYPHS = {
  pin: 'map-marker',
  anchorage: 'anchor',
  buoy: 'record-circle-outline',
  hazard: 'alert',
  fishing: 'fish',
  flag: 'flag-variant',
  marina: 'sail-boat',
  fuelDock: 'gas-station',
  yard: 'wrench',
  harbourMaster: 'account-tie-hat',
  water: 'water',
  shop: 'cart',
  port: 'ferry',
  town: 'home-group',
} as const satisfies Record<MarkSymbol | Harbour['type'], IconName>;
