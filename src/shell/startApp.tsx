import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import type { Device } from '../lib/ports';
import { launch } from './launch';
import { Root } from './Root';

type Options = {
  /** Drawn over the screens, with the services and the theme at hand. */
  overlay?: ComponentType;
};

export function startApp(device: Device, { overlay }: Options = {}): void {
  void preventAutoHideAsync();
  const progress = launch(device);
  // Phones expect the root at once, so it is registered while the services are still opening.
  registerRootComponent(() => <Root progress={progress} overlay={overlay} />);
}
