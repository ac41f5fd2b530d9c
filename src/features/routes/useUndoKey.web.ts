import { useEffect, useEffectEvent } from 'react';

/** Answers Ctrl+Z, and ⌘Z on a Mac, while enabled. */
export function useUndoKey(enabled: boolean, onUndo: () => void): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const { key, ctrlKey, metaKey, shiftKey, altKey } = event;
    if (!enabled || !(ctrlKey || metaKey) || shiftKey || altKey) return;
    // In a sheet, the keys belong to the text being typed.
    if (key.toLowerCase() !== 'z' || document.querySelector('[role="dialog"]')) return;
    event.preventDefault();
    onUndo();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
