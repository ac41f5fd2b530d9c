import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  type Dispatch,
  type SetStateAction,
} from 'react';

/** The ids of the open sheets, from the bottom up. */
export const SheetStack = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(
  null,
);

export function useSheetOpen(): boolean {
  return Boolean(useContext(SheetStack)?.[0].length);
}

/** Joins the stack of open sheets, and tells whether a later one lies on top. */
export function useCovered(): boolean {
  const id = useId();
  const stack = useContext(SheetStack);
  if (!stack) throw new Error('A sheet needs a SheetHost around it');
  const [ids, setIds] = stack;
  useLayoutEffect(() => {
    setIds((open) => [...open, id]);
    return () => setIds((open) => open.filter((other) => other !== id));
  }, [id, setIds]);
  return ids.slice(0, -1).includes(id);
}
