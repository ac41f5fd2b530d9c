import { createElement } from 'react';

import { createDevice } from '../src/device/createDevice';
import { startApp } from '../src/shell/startApp';
import { LOOPBACK, portsFrom } from './addresses';
import { connectToLauncher } from './browser/link';
import { obeyOfflineSwitch } from './browser/network';
import { keepScenarioInAddress, readScenario } from './browser/scenario';
import { standInDevice } from './browser/standInDevice';
import { Panel } from './panel/Panel';

async function start(): Promise<void> {
  const scenario = readScenario();
  keepScenarioInAddress();
  if (scenario.name === 'demo') obeyOfflineSwitch();
  const ports = portsFrom(Number(location.port));
  const link = await connectToLauncher(`ws://${LOOPBACK}:${ports.standIns}`);
  const overlay = scenario.name === 'demo' ? () => createElement(Panel, { link }) : undefined;
  startApp(standInDevice(createDevice(), scenario, link, ports), { overlay });
}

start().catch((error: Error) => {
  document.body.textContent = error.message;
  throw error;
});
