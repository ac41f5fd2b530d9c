import { parseArgs } from 'node:util';

import { SECOND_MS } from '../../src/lib/measures';
import { LOOPBACK } from '../addresses';
import { readCaptureSentences } from '../inspect/capture';
import { createReplay } from '../simulator/replay';
import { startSimulator } from '../simulator/simulator';
import { createWorld } from '../simulator/world';
import { serveExportedApp, serveLiveApp } from './app';
import { assertPortsFree, chosenPorts } from './ports';
import { serveApi } from './server';
import { serveStandIns } from './standIns';

async function launch(): Promise<void> {
  const { values } = parseArgs({
    options: { replay: { type: 'string' }, export: { type: 'boolean' } },
  });
  const capture = values.replay === undefined ? null : readCaptureSentences(values.replay);
  const ports = chosenPorts();
  await assertPortsFree(ports);
  await serveApi(ports.server);
  await serveStandIns(ports, startSimulator(capture ? () => createReplay(capture) : createWorld));

  console.log(`
  Alidade   http://localhost:${ports.app}
  Server    http://${LOOPBACK}:${ports.server}
  Gateway   ${LOOPBACK}, TCP ${ports.gatewayTcp} or UDP ${ports.gatewayUdp}: ${values.replay ?? 'the simulated Solent'}
  Ctrl-C ends everything.
`);
  await (values.export ? serveExportedApp : serveLiveApp)(ports.app);
}

// Left alone, these signals would skip the exit handler that ends Expo.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

// A signal sent to npm alone ends the shell in between, and never gets here.
const parentId = process.ppid;
setInterval(() => process.ppid !== parentId && process.exit(), SECOND_MS);

launch().then(
  () => process.exit(),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
