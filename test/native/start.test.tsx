import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppRegistry } from 'react-native';

// Only the native halves of the libraries are replaced: the entry point and its device are real.
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('./expoNotifications'));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-udp', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../src/map/canvas/Canvas', () => ({ Canvas: () => null }));

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('a new install leads through the first run to a cockpit on the phone’s own GPS', async () => {
  jest.useFakeTimers();
  const location = jest.mocked(Location);
  const permission = { status: 'undetermined', granted: false };
  location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  location.requestForegroundPermissionsAsync.mockImplementation(async () =>
    Object.assign(permission, { status: 'granted', granted: true }),
  );
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.watchPositionAsync.mockResolvedValue({ remove() {} });

  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const App = register.mock.lastCall[1]();
  render(<App />);
  await settle();

  for (const name of ['Continue', 'I understand', 'Allow location', 'Skip']) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle();
  }
  const [, deliver] = location.watchPositionAsync.mock.lastCall;
  const coords = { latitude: 50.7, longitude: -1.4, speed: 3, heading: 245, accuracy: 4 };
  act(() => deliver({ coords, timestamp: Date.now() }));
  await settle();

  expect(screen.getByTestId('helm-sog')).toHaveTextContent(/5\.8/);
  expect(screen.getByTestId('helm-gps')).toHaveTextContent(/±4/);
});
