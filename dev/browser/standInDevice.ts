import { createBackend } from '../../src/device/backend';
import { createFiles } from '../../src/device/files';
import { createSecrets } from '../../src/device/secrets';
import { createTileStore } from '../../src/device/tileStore';
import type { Device } from '../../src/lib/ports';
import { LOOPBACK, type Ports } from '../addresses';
import { START } from '../simulator/yacht';
import type { Link } from './link';
import { deviceReading, noPosition, simulatedPosition } from './positions';
import type { Scenario } from './scenario';
import { seed } from './seed';
import { simulatedClock } from './simulatedClock';
import { storeRequestedFuelUse } from './tankPresets';
import { liveTilesChosen, simulatedTiles } from './tiles';

/** Prepares the storage once this tab has it to itself, before the app reads it. */
function withPreparedFiles(device: Device, prepare: (device: Device) => Promise<unknown>): Device {
  async function lock(onWait: () => void): Promise<void> {
    await device.files.lock(onWait);
    await prepare(device);
  }
  return { ...device, files: { ...device.files, lock } };
}

/** The real device, with those members replaced that the scenario calls for. */
export function standInDevice(real: Device, scenario: Scenario, link: Link, ports: Ports): Device {
  // A capture from other waters would otherwise be joined to the demo's track.
  const replaying = scenario.name === 'demo' && !link.simulator.getState().status.yacht;
  const storage = `alidade-${replaying ? 'replay' : scenario.name}`;
  const device: Device = {
    ...real,
    gateway: link.gateway,
    backend: createBackend(`http://${LOOPBACK}:${ports.server}`),
    files: createFiles(storage),
    secrets: createSecrets(`${storage}-secrets`),
    tileStore: createTileStore(`${storage}-tiles`),
    tiles: liveTilesChosen() ? real.tiles : simulatedTiles(real.tiles, ports),
  };

  switch (scenario.name) {
    case 'empty':
      return device;
    case 'external':
      return withPreparedFiles({ ...device, position: noPosition }, (it) =>
        seed(it, { port: scenario.port, firstRunDone: true, start: null }),
      );
    case 'demo': {
      const clock = simulatedClock(real.clock, link.simulator);
      const position = simulatedPosition(link.simulator);
      const start = replaying ? null : deviceReading(START);
      const opening = { port: ports.gatewayTcp, firstRunDone: false, start, replaying };
      return withPreparedFiles({ ...device, clock, position }, async (it) => {
        // A newcomer finds the yacht at her start, however long the launcher has run.
        if (await seed(it, opening)) link.command({ type: 'restart' });
        await storeRequestedFuelUse(it);
      });
    }
  }
}
