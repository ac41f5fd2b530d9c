import type { ReactNode } from 'react';

/** Phones report no key combinations and no dropped files. */
export function WindowCommands(): ReactNode {
  return null;
}
