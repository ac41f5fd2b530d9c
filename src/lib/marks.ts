import type { Mark } from '../../contract/records';

/** The kinds of mark that the skipper makes, each with its symbols. The first is the usual one. */
export const MARK_SYMBOLS = {
  free: ['pin', 'anchorage', 'buoy', 'hazard', 'fishing', 'flag'],
  harbourEntry: ['marina', 'fuelDock', 'yard', 'harbourMaster', 'water', 'shop'],
} as const;

export type OwnKind = keyof typeof MARK_SYMBOLS;
export type OwnMark = Mark & { kind: OwnKind };
export type MarkSymbol = (typeof MARK_SYMBOLS)[OwnKind][number];

export const OWN_KINDS = ['free', 'harbourEntry'] as const satisfies OwnKind[];
export const ALL_SYMBOLS: MarkSymbol[] = OWN_KINDS.flatMap((kind) => MARK_SYMBOLS[kind]);

export const isOwnMark = (mark: Mark): mark is OwnMark => mark.kind !== 'distress';

/** A mark from another plotter may name a symbol that is not drawn here. */
export function symbolOf({ kind, symbol }: Pick<OwnMark, 'kind' | 'symbol'>): MarkSymbol {
  return ALL_SYMBOLS.find((known) => known === symbol) ?? MARK_SYMBOLS[kind][0];
}
