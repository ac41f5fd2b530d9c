import { useEffect } from 'react';

import type { Language } from '../lib/settings';

/** Screen readers choose their voice by it. */
export function usePageLanguage(language: Language): void {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
