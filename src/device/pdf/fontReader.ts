import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a bundled font in base 64. "Downloading" only copies it out of the app's package. */
export function createFontReader(font: number): () => Promise<string> {
  return async () => {
    const { localUri, name } = await Asset.fromModule(font).downloadAsync();
    if (!localUri) throw new Error(`The font ${name} has no file.`);
    return new File(localUri).base64();
  };
}
