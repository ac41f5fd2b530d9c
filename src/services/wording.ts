import { createStore } from 'zustand/vanilla';

import { createWording, type Wording } from '../i18n/wording';
import type { Readable } from '../store/readable';
import type { Base } from './base';

export type CurrentWording = { state: Readable<Wording> };

/** Follows the chosen language and units, and the device's language and region. */
export function followWording({ device: { locales }, stores: { settings } }: Base): CurrentWording {
  function build(): Wording {
    const { language, units } = settings.state.getState();
    return createWording({ language, units, preferred: locales.preferred() });
  }

  const state = createStore(build);
  locales.subscribe(() => state.setState(build()));
  settings.state.subscribe(({ language, units }, before) => {
    if (language !== before.language || units !== before.units) state.setState(build());
  });
  return { state };
}
