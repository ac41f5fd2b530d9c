import { launch } from '../fakes/app';
import { launchWithGateway } from '../fakes/watch';

const figures = { closeQuarters: false, rangeNm: 2, bearingDeg: 6, cpaNm: 0.2, tcpaMin: 8 };
const collision = (mmsi, name = null) => ({ kind: 'collision', mmsi, name, ...figures });
const distress = {
  kind: 'distress',
  mmsi: '972123456',
  test: false,
  rangeNm: null,
  bearingDeg: null,
};

test('the most urgent alarm is heard, and each must be acknowledged on its own', async () => {
  const app = await launch();
  [{ kind: 'gatewayLost' }, collision('235000001'), distress, collision('235000002')].forEach(
    app.alarms.raise,
  );
  const heard = [];
  while (!app.shownAlarms()[0].acknowledged) {
    const [{ key }] = app.shownAlarms();
    heard.push([key, app.device.sound.repeating]);
    app.alarms.acknowledge(key);
  }
  expect(heard).toEqual([
    ['distress-972123456', 'distress'],
    ['collision-235000001', 'collision'],
    ['collision-235000002', 'collision'],
    ['gatewayLost', null],
  ]);
});

test('a notification follows the language without a break in the sound, until acknowledged', async () => {
  const app = await launch();
  const shown = () => [...app.device.notifications.shown.values()];
  app.alarms.raise(collision('257000001', 'NORDLYS'));
  expect(shown()).toMatchObject([{ title: 'Risk of collision: NORDLYS' }]);
  app.settings.update({ language: 'de' });
  expect(shown()).toEqual([
    {
      title: 'Kollisionsgefahr: NORDLYS',
      body: expect.stringMatching(
        /^2,0\ssm entfernt, Peilung 006°rw · CPA\s0,2\ssm · TCPA\s8\smin$/,
      ),
    },
  ]);
  expect(app.device.sound).toMatchObject({ started: ['collision'], repeating: 'collision' });
  app.acknowledgeAll();
  expect(shown()).toEqual([]);
});

test('a listener that throws does not keep a fix from the others', async () => {
  const app = await launch();
  const [logged, heard] = [jest.spyOn(console, 'error').mockImplementation(), jest.fn()];
  app.position.onFix(() => JSON.parse('{'));
  app.position.onFix(heard);
  app.fix();
  expect(heard).toHaveBeenCalledTimes(1);
  expect(logged).toHaveBeenCalledTimes(1);
  logged.mockRestore();
});

test('a receiver that hears one ship every 30 s sounds as lost once, until it delivers steadily', async () => {
  const app = await launchWithGateway();
  function report(times, everySeconds) {
    for (let sent = 0; sent < times; sent++) {
      app.hear({ mmsi: '235000002', lat: 1, lon: 1 });
      app.wait(everySeconds);
    }
  }
  report(10, 30);
  expect(app.raisedOf('gatewayLost')).toHaveLength(1);
  expect(app.shownAlarms()).toMatchObject([{ cause: { kind: 'gatewayLost' } }]);
  report(12, 1);
  app.wait(10);
  expect(app.raisedOf('gatewayLost')).toHaveLength(2);
});
