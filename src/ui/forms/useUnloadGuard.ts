/** Phones have no tab to close or reload. */
export function useUnloadGuard(_unsaved: boolean): void {}
