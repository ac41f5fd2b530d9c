import type { ReactNode } from 'react';

/** Only a browser has one. */
export function MenuBar(): ReactNode {
  return null;
}
