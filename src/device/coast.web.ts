import { Asset } from 'expo-asset';

/** Offline, the service worker answers. */
export async function readCoast(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(require('../../assets/coast.zip')).uri);
  if (!response.ok) throw new Error(`The coast answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}
