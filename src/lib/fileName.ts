/** File systems allow 255 bytes, and each of these takes up to three. */
const MAX_STEM_LENGTH = 80;
const FALLBACK_STEM = 'Alidade';
/** Windows refuses these names, whatever the extension. */
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name that every system takes, made from the user's own text. Accents are kept. */
export function safeFileName(title: string, extension: string): string {
  const stem = title
    .normalize('NFC')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/[^\p{L}\p{M}\p{N}.,_()'’–-]+/gu, ' ')
    .replace(/^[ .]+|[ .]+$/g, '')
    .replace(DEVICE_NAME, '$&_');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
