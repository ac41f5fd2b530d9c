import type { Target } from './target';

const SHIP_KINDS = {
  30: 'fishing',
  31: 'towing',
  32: 'towing',
  33: 'dredging',
  34: 'diving',
  35: 'military',
  36: 'sailing',
  37: 'pleasure',
  50: 'pilot',
  51: 'rescue',
  52: 'tug',
  55: 'patrol',
} as const;

/** In these tens, the last digit only tells how hazardous the cargo is. */
const SHIP_KINDS_BY_TENS = { 4: 'highSpeed', 6: 'passenger', 7: 'cargo', 8: 'tanker' } as const;

/** In the order of their codes. Higher ones are regional, for beacons, or "not defined". */
const STATUSES = [
  'engine',
  'anchored',
  'notUnderCommand',
  'restricted',
  'deepDraught',
  'moored',
  'aground',
  'fishing',
  'sailing',
] as const;

type Named<Table> = Table[keyof Table];
type ShipKind = Named<typeof SHIP_KINDS> | Named<typeof SHIP_KINDS_BY_TENS> | 'other';
type Status = (typeof STATUSES)[number];

export function shipKindOf({ shipType }: Pick<Target, 'shipType'>): ShipKind | null {
  if (shipType === null) return null;
  const exact: Partial<Record<number, ShipKind>> = SHIP_KINDS;
  const byTens: Partial<Record<number, ShipKind>> = SHIP_KINDS_BY_TENS;
  return exact[shipType] ?? byTens[Math.floor(shipType / 10)] ?? 'other';
}

export function statusOf({ navStatus }: Pick<Target, 'navStatus'>): Status | null {
  return navStatus === null ? null : (STATUSES[navStatus] ?? null);
}
