import type { ReactNode } from 'react';

import type { Theme } from './palettes';

/** Phones have no page around the app. */
export function PageStyle(_props: { theme: Theme }): ReactNode {
  return null;
}
