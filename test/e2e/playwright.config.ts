import { defineConfig } from '@playwright/test';
import which from 'which';

import { chosenPorts } from '../../dev/launcher/ports';
import { SIMULATOR_TAG, VIEWPORTS } from './fixtures';

const baseURL = `http://localhost:${chosenPorts().app}`;

// The headless shell comes first: it builds no window and toolbar around each test's page.
const executablePath = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
  .map((name) => which.sync(name, { nothrow: true }))
  .find(Boolean);
if (!executablePath) throw new Error('The browser tests need Chromium or Chrome on PATH.');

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
    launchOptions: { executablePath, args: ['--disable-quic'] },
  },
  webServer: {
    command: 'npm run dev -- --export',
    cwd: '../..',
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
