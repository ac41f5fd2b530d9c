import { screen } from '@testing-library/react-native';

import { failingBackend } from '../../src/lib/backend';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { press, show, type } from './tapping';

test('a build without an address leads from sync to the setting, and takes one offline', async () => {
  const device = fakeDevice();
  const servers = { ...device.servers, plainHttp: 'none' };
  const app = await launch({ ...device, backend: failingBackend('noServer'), servers });
  await show(app, 'settings/sync');
  await press('Enter an address');
  await press(/^Enter an address/);

  await type('Address', '192.168.1.20:3000');
  await press('Check and save');
  expect(screen.getByText(/^Android does not allow unencrypted http/)).toBeTruthy();

  await type('Address', 'boat.example/');
  await press('Check and save');
  expect(screen.getByText(/^No answer from https:\/\/boat.example\./)).toBeTruthy();
  expect(app.server.current().hasServer).toBe(false);
  await press('Save anyway');
  expect(app.server.current().address).toBe('https://boat.example');
});
