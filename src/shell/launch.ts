import { createStore } from 'zustand/vanilla';

import { createWording, type Wording } from '../i18n/wording';
import type { Device } from '../lib/ports';
import { DEFAULT_SETTINGS } from '../lib/settings';
import { startServices, type Services } from '../services/startServices';
import type { Readable } from '../store/readable';

export type Obstacle = 'otherTab' | 'failed';

export type Progress =
  | { stage: 'opening' }
  | { stage: 'held'; obstacle: Obstacle; wording: Wording }
  | { stage: 'running'; services: Services };

/** Starts the services, whether or not a view is ever mounted. */
export function launch(device: Device): Readable<Progress> {
  const progress = createStore<Progress>(() => ({ stage: 'opening' }));

  function hold(obstacle: Obstacle): void {
    // The settings are out of reach, so this is said in the device's language.
    const wording = createWording({ ...DEFAULT_SETTINGS, preferred: device.locales.preferred() });
    progress.setState({ stage: 'held', obstacle, wording }, true);
  }

  device.locales.subscribe(() => {
    const now = progress.getState();
    if (now.stage === 'held') hold(now.obstacle);
  });

  device.files
    .lock(() => hold('otherTab'))
    .then(() => startServices(device))
    .then((services) => progress.setState({ stage: 'running', services }, true))
    .catch((error: unknown) => {
      console.error(error);
      hold('failed');
    });

  return progress;
}
