/** React Native reports no key combinations on phones, which undo with the button alone. */
export function useUndoKey(_enabled: boolean, _onUndo: () => void): void {}
