import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';

async function fetchFont(font: number): Promise<Uint8Array> {
  const { uri, name } = Asset.fromModule(font);
  const response = await fetch(uri, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`The font ${name} answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Reads a bundled font in base 64. It is fetched with the page, while there is a network. */
export function createFontReader(font: number): () => Promise<string> {
  const kept = fetchFont(font).catch(() => null);
  return async () => toBase64((await kept) ?? (await fetchFont(font)));
}
