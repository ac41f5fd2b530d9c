import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share as SystemShare } from 'react-native';

import type { Share } from '../lib/ports';

export function createShare(): Share {
  return {
    async file({ name, mediaType, content }) {
      // Left for the system to clear: the receiving app may read it long after the sheet closes.
      const file = new File(Paths.cache, 'outgoing', name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
    },
    text: {
      async openSheet({ subject, body }) {
        // Android takes an e-mail's subject from the title, and iOS from the option.
        await SystemShare.share({ title: subject, message: body }, { subject });
      },
    },
  };
}
