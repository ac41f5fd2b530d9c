import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createStore } from 'zustand/vanilla';

import type { CommandName } from './commands';

type Offer = { name: CommandName; run(): void; checked?: boolean };

/** What the menu bar and the keys can do while no sheet is open. */
export const offers = createStore<Offer[]>(() => []);

/** Enables a menu item and its keys while the screen is in front. `checked` makes it a switch. */
export function useCommand(
  name: CommandName,
  action: (() => void) | false | undefined,
  checked?: boolean,
): void {
  const applies = useIsFocused() && Boolean(action);
  const run = useLatestCallback(() => action && action());

  useEffect(() => {
    if (!applies) return;
    const offer = { name, checked, run };
    offers.setState((all) => [offer, ...all], true);
    return () => offers.setState((all) => all.filter((other) => other !== offer), true);
  }, [applies, name, checked, run]);
}

/** Whether the screen in front has an undo history of its own. */
export const ownUndo = createStore(() => false);

/** Keeps Undo from reaching a toast's, also once the screen's own history has run out. */
export function useOwnUndo(): void {
  useFocusEffect(
    useCallback(() => {
      ownUndo.setState(true);
      return () => ownUndo.setState(false);
    }, []),
  );
}
