import { createStore } from 'zustand/vanilla';

import { createWording, type Wording } from '../i18n/wording';
import { followZone } from '../lib/zoneOffset';
import type { Readable } from '../store/readable';
import type { Base } from './base';

const ZONE_CHECK_MS = 30_000;

export type CurrentWording = { state: Readable<Wording> };

/** Follows the chosen language and units, and the device's language, region and time zone. */
export function followWording({
  device: { locales },
  stores: { settings },
  pulse,
}: Base): CurrentWording {
  function build(): Wording {
    const { language, units } = settings.state.getState();
    return createWording({ language, units, preferred: locales.preferred() });
  }

  const state = createStore(build);
  locales.subscribe(() => {
    followZone();
    state.setState(build());
  });
  // A phone changes its zone by itself as the boat nears another coast.
  pulse.every(ZONE_CHECK_MS, () => {
    if (followZone()) state.setState(build());
  });
  settings.state.subscribe(({ language, units }, before) => {
    if (language !== before.language || units !== before.units) state.setState(build());
  });
  return { state };
}
