/** A browser names itself, and any header of ours would need the tile server's consent. */
export const tileHeaders: Record<string, string> = {};
