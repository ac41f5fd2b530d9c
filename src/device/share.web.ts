import { MINUTE_MS } from '../lib/measures';
import type { Share, SharedFile, SharedText } from '../lib/ports';

/** Safari reads the download only once the user has agreed to it. */
const KEEP_DOWNLOAD_MS = 5 * MINUTE_MS;

function follow(link: { href: string; download?: string; target?: string }): void {
  Object.assign(document.createElement('a'), link).click();
}

async function download({ name, mediaType, content }: SharedFile): Promise<void> {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const href = URL.createObjectURL(new Blob([part], { type: mediaType }));
  follow({ href, download: name });
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
}

async function openSheet({ subject, body }: SharedText): Promise<void> {
  try {
    await navigator.share({ title: subject, text: body });
  } catch (error) {
    const closedByUser = error instanceof DOMException && error.name === 'AbortError';
    if (!closedByUser) throw error;
  }
}

async function copy({ body }: SharedText): Promise<void> {
  await navigator.clipboard.writeText(body);
}

async function mail({ subject, body }: SharedText): Promise<void> {
  const lines = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  // In a tab of its own, or a webmail would take the app's place and end its alarms.
  follow({
    href: `mailto:?subject=${encodeURIComponent(subject)}&body=${lines}`,
    target: '_blank',
  });
}

export function createShare(): Share {
  return { file: download, text: 'share' in navigator ? { openSheet } : { copy, mail } };
}
