import { seed } from '../../dev/browser/seed';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';

test('every entry in the demo’s log has a position', async () => {
  const device = fakeDevice();
  const start = { lat: 50.76, lon: -1.379, sogKn: 6.4, cogDeg: 240, accuracyM: 8 };
  await seed(device, { port: 10110, firstRunDone: false, start });

  const { items } = (await launch(device)).logbook.state.getState();
  expect(items.at(-1)).toMatchObject({ event: { manoeuvre: 'engineOn' }, sogKn: 6.4 });
  expect(items.filter(({ position }) => !position)).toEqual([]);
});

test('a replay starts with the demo’s routes, and none of them active', async () => {
  const device = fakeDevice();
  await seed(device, { port: 10110, firstRunDone: false, start: null, replaying: true });

  const { routes, helm } = await launch(device);
  expect(routes.state.getState().items).toHaveLength(4);
  expect(helm.state.getState().passage).toBeNull();
});
