import type { ReactElement } from 'react';

import { CrashGuard } from '../ui/CrashGuard';
import { backAcrossAreas } from './backAcrossAreas';

/** What the stacks of all areas share. Screens draw their own headers. */
export const AREA_STACK = {
  screenOptions: { headerShown: false },
  screenListeners: backAcrossAreas,
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <CrashGuard>{children}</CrashGuard>
  ),
};
