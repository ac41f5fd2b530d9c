import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { unreadableFile } from '../lib/openedFile';
import type { PickedFile, Stop } from '../lib/ports';

/** Android lends an address of the other app. iOS puts a copy into this app's inbox. */
const SCHEME = Platform.OS === 'android' ? 'content:' : 'file:';

/**
 * Empty where the address ends in an attachment's number. The library tells the true name only by
 * copying to it, which would let the other app choose the path.
 */
function nameIn(url: string): string {
  const path = decodeURIComponent(url.split('?')[0]);
  return path.match(/[^/:]+\.[a-z][a-z\d]{1,4}$/i)?.[0] ?? '';
}

async function fileAt(url: string): Promise<PickedFile> {
  const file = new File(url);
  // The system clears the cache, and never the inbox.
  if (Platform.OS === 'ios') await file.move(Paths.cache, { overwrite: true });
  return { name: nameIn(url), size: file.size, arrayBuffer: () => file.arrayBuffer() };
}

export function onOpenFile(listener: (file: PickedFile) => void): Stop {
  function receive(url: string | null): void {
    if (url?.startsWith(SCHEME)) void fileAt(url).catch(unreadableFile).then(listener);
  }
  void Linking.getInitialURL().then(receive);
  const links = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => links.remove();
}
