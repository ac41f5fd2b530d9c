import { randomUUID } from 'expo-crypto';

import type { Device } from '../lib/ports';
import { createBackend } from './backend';
import { createClock } from './clock';
import { readCoast } from './coast';
import { createFiles } from './files';
import { gateway } from './gateway';
import { locales } from './locales';
import { createNotifications } from './notifications';
import { onOpenFile } from './openedFiles';
import { createPdf } from './pdf';
import { pickFile } from './picker';
import { createPosition } from './position';
import { createSecrets } from './secrets';
import { plainHttp, serverUrl } from './serverUrl';
import { createShare } from './share';
import { createSound } from './sound';
import { tileHeaders } from './tileHeaders';
import { createTiles } from './tiles';
import { createTileStore } from './tileStore';

/** The real phone, tablet or browser. */
export function createDevice(): Device {
  return {
    clock: createClock(),
    newId: randomUUID,
    locales,
    position: createPosition(),
    gateway,
    files: createFiles('alidade'),
    secrets: createSecrets('alidade-secrets'),
    pickFile,
    onOpenFile,
    share: createShare(),
    pdf: createPdf(),
    backend: createBackend(serverUrl),
    servers: { at: createBackend, plainHttp },
    tiles: createTiles({
      baseUrl: process.env.EXPO_PUBLIC_BASE_TILES,
      seamarksUrl: process.env.EXPO_PUBLIC_SEAMARK_TILES,
      mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
      headers: tileHeaders,
    }),
    tileStore: createTileStore('alidade-tiles'),
    readCoast,
    sound: createSound(),
    notifications: createNotifications(),
  };
}
