import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';

import './appMocks';

import { areaTabs } from '../../src/navigation/areaTabs';
import { Root } from '../../src/shell/Root';
import { fakeDevice } from '../fakes/device';
import { launchWithGateway, MILE } from '../fakes/watch';

// The navigators' own timers would otherwise fire between two steps.
jest.useFakeTimers();

/** Every screen under a navigator, with its link. A new screen is found by itself. */
function screensOf(navigator, above = []) {
  return Object.entries(navigator.config.screens).flatMap(([name, { screen: View, linking }]) => {
    const parts = [...above, linking.path ?? linking].filter(Boolean);
    return View.config ? screensOf(View, parts) : [{ name, View, path: parts.join('/') }];
  });
}

async function openUnderWay(device) {
  const services = await launchWithGateway(device);
  services.settings.update({ firstRunDone: true });
  services.fix({ sogKn: 6, cogDeg: 0 });
  services.hear({ mmsi: '235000002', lat: 0, lon: 3 * MILE, sogKn: 9, cogDeg: 90 });
  const route = services.saveRoute([
    [0, 0],
    [1, 0],
  ]);
  services.helm.activate(route);
  await renderAsync(<Root progress={createStore(() => ({ stage: 'running', services }))} />);
  return route;
}

test('every screen opens from its link', async () => {
  const errors = jest.spyOn(console, 'error');
  const route = await openUnderWay();
  const params = { id: route.id, topic: 'units' };
  const [, follow] = jest.mocked(Linking.addEventListener).mock.lastCall;
  const screens = screensOf(areaTabs);
  const mounted = [];

  for (const { name, View, path } of screens) {
    const filled = path.replace(/:(\w+)\??/g, (_, param) => params[param] ?? param);
    await act(async () => follow({ url: `alidade://${filled}` }));
    if (screen.UNSAFE_queryAllByType(View).length > 0) mounted.push(name);
  }

  expect(mounted).toEqual(screens.map(({ name }) => name));
  expect(mounted).toEqual(expect.arrayContaining(['Chart', 'EditRoute', 'Ais']));
  expect(errors).not.toHaveBeenCalled();
});

test('a limited watch shows a banner that opens the settings, until it is mended', async () => {
  const device = fakeDevice();
  device.position.openSettings = jest.fn();
  await openUnderWay(device);
  await act(async () => device.notifications.setAccess('denied'));
  const banner = screen.getByText('Allow notifications with sound.');
  await fireEventAsync.press(banner);
  expect(device.position.openSettings).toHaveBeenCalledTimes(1);
  expect(banner).toBeVisible();
  await act(async () => device.notifications.setAccess('granted'));
  expect(banner).not.toBeOnTheScreen();
});

test('with OpenStreetMap as the base, the seamarks are stored, and the sheet says so', async () => {
  const device = fakeDevice();
  device.tiles.templates.base = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
  await openUnderWay(device);
  await fireEventAsync.press(screen.getByTestId('chart-layers'));
  await fireEventAsync.press(screen.getByText('Store charts along route'));
  expect(screen.getByText(/does not allow downloads/)).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByTestId('pack-action'));
  expect(screen.getByTestId('pack-contents')).toHaveTextContent(/^Covers the seamarks .+ outline/);
  expect(await screen.findByText('Seamarks ready offline')).toBeOnTheScreen();
  expect(device.tiles.asked.filter((url) => !url.includes('seamarks'))).toEqual([]);
});

test('a saved trip shows in the list, and opens with its figures and entries', async () => {
  const services = await launchWithGateway();
  services.settings.update({ firstRunDone: true });
  services.fuel.setEngine(true);
  services.sail(600, { sogKn: 6, cogDeg: 0 });
  services.recorder.stop();
  const [{ id }] = services.trips.state.getState().saved;
  await renderAsync(<Root progress={createStore(() => ({ stage: 'running', services }))} />);
  const [, follow] = jest.mocked(Linking.addEventListener).mock.lastCall;

  await act(async () => follow({ url: 'alidade://logbook/trips' }));
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/1\.0\sNM.*Engine\s10\smin/s);
  await act(async () => follow({ url: `alidade://logbook/trips/${id}` }));
  expect(screen.getByTestId('trip-figures')).toHaveTextContent(/1\.0/);
  expect(screen.getByTestId('log-entry')).toHaveTextContent(/Engine on/);
});
