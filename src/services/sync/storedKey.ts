import type { Secrets } from '../../lib/ports';

/** A key, and the address of the only server that may be sent it. */
export type BoundKey = { key: string; address: string };

/** One item holds both, so that no crash or damaged file can part them. */
export function writeBoundKey(secrets: Secrets, { key, address }: BoundKey): Promise<void> {
  return secrets.writeKey(`${key} ${address}`.trim());
}

/** Release 1.0 stored the key alone. It is bound now, as a later build may have another address. */
export async function readBoundKey(
  secrets: Secrets,
  buildAddress: string,
): Promise<BoundKey | null> {
  const stored = await secrets.readKey();
  if (!stored) return null;
  const [key, address] = stored.split(' ');
  const bound = { key, address: address ?? buildAddress };
  // A full disk must not stop the syncing. The next launch tries again.
  if (!address) await writeBoundKey(secrets, bound).catch(() => {});
  return bound;
}
