import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '../lib/ports';

export async function pickFile(): Promise<PickedFile | null> {
  // By default the library reads the whole file, however large.
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.at(0)?.file ?? null;
}
