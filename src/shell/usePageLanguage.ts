import type { Language } from '../lib/settings';

/** Phones have no page around the app. */
export function usePageLanguage(_language: Language): void {}
