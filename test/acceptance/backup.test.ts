import { NOT_BACKED_UP } from '../../plugins/androidBackup';
import { launch, settle } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { windGrid } from '../fakes/wind';

const isLeftOut = (path) => NOT_BACKED_UP.includes(path.split('/')[0]);

test('a phone restored from Android’s backup has the records, and no old watch or wind', async () => {
  const old = await launch();
  old.sail(10, { lat: 50.7, lon: -1.4, sogKn: 5, cogDeg: 90 });
  old.saveRoute([
    [50.7, -1.4],
    [50.7, -1.3],
  ]);
  old.recorder.start();
  old.anchor.start();
  old.mob.start(old.mob.pinpoint());
  old.sail(60);
  old.device.backend.grib = async () => ({ ok: true, value: windGrid({ runMs: old.clock.now() }) });
  await old.wind.grib.importFile(new File(['GRIB'], 'wind.grb'));
  await old.disk.flush();
  expect(old.filesIn('wind')).not.toEqual([]);

  const texts = new Map([...old.device.files.texts].filter(([path]) => !isLeftOut(path)));
  const app = await launch(fakeDevice({ texts, now: old.clock.now() + 86_400_000 }));
  while (app.reading.getState().loading) await settle();

  expect(app.routes.state.getState().items).toHaveLength(1);
  expect(app.logbook.state.getState().items).toEqual(old.logbook.state.getState().items);
  expect(app.filesIn('tracks')).toEqual(old.filesIn('tracks'));
  expect(app.mob.state.getState().event).toBeNull();
  expect(old.anchor.state.getState().point).not.toBeNull();
  expect(app.anchor.state.getState().point).toBeNull();
  expect(app.shownAlarms()).toEqual([]);
  expect(app.wind.state.getState().heads).toEqual([]);
  expect(app.filesIn('wind')).toEqual([]);
  expect(app.disk.state.getState().troubles).toEqual([]);
});
