import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchWithGateway } from '../fakes/watch';
import { press, show } from './tapping';

const PHONE = { width: 844, height: 390 };
const TABLET = { width: 1024, height: 600 };

async function openOn(size, path) {
  Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });
  const services = await launchWithGateway();
  services.fix({ sogKn: 0, cogDeg: 0 });
  await show(services, path);
  return services;
}

function scrollerOf(element) {
  return element.type === 'RCTScrollView' ? element : scrollerOf(element.parent);
}

test.each([
  ['below them on a phone', PHONE, true],
  ['apart from them on a tablet', TABLET, false],
])('a MOB’s steps leave its figures their room, and scroll %s', async (_, size, together) => {
  const { mob } = await openOn(size, 'safety/mob');
  await act(async () => mob.start(mob.pinpoint()));

  const figures = scrollerOf(screen.getByTestId('mob-elapsed'));
  const steps = scrollerOf(screen.getByRole('radio', { name: 'Quick-stop' }));
  expect(figures === steps).toBe(together);
});

test('a phone’s AIS list keeps harbour mode behind its bell', async () => {
  const { harbourMode } = await openOn(PHONE, 'safety/ais');
  expect(screen.queryByRole('switch', { name: /Harbour mode/ })).toBeNull();

  await press('Collision alarm');
  await fireEventAsync.press(screen.getByRole('switch', { name: /Harbour mode/ }));
  expect(harbourMode.state.getState().on).toBe(true);
});
