/** Why a chart file is skipped, for the operator's log. */
export function describeFault(error: unknown): string {
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (code === 'SQLITE_NOTADB' || code === 'SQLITE_ERROR') return 'It is not an MBTiles file.';
  if (code.startsWith('SQLITE_CORRUPT')) return 'It is damaged, or not yet fully copied.';
  return code ? `It cannot be read: ${message}.` : `${message}.`;
}
