import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Locales } from '../lib/ports';

export const locales: Locales = {
  preferred: () => getLocales().map(({ languageTag }) => languageTag),
  // The language is changed in the system's settings, so it shows when the app comes back.
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onChange();
    });
    return () => subscription.remove();
  },
};
