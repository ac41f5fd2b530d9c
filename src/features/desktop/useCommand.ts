import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand/vanilla';

import { useSheetOpen } from '../../ui';
import type { CommandName } from './commands';

type Offer = { name: CommandName; run(): void; checked?: boolean };

/** What the menu bar and the keys can do just now. */
export const offers = createStore<Offer[]>(() => []);

/** Whether this screen has the user's attention: it is in view, and no sheet covers it. */
export function useInFront(): boolean {
  const sheetOpen = useSheetOpen();
  return useIsFocused() && !sheetOpen;
}

/** Enables a menu item and its keys while the screen is in front. `checked` makes it a switch. */
export function useCommand(
  name: CommandName,
  action: (() => void) | false | undefined,
  checked?: boolean,
): void {
  const applies = useInFront() && Boolean(action);
  const run = useEffectEvent(() => action && action());

  useEffect(() => {
    if (!applies) return;
    const offer = { name, checked, run: () => run() };
    offers.setState((all) => [offer, ...all], true);
    return () => offers.setState((all) => all.filter((other) => other !== offer), true);
  }, [applies, name, checked]);
}
