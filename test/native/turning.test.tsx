import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

// First, for its mocks.
import { press, show, type } from './tapping';

import { launchWithGateway } from '../fakes/watch';

const turnTo = (width, height) =>
  act(async () => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));

test('a name typed on a route’s screen outlasts turning the phone', async () => {
  const services = await launchWithGateway();
  const route = services.saveRoute([
    [0, 0],
    [1, 0],
  ]);
  await turnTo(360, 740);
  await show(services, `voyage/routes/${route.id}`);
  await press(`More actions for ${route.name}`);
  await turnTo(740, 360);
  await press('Rename route');
  await type('Name', 'Round the island');
  await turnTo(360, 740);
  await press('Save');
  expect(services.routes.get(route.id).name).toBe('Round the island');
});

test('a topic of the settings outlasts turning the tablet upright, and leads back to the list', async () => {
  await turnTo(1180, 820);
  await show(await launchWithGateway(), 'settings');
  await press(/^Sync/);
  await press('Enter a key');
  await type('Sync key', 'ABCD');
  await turnTo(820, 1180);
  expect(screen.getByLabelText('Sync key')).toHaveDisplayValue('ABCD');

  await type('Sync key', '');
  await press('Close');
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByText('Enter a key')).toBeNull();
});
