import type { Locales } from '../lib/ports';

export const locales: Locales = {
  preferred: () => [...navigator.languages],
  subscribe(onChange) {
    window.addEventListener('languagechange', onChange);
    return () => window.removeEventListener('languagechange', onChange);
  },
};
