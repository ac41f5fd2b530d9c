import which from 'which';

import { LOOPBACK_NAMES } from '../../dev/addresses';

// The headless shell comes first: it builds no window and toolbar around each page.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** No other host resolves, so not even a request that escapes interception leaves the machine. */
const HOST_RULES = ['MAP * ~NOTFOUND', ...LOOPBACK_NAMES.map((name) => `EXCLUDE ${name}`)];
const ARGS = ['--disable-quic', '--no-proxy-server', `--host-resolver-rules=${HOST_RULES.join()}`];

export function launchOptions(): { executablePath: string; args: string[] } {
  const executablePath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('This needs Chromium or Chrome on PATH.');
  return { executablePath, args: ARGS };
}
