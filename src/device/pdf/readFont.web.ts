import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';

/** A bundled font in base 64. The page has loaded it, so the cache has it with no network. */
export async function readFont(font: number): Promise<string> {
  const { uri, name } = Asset.fromModule(font);
  const response = await fetch(uri, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`The font ${name} answered ${response.status}.`);
  return toBase64(new Uint8Array(await response.arrayBuffer()));
}
