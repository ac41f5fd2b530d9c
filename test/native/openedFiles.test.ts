import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { onOpenFile } from '../../src/device/openedFiles.ts';
import { launch } from '../fakes/app';
import { fakeDevice, START } from '../fakes/device';
import { windGrid } from '../fakes/wind';
import { mount, press } from './tapping';

const GPX =
  '<gpx><rte><name>GRIB run</name><rtept lat="50" lon="-1"/><rtept lat="51" lon="-1"/></rte></gpx>';
const GRIB = 'HTXA85 EGRR\r\nGRIB\0\0\0\x02';
const FOLDER = Platform.select({
  ios: 'file:///app/Documents/Inbox/',
  android: 'content://mail.provider/attachments/',
});
const links = new Set();

/** The address of a file that the system holds ready. Without a text, it cannot be read. */
function attachment(name, text) {
  const url = FOLDER + name;
  if (text === undefined) return url;
  const file = new File(url);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(Uint8Array.from(text, (letter) => letter.charCodeAt(0)));
  return url;
}

const pass = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function open(url) {
  await act(async () => links.forEach((listener) => listener({ url })));
  await pass();
}

async function start(url = null, firstRunDone = true) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    links.add(listener);
    return { remove: () => links.delete(listener) };
  });
  const device = { ...fakeDevice(), onOpenFile };
  device.backend.grib = jest.fn(async () => ({ ok: true, value: windGrid({ runMs: START }) }));
  const services = await launch(device);
  services.settings.update({ firstRunDone });
  await mount(services);
  await pass();
  return services;
}

const startWith = {
  closed: start,
  async running(url) {
    const app = await start();
    await open(url);
    return app;
  },
};

describe.each(Object.keys(startWith))('with the app %s', (state) => {
  test('a GPX file without a name is offered over the chart, once', async () => {
    const app = await startWith[state](attachment('0.1', GPX));
    expect(screen.getByTestId('helm-sog', { includeHiddenElements: true })).toBeOnTheScreen();
    await press('Add 1 item');
    await pass();
    expect(app.routes.state.getState().items).toMatchObject([{ name: 'GRIB run' }]);
    expect(app.gpxImport.state.getState().job).toBeNull();
  });

  test('a GRIB file is imported on the weather screen', async () => {
    const app = await startWith[state](attachment('Golfe%20de%20Gascogne.grb2', GRIB));
    expect(screen.getByRole('button', { name: 'Show on the chart' })).toBeVisible();
    expect(app.device.backend.grib).toHaveBeenCalledTimes(1);
    expect(app.wind.state.getState().heads).toMatchObject([
      { origin: { fileName: 'Golfe de Gascogne.grb2' } },
    ]);
  });
});

test.each(['BZh91AY', '\x1f\x8b\x08'])('a packed GRIB without a name gets one', async (text) => {
  const app = await start(attachment('4711', text));
  expect(app.wind.state.getState().heads).toMatchObject([{ origin: { fileName: 'GRIB' } }]);
});

test.each([
  ['a.pdf', '%PDF-1.7', /neither a GPX nor a GRIB file/],
  ['a.kml', '<?xml version="1.0"?><kml/>', /neither a GPX nor a GRIB file/],
  ['gone.gpx', undefined, /could not be read/],
])('%s is refused with its reason, and is not uploaded', async (name, text, reason) => {
  const app = await start(attachment(name, text));
  expect(screen.getByText(reason)).toBeVisible();
  expect(app.device.backend.grib).not.toHaveBeenCalled();
});

test('a link is no file', async () => {
  const app = await start('alidade://voyage/routes');
  expect(app.gpxImport.state.getState().job).toBeNull();
});

test('a file that is opened in the first run waits for its end', async () => {
  const app = await start(null, false);
  await open(attachment('first.grb', GRIB));
  await act(async () => app.settings.update({ firstRunDone: true }));
  await pass();
  expect(screen.getByRole('button', { name: 'Show on the chart' })).toBeVisible();
});

test('a GRIB file does not take the screen during a rescue', async () => {
  const app = await start();
  await act(async () => app.mob.start(app.mob.pinpoint()));
  await open(attachment('rescue.grb', GRIB));
  expect(app.wind.state.getState().heads).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Show on the chart' })).toBeNull();
});

test('iOS’s inbox is emptied, and another Android app’s file stays', async () => {
  const url = attachment('kept.gpx', GPX);
  await start(url);
  expect(new File(url).exists).toBe(Platform.OS === 'android');
});
