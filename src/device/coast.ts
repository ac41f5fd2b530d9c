import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** "Downloading" only copies it out of the app's package. */
export async function readCoast(): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(require('../../assets/coast.zip')).downloadAsync();
  if (!localUri) throw new Error('The coast has no file.');
  return new File(localUri).bytes();
}
