import { Platform } from 'react-native';

import { sentence } from '../../dev/simulator/sentences';
import { MILE } from '../fakes/watch';
import { startSystem } from './lockedSystem';

const android = Platform.OS === 'android';
const GATEWAY = { gatewayOn: true, gateway: { protocol: 'tcp', host: '127.0.0.1', port: 10110 } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function anchored() {
  const system = await startSystem();
  await system.pass(3);
  system.app.anchor.start();
  await system.pass(3);
  return system;
}

async function drag(system) {
  system.coords = { ...system.coords, latitude: 0.05 * MILE };
  await system.pass(30);
  return system.app.device.sound.repeating;
}

async function countFixes(system, seconds) {
  const before = system.fixes.length;
  await system.pass(seconds);
  return system.fixes.length - before;
}

function sendPosition({ app }) {
  const time = new Date().toISOString().slice(11, 19).replaceAll(':', '');
  app.device.gateway.send(sentence(`$GPGLL,5042.000,N,00124.000,W,${time},A,A`));
}

describe('locked at anchor', () => {
  test('every fix comes once, and the alarm sounds after Android’s jobs have run out', async () => {
    const system = await anchored();
    await system.lock();
    expect(await countFixes(system, 20)).toBe(20);
    system.jobsLeft = 0;
    expect(await countFixes(system, 20)).toBe(20);
    expect(await drag(system)).toBe('anchor');
    await system.open();
    expect([await countFixes(system, 20), system.streams.size]).toEqual([20, 1]);
  });

  test('a stream that is paused only after it was reopened is reopened again', async () => {
    const system = await anchored();
    system.jobsLeft = 0;
    await system.lock();
    system.pauseStreams(true);
    await system.pass(10);
    expect(await countFixes(system, 20)).toBe(20);
  });

  test('the task alone keeps the position live and sounds the alarm', async () => {
    const system = await anchored();
    const stale = jest.fn();
    system.app.position.onStale(stale);
    await system.lock();
    system.streams.clear();
    system.streams.add = () => {};
    await system.pass(60);
    expect(await drag(system)).toBe('anchor');
    expect(stale).not.toHaveBeenCalled();
  });

  test('a job that waited does not bring an old fix back', async () => {
    const system = await anchored();
    const old = { coords: system.coords, timestamp: Date.now() };
    await system.pass(60);
    const heard = jest.fn();
    system.app.device.position.subscribe({ onAccess() {}, onReading: heard });
    system.runJob(old);
    expect(heard).not.toHaveBeenCalled();
  });

  test('lost fixes sound their alarm, long after expo’s own task has timed out', async () => {
    const system = await anchored();
    await system.lock();
    await system.pass(660);
    system.coords = null;
    await system.pass(31);
    expect(system.app.raised).toEqual([{ kind: 'positionLost' }]);
  });

  test('ending the watch lets go of everything', async () => {
    const system = await anchored();
    await system.lock();
    await system.pass(10);
    expect([system.held, system.calls.size > 0]).toEqual([android, android]);
    system.app.anchor.end();
    await system.pass(1);
    expect([system.held, system.calls.size, system.task]).toEqual([false, 0, null]);
    expect(system.streams.size).toBe(android ? 0 : 1);
  });
});

test('a locked tablet without GPS sounds for its gateway, warns, and reconnects', async () => {
  const system = await startSystem();
  const { settings, device, raised } = system.app;
  const warnAfter = jest.spyOn(device.notifications, 'warnAfter');
  system.coords = null;
  settings.update(GATEWAY);
  await system.pass(1);
  await system.lock();
  await system.pass(60, () => sendPosition(system));
  expect(warnAfter).toHaveBeenCalledTimes(4);

  // The timers run on, but only a fix may put the warning off.
  device.gateway.sockets[0].open = false;
  await system.pass(90);
  expect(raised.map(({ kind }) => kind)).toEqual(['gatewayLost', 'positionLost']);
  expect(warnAfter).toHaveBeenCalledTimes(4);

  await system.pass(5, () => sendPosition(system));
  expect(system.app.gateway.state.getState().status).toBe('connected');
  expect(warnAfter).toHaveBeenCalledTimes(5);
});

describe('started by the system with no view', () => {
  test('the watch goes on, and the view joins it', async () => {
    const { app } = await anchored();
    await app.disk.flush();
    jest.useFakeTimers({ now: Date.now() });
    const system = await startSystem({ withView: false, texts: app.device.files.texts });
    await system.pass(30);
    expect(await drag(system)).toBe('anchor');
    expect(system.destroyed).toBe(false);

    await system.open();
    expect(system.task.foregroundService.notificationTitle).toBe('Alidade is keeping watch');
    expect([await countFixes(system, 20), system.streams.size]).toEqual([20, 1]);
  });

  test('with no watch to keep, the task ends and Android closes the app', async () => {
    const system = await startSystem({ withView: false });
    await system.pass(3);
    expect([system.task, system.held, system.destroyed]).toEqual([null, false, android]);
  });
});

test('an iPad with no GPS of its own asks for its screen, until a satellite fix comes', async () => {
  const system = await startSystem({ tablet: true });
  const { settings, backgroundMode } = system.app;
  const state = () => backgroundMode.state.getState();
  const FINE = { limits: [], needsScreen: false };
  const WARNED = android ? FINE : { limits: ['noGps'], needsScreen: true };
  // A position from the marina's WiFi.
  system.coords = { ...system.coords, speed: -1, heading: -1, accuracy: 20 };
  settings.update(GATEWAY);
  await system.pass(20, () => sendPosition(system));
  expect(state()).toEqual(FINE);
  await system.pass(15, () => sendPosition(system));
  expect(state()).toEqual(WARNED);

  backgroundMode.accept('noGps');
  expect(state()).toEqual({ ...WARNED, limits: [] });
  settings.update({ gatewayOn: false });
  expect(state()).toEqual(FINE);
  settings.update({ gatewayOn: true });
  expect(state()).toEqual(WARNED);

  system.coords = { ...system.coords, speed: 0 };
  await system.pass(6);
  expect(state()).toEqual(FINE);
});
