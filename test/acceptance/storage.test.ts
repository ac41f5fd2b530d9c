import { headerLine } from '../../src/store/lines';
import { launch, settle } from '../fakes/app';
import { fakeDevice } from '../fakes/device';

const LEG = [
  [0, 0],
  [0, 1],
];
const names = (app) => app.routes.state.getState().items.map(({ name }) => name);
const launchOn = (files) => launch(fakeDevice({ texts: new Map(Object.entries(files)) }));

async function routesFile(...routeNames) {
  const app = await launch();
  routeNames.forEach((name) => app.saveRoute(LEG, name));
  await app.disk.flush();
  // As after a rewrite.
  return app.device.files.texts.get('routes.jsonl').replace(/.*/, headerLine(routeNames.length));
}

test('a damaged line costs one record; the file is kept, never over an earlier backup', async () => {
  const damaged = (await routesFile('A', 'B', 'C')).replace('"name":"B"', '"name":\0\0');
  const app = await launchOn({ 'routes.jsonl': damaged, 'routes.jsonl.bak': 'earlier' });
  expect(names(app)).toEqual(['A', 'C']);
  expect(app.disk.state.getState().troubles).toEqual([
    { trouble: 'damaged', path: 'routes.jsonl' },
  ]);
  expect(Object.fromEntries(app.device.files.texts)).toMatchObject({
    'routes.jsonl.bak': 'earlier',
    'routes.jsonl.2.bak': damaged,
  });

  const again = await app.restart();
  expect(names(again)).toEqual(['A', 'C']);
  expect(again.disk.state.getState().troubles).toEqual([]);
});

test('a file cut between two lines counts as damaged', async () => {
  const whole = await routesFile('A', 'B');
  const app = await launchOn({ 'routes.jsonl': whole.slice(0, whole.lastIndexOf('\n')) });
  expect(names(app)).toEqual(['A']);
  expect(app.disk.state.getState().troubles).toHaveLength(1);
});

test('a write interrupted at any byte leaves the old records or the new', async () => {
  const [before, after] = [await routesFile('A'), await routesFile('A', 'B')];
  for (let length = 0; length <= after.length; length++) {
    const app = await launchOn({
      'routes.jsonl': before,
      'routes.jsonl.new': after.slice(0, length),
    });
    expect(names(app)).toEqual(length === after.length ? ['A', 'B'] : ['A']);
    expect(app.disk.state.getState().troubles).toEqual([]);
  }
  expect(names(await launchOn({ 'routes.jsonl.new': after }))).toEqual(['A', 'B']);
});

test('a file from a newer format is left untouched', async () => {
  const newer = '{"format":99}\n{"shape":"unknown"}';
  const app = await launchOn({ 'routes.jsonl': newer });
  app.saveRoute(LEG);
  await app.disk.flush();
  expect([...app.device.files.texts]).toEqual([['routes.jsonl', newer]]);
  expect(app.disk.state.getState()).toEqual({
    writeFailed: true,
    troubles: [{ trouble: 'newer', path: 'routes.jsonl' }],
  });
});

test('a file that cannot be read is not written over', async () => {
  const device = fakeDevice({ texts: new Map([['routes.jsonl', await routesFile('A')]]) });
  device.files.read = () => Promise.reject(new Error('busy'));
  const app = await launch(device);
  app.saveRoute(LEG, 'B');
  expect(app.disk.state.getState().troubles).toContainEqual({
    trouble: 'unreadable',
    path: 'routes.jsonl',
  });
  expect(names(await app.restart())).toEqual(['A']);
});

test('on a full disk, steering and alarms go on, and all is written once there is room', async () => {
  const app = await launch();
  const working = { ...app.device.files };
  app.device.files.write = app.device.files.append = () => Promise.reject(new Error('full'));
  app.helm.activate(app.saveRoute(LEG, 'A'));
  app.sail(600, { sogKn: 6, cogDeg: 90 });
  expect(app.helm.state.getState().guidance.bearingDeg).toBeCloseTo(90);
  app.wait(30);
  await app.disk.flush();
  expect(app.disk.state.getState().writeFailed).toBe(true);
  expect(app.device.sound.repeating).toBe('warning');

  Object.assign(app.device.files, working);
  app.wait(10);
  await settle();
  expect(app.disk.state.getState().writeFailed).toBe(false);
  expect(names(await app.restart())).toEqual(['A']);
});

test('a large file is written with the timers paused, for as long as fixes come', async () => {
  const device = fakeDevice();
  const { nextTurn } = device.clock;
  device.clock.nextTurn = () => new Promise(() => {});
  const app = await launch(device);
  const points = Array.from({ length: 2000 }, (_, n) => [n / 77, n / 33]);
  [...'ABCDEF'].forEach((name) => app.saveRoute(points, name));
  await nextTurn();
  expect(device.files.texts.get('routes.jsonl')).not.toContain('"name":"F"');
  device.clock.skip(1000);
  app.fix();
  await nextTurn();
  expect(device.files.texts.get('routes.jsonl')).toContain('"name":"F"');
});

test('a deleted record stays deleted through a restart, and can be restored', async () => {
  const first = await launch();
  const { id } = first.saveRoute(LEG, 'A');
  first.routes.remove(id);
  const app = await first.restart();
  expect(names(app)).toEqual([]);
  app.routes.restore(id);
  expect(names(app)).toEqual(['A']);
});
