import { generateSW } from 'workbox-build';

import { API_PATHS } from '../contract/paths';

const LARGEST_FILE_BYTES = 32 * 2 ** 20;

async function makeWorker(): Promise<void> {
  const { count, size, warnings } = await generateSW({
    swDest: 'dist/worker.js',
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is in the path of every font.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATHS],
    // The first visit, too, can load its later parts without a network.
    clientsClaim: true,
    // An update waits until the app is closed, so a running watch keeps the files it started with.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A file that was left out would show only at sea.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The worker keeps ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

void makeWorker();
