import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { launch } from '../fakes/app';
import { show } from './tapping';

let mockLocks = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockLocks++;
      return () => mockLocks--;
    }, []),
}));

test('an iPad without GPS stays on at anchor, also once its notice is put away', async () => {
  const app = await launch();
  app.fix();
  app.anchor.start();
  await show(app, 'settings');
  expect(mockLocks).toBe(0);

  await act(async () => app.device.position.background.setLimit('noGps'));
  expect(screen.getByTestId('notice-watch-noGps')).toHaveTextContent(/Keep the screen on/);
  expect(mockLocks).toBe(1);

  await fireEventAsync.press(screen.getByTestId('notice-watch-noGps'));
  expect(screen.queryByTestId('notice-watch-noGps')).toBeNull();
  expect(mockLocks).toBe(1);
});
