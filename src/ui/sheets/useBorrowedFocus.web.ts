import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves the keyboard focus to a sheet's title, and back to what opened it when the sheet goes. */
export function useBorrowedFocus(title: RefObject<View | null>): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    // A field in the sheet may have taken the focus already.
    if (document.activeElement === opener || document.activeElement === document.body) {
      title.current?.focus();
    }
    return () => {
      // A frame later the opener is no longer inert, unless another sheet has followed this one.
      requestAnimationFrame(() => {
        if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
      });
    };
  }, [opener, title]);
}
