import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
// Never made anew: these are the files as release 1.0.0 wrote them.
import format1 from '../stored/format1.json';

test('what release 1.0.0 stored opens whole', async () => {
  const app = await launch(fakeDevice({ texts: new Map(Object.entries(format1)) }));
  const stateOf = (service) => app[service].state.getState();
  const collections = {
    routes: 'routes',
    folders: 'folders',
    marks: 'marks',
    crew: 'crew',
    watchSlots: 'watches',
    logbook: 'log',
  };

  for (const [service, file] of Object.entries(collections)) {
    const [, ...lines] = format1[`${file}.jsonl`].split('\n');
    expect(stateOf(service).items).toMatchObject(lines.map((line) => JSON.parse(line)));
  }
  expect(stateOf('settings').language).toBe('de');
  expect(stateOf('helm')).toMatchObject({ passage: { toIndex: 2 }, goTo: { kind: 'mob' } });
  expect(stateOf('fuel').tank.levelL).toBeCloseTo(86, 0);
  expect(stateOf('anchor').point.lat).toBeCloseTo(50.76);
  expect(stateOf('tides').stored).not.toEqual([]);
  expect(stateOf('recorder').track.status).toBe('recording');
  expect(await app.trips.readLine(stateOf('trips').saved[0])).not.toEqual([]);
  await app.disk.flush();
  expect(stateOf('disk')).toEqual({ writeFailed: false, troubles: [] });
});
