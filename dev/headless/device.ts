import { randomUUID } from 'node:crypto';

import { failingBackend } from '../../src/lib/backend';
import type { Clock, Device, Stop } from '../../src/lib/ports';
import { createMemoryFiles } from './files';
import { createHandFedPosition } from './position';
import { createMemorySecrets } from './secrets';
import { createMemoryTileStore } from './tileStore';

const nothing = (): void => {};
const watchNothing = (): Stop => nothing;

/** A device with no screen, GPS, network or loudspeaker, for running the services in Node. */
export function createHeadlessDevice(clock: Clock): Device {
  return {
    clock,
    newId: randomUUID,
    locales: { preferred: () => ['en-GB'], subscribe: watchNothing },
    position: createHandFedPosition(),
    gateway: null,
    files: createMemoryFiles(),
    secrets: createMemorySecrets(),
    pickFile: async () => null,
    onOpenFile: watchNothing,
    share: { file: async () => {}, text: { openSheet: async () => {} } },
    pdf: { render: () => Promise.reject(new Error('A headless device makes no PDF.')) },
    backend: failingBackend('unreachable'),
    servers: { at: (address) => ({ ...failingBackend('unreachable'), address }), plainHttp: 'any' },
    tiles: {
      templates: { base: '', seamarks: '', satellite: null },
      credits: { base: [], seamarks: [], satellite: [] },
      fetch: () => Promise.reject(new Error('A headless device has no network.')),
      canShow: async () => false,
    },
    tileStore: createMemoryTileStore(),
    readCoast: () => Promise.reject(new Error('A headless device draws no coast.')),
    sound: { playOnce: nothing, repeat: nothing, onBlocked: watchNothing },
    notifications: {
      request: async () => {},
      onAccess: watchNothing,
      nameChannels: nothing,
      show: nothing,
      warnAfter: nothing,
      dismiss: nothing,
    },
  };
}
