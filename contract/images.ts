/** Enough for a signature, and for a closing mark with some padding after it. */
const END_BYTES = 32;

export type ImageType = 'image/png' | 'image/jpeg' | 'image/webp';

/** Judged by its bytes, as servers and chart files often state a wrong type. Null for any other. */
export function imageType(bytes: Uint8Array): ImageType | null {
  const head = String.fromCharCode(...bytes.subarray(0, END_BYTES));
  const tail = String.fromCharCode(...bytes.subarray(-END_BYTES));
  if (head.startsWith('\x89PNG') && tail.includes('IEND')) return 'image/png';
  if (head.startsWith('\xff\xd8\xff') && tail.includes('\xff\xd9')) return 'image/jpeg';
  return head.startsWith('RIFF') && head.includes('WEBP') ? 'image/webp' : null;
}
