import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK_NAMES, type Ports, portsFrom } from '../addresses';

const DEFAULT_PORT = 8081;
const LOWEST_PORT = 1024;
/** Each launcher may use ten ports. */
const HIGHEST_PORT = 65535 - 9;

export function chosenPorts(): Ports {
  const port = Number(process.env.ALIDADE_DEV_PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < LOWEST_PORT || port > HIGHEST_PORT) {
    throw new Error(
      `ALIDADE_DEV_PORT must be a whole number from ${LOWEST_PORT} to ${HIGHEST_PORT}.`,
    );
  }
  return portsFrom(port);
}

export async function assertPortsFree({ app, standIns, gatewayTcp, server }: Ports): Promise<void> {
  for (const port of [app, standIns, gatewayTcp, server]) {
    for (const host of LOOPBACK_NAMES) {
      const probe = net.createServer().listen(port, host);
      await once(probe, 'listening').catch(() => {
        throw new Error(
          `Port ${port} is in use. Stop what is using it, or choose other ports: ALIDADE_DEV_PORT=${app + 10} npm run dev`,
        );
      });
      await once(probe.close(), 'close');
    }
  }
}
