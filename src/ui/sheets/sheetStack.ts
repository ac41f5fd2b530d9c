import { useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

/** The ids of the open sheets, from the bottom up. */
const stack = createStore<string[]>(() => []);

export function isSheetOpen(): boolean {
  return stack.getState().length > 0;
}

/** Always false unless it `matters`, which spares the caller a render for every sheet. */
export function useSheetOpen(matters = true): boolean {
  return useStore(stack, () => matters && isSheetOpen());
}

/** Joins the stack of open sheets, and tells whether a later one lies on top. */
export function useCovered(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    stack.setState((open) => [...open, id], true);
    return () => stack.setState((open) => open.filter((other) => other !== id), true);
  }, [id]);
  return useStore(stack, (ids) => ids.slice(0, -1).includes(id));
}
