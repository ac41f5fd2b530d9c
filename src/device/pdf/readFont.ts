import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A bundled font in base 64. "Downloading" only copies it out of the app's package. */
export async function readFont(font: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(font).downloadAsync();
  if (!localUri) throw new Error(`The font ${name} has no file.`);
  return new File(localUri).base64();
}
