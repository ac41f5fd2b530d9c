import { useStore } from 'zustand';

import type { Wording } from '../i18n/wording';
import { useServices } from './useServices';

/** Redraws the view when the language, the region or the units change. */
export function useWording(): Wording {
  return useStore(useServices().wording.state);
}
