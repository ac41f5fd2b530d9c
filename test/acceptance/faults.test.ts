import { judge } from '../../src/lib/ais/judge';
import { isAdrift } from '../../src/lib/anchor/swing';
import { launch } from '../fakes/app';
import { launchWithGateway } from '../fakes/watch';

function mockBreakable(path, name) {
  const real = jest.requireActual(path);
  return { ...real, [name]: jest.fn(real[name]) };
}
jest.mock('../../src/lib/ais/judge', () => mockBreakable('../../src/lib/ais/judge', 'judge'));
jest.mock('../../src/lib/anchor/swing', () =>
  mockBreakable('../../src/lib/anchor/swing', 'isAdrift'),
);

function broken() {
  throw new Error('Broken on purpose');
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('a broken anchor watch sounds once under its name, and stays in view', async () => {
  const app = await launch();
  app.fix();
  app.anchor.start();
  isAdrift.mockImplementationOnce(broken).mockImplementationOnce(broken);
  app.sail(5);
  expect(app.raised).toEqual([{ kind: 'fault', job: 'anchor' }]);
  expect(app.device.sound.repeating).toBe('warning');
  expect([...app.device.notifications.shown.values()]).toMatchObject([
    { title: 'Stopped working: anchor watch' },
  ]);
  app.acknowledgeAll();
  app.sail(600);
  expect(app.shownAlarms()).toMatchObject([{ key: 'fault-anchor', acknowledged: true }]);
});

test.each([
  ['a report', (app) => app.hear({ mmsi: '235000002', lat: 1, lon: 1 })],
  ['the pulse', (app) => app.wait(1)],
])('a lookout that breaks on %s says so', async (_, provoke) => {
  const app = await launchWithGateway();
  app.hear({ mmsi: '235000001', lat: 1, lon: 1 });
  judge.mockImplementationOnce(broken);
  provoke(app);
  expect(app.raised).toEqual([{ kind: 'fault', job: 'ais' }]);
});

test('a tone that fails to start leaves the banner, and sounds a second later', async () => {
  const app = await launch();
  jest.spyOn(app.device.sound, 'repeat').mockImplementationOnce(broken);
  app.alarms.raise({ kind: 'anchor', distanceM: 80 });
  expect([app.shownAlarms().length, app.device.sound.repeating]).toEqual([1, null]);
  app.wait(1);
  expect(app.device.sound.repeating).toBe('anchor');
});
