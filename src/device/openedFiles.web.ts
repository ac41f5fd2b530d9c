import type { Stop } from '../lib/ports';

/** No other app hands a file to a page. */
export function onOpenFile(): Stop {
  return () => {};
}
