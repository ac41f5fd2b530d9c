import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../lib/ports';

export async function pickFile(): Promise<PickedFile | null> {
  // No filter: phones know no type for GPX or GRIB, and would grey such files out.
  const { assets } = await getDocumentAsync();
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  return { name, size: copy.size, arrayBuffer: () => copy.arrayBuffer() };
}
