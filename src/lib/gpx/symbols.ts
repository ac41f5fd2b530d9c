import type { Mark } from '../../../contract/records';
import { MARK_SYMBOLS, OWN_KINDS, type MarkSymbol, type OwnKind, type OwnMark } from '../marks';

/** The first name is written, and is Garmin's where it has one, since most plotters know those. */
const SYMS: Record<MarkSymbol, string[]> = {
  pin: ['Pin, Blue'],
  anchorage: ['Anchor', 'Anchorage', 'Symbol-Anchor1', 'Symbol-Anchor2'],
  buoy: ['Buoy, White', 'Buoy', 'Mooring'],
  hazard: ['Skull and Crossbones', 'Danger Area', 'Hazard', 'Hazard-Danger', 'Shipwreck', 'Reef'],
  fishing: ['Fishing Area', 'Fish', 'Activity-Fishing'],
  flag: ['Flag, Blue', 'Flag', 'Flag, Green', 'Flag, Red'],
  marina: ['Marina'],
  fuelDock: ['Gas Station', 'Fuel', 'Service-Fuel'],
  yard: ['Boat Ramp', 'Boatyard'],
  harbourMaster: ['Information'],
  water: ['Drinking Water', 'Service-Water'],
  shop: ['Shopping Center', 'Convenience Store'],
};

const SYMBOL_BY_SYM = new Map(
  Object.entries(SYMS).flatMap(([symbol, syms]) => syms.map((sym) => [sym.toLowerCase(), symbol])),
);
const SYM_BY_SYMBOL = new Map(Object.entries(SYMS).map(([symbol, [sym]]) => [symbol, sym]));

export function symOf({ symbol }: Mark): string {
  return SYM_BY_SYMBOL.get(symbol) ?? symbol;
}

/** Only Alidade's exports give a mark such a type. */
export function isOwnType(type: string): type is OwnKind {
  return OWN_KINDS.some((kind) => kind === type);
}

/** A symbol that the app does not draw is kept by name, and so survives an export. */
export function lookOf({
  sym,
  type,
}: {
  sym: string;
  type: string;
}): Pick<OwnMark, 'kind' | 'symbol'> {
  const symbol = SYMBOL_BY_SYM.get(sym.toLowerCase().replace(/\s/g, ' ')) ?? sym;
  const inHarbour = MARK_SYMBOLS.harbourEntry.some((each) => each === symbol);
  const kind = isOwnType(type) ? type : inHarbour ? 'harbourEntry' : 'free';
  return { kind, symbol: symbol || MARK_SYMBOLS[kind][0] };
}
