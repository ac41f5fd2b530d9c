import type { ReactElement } from 'react';

import { CrashGuard } from '../ui/CrashGuard';
import { backAcrossAreas } from './backAcrossAreas';
import { WhenLoaded } from './WhenLoaded';

/** What the stacks of all areas share. Screens draw their own headers. */
export const AREA_STACK = {
  screenOptions: { headerShown: false },
  screenListeners: backAcrossAreas,
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <CrashGuard>{children}</CrashGuard>
  ),
};

/** For the areas whose screens list the library. */
export const LIBRARY_STACK = {
  ...AREA_STACK,
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <CrashGuard>
      <WhenLoaded>{children}</WhenLoaded>
    </CrashGuard>
  ),
};
