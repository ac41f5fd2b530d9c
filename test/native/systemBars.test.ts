import { act, screen } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';

import { launch } from '../fakes/app';
import { show } from './tapping';

let mockBarHidden = false;

// Only the native half is replaced, since the library's own memory of the bar is under test.
jest.mock('../../node_modules/expo-navigation-bar/src/ExpoNavigationBar', () => ({
  setStyle: async () => {},
  setHidden: async (hidden) => (mockBarHidden = hidden),
}));

const pass = () => act(() => jest.advanceTimersByTimeAsync(100));

test('the system’s bars are hidden at night, also in a new window of a running app', async () => {
  const android = Platform.OS === 'android';
  const hiddenBars = () => [screen.UNSAFE_getByType(StatusBar).props.hidden, mockBarHidden];
  const app = await launch();
  app.settings.update({ night: true });
  await show(app, '');
  await pass();
  expect(hiddenBars()).toEqual([true, android]);

  await screen.unmountAsync();
  await pass();
  mockBarHidden = false;
  await show(app, '');
  await pass();
  expect(hiddenBars()).toEqual([true, android]);

  await act(async () => app.settings.update({ night: false }));
  await pass();
  expect(hiddenBars()).toEqual([false, false]);
});
