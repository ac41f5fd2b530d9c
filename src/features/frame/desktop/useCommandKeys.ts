import { useEffect } from 'react';

import { offers } from '../../../hooks/useCommand';
import { useServices } from '../../../hooks/useServices';
import { isSheetOpen } from '../../../ui';
import { commandFor } from './keys';

/** In an open menu, letters pick an item. */
const TAKES_TYPING = 'input, textarea, select, [role="menu"]';

export function useCommandKeys(): void {
  const { settings } = useServices();

  useEffect(() => {
    function onKeyDown(event: KeyboardEvent): void {
      const typing = event.target instanceof Element && event.target.closest(TAKES_TYPING);
      // A focused chart answers + and - by itself.
      if (typing || event.defaultPrevented || isSheetOpen()) return;
      const wanted = commandFor(event, settings.state.getState().characterKeys);
      const offer = offers.getState().find(({ name }) => name === wanted);
      if (!offer) return;
      event.preventDefault();
      offer.run();
    }
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [settings]);
}
