import { act, fireEventAsync, render, screen } from '@testing-library/react-native';

import './appMocks';

import { launch } from '../../src/shell/launch';
import { Root } from '../../src/shell/Root';
import { fakeDevice } from '../fakes/device';

let mockBroken = null;

// The navigator's timers would otherwise change its state between two steps of a test.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

jest.mock('../../src/features/cockpit/CockpitChart', () => ({
  CockpitChart({ children }) {
    if (mockBroken === 'chart') throw new Error('The chart broke');
    return children;
  },
}));

function Overlay() {
  if (mockBroken === 'everything') throw new Error('The overlay broke');
  return null;
}

async function open(device = fakeDevice()) {
  const progress = launch(device);
  const { services } = await new Promise((resolve) => progress.subscribe(resolve));
  services?.settings.update({ firstRunDone: true });
  render(<Root progress={progress} overlay={Overlay} />);
  await act(async () => {});
  return { ...services, device };
}

const hushErrors = () => jest.spyOn(console, 'error').mockImplementation(() => {});

afterEach(() => {
  mockBroken = null;
  console.error.mockRestore?.();
});

test.each(['chart', 'everything'])(
  'an alarm is shown and acknowledged with %s crashed',
  async (part) => {
    hushErrors();
    mockBroken = part;
    const { alarms, device } = await open();
    expect(screen.getByText('This view has stopped working')).toBeVisible();

    await act(async () => alarms.raise({ kind: 'positionLost' }));
    expect(screen.getByTestId('alarm-banner')).toHaveTextContent(/Position lost/);
    expect(device.sound.repeating).toBe('warning');
    await fireEventAsync.press(screen.getByTestId('alarm-acknowledge'));
    expect(device.sound.repeating).toBeNull();

    mockBroken = null;
    await fireEventAsync.press(screen.getByText('Try again'));
    expect(await screen.findByTestId('pill-engine')).toBeVisible();
  },
);

test('the instruments outlive the chart', async () => {
  hushErrors();
  mockBroken = 'chart';
  const { device } = await open();
  await act(async () =>
    device.position.deliver({ lat: 50, lon: -1, sogKn: 6.4, cogDeg: 90, accuracyM: 4 }),
  );
  expect(screen.getByTestId('helm-sog')).toHaveTextContent('6.4kn');
});

test('a stale fix blanks the speed and shows its age', async () => {
  const { device } = await open();
  await act(async () =>
    device.position.deliver({ lat: 50, lon: -1, sogKn: 6.4, cogDeg: 90, accuracyM: 4 }),
  );
  expect(screen.getByTestId('helm-gps')).toHaveTextContent('±4m');
  await act(async () => device.clock.advance(12_000));
  expect(screen.getByTestId('helm-sog')).toHaveTextContent('—');
  expect(screen.getByTestId('helm-gps')).toHaveTextContent('12s');
});

test('a failed write is shown until a retry succeeds', async () => {
  const { device, settings } = await open();
  const write = jest.spyOn(device.files, 'write').mockRejectedValue(new Error('Disk full'));
  await act(async () => settings.update({ appearance: 'dark' }));
  const notice = screen.getByText('Changes are not being saved');
  write.mockRestore();
  await fireEventAsync.press(notice);
  expect(notice).not.toBeOnTheScreen();
});

test('a damaged file is reported until the notice is dismissed', async () => {
  await open(fakeDevice({ texts: new Map([['routes.jsonl', 'not JSON']]) }));
  const notice = screen.getByText('A damaged file was backed up');
  await fireEventAsync.press(notice);
  expect(notice).not.toBeOnTheScreen();
});

test('a start that fails says that the alarms are not working', async () => {
  hushErrors();
  const device = fakeDevice();
  device.files.lock = () => Promise.reject(new Error('Storage is forbidden'));
  await open(device);
  expect(screen.getByText(/The alarms are not working/)).toBeVisible();
});

test('a toast does not stay behind in the old language', async () => {
  const { announcements, settings } = await open();
  await act(async () => announcements.emit({ kind: 'waypoint', name: 'Gurnard' }));
  await act(async () => settings.update({ night: true }));
  expect(screen.getByText(/Gurnard/)).toBeVisible();
  await act(async () => settings.update({ language: 'de' }));
  expect(screen.queryByText(/Gurnard/)).toBeNull();
});
