import { defineConfig } from '@playwright/test';

import { chosenPorts } from '../../dev/launcher/ports';
import { launchOptions } from './chromium';
import { SIMULATOR_TAG, VIEWPORTS } from './fixtures';

const baseURL = `http://localhost:${chosenPorts().app}`;

export default defineConfig({
  outputDir: '../../.build/e2e',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // One more than CI has cores, since tests wait for real seconds to pass.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  projects: [
    // There is one simulated boat, so the tests that sail it take turns.
    { name: 'simulator', grep: new RegExp(SIMULATOR_TAG), workers: 1 },
    { name: 'app', grepInvert: new RegExp(SIMULATOR_TAG) },
  ],
  use: {
    baseURL,
    // WebGL is drawn by the processor, at a cost that grows with the chart's area.
    viewport: VIEWPORTS.phone,
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  webServer: {
    command: 'npm run dev -- --export',
    cwd: '../..',
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
