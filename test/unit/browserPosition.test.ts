import { createPosition } from '../../src/device/position.web';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A browser as Chromium behaves: each new watch gets the position once, with its first timestamp. */
async function startWatching(state: PermissionState, speed: number | null = null) {
  jest.useFakeTimers();
  const permission = Object.assign(new EventTarget(), { state });
  const coords = { latitude: 50.7, longitude: -1.4, accuracy: 8, speed, heading: NaN };
  const receiver = { position: { coords, timestamp: Date.now() } };
  const geolocation = {
    watchPosition: jest.fn((deliver) =>
      setTimeout(() => receiver.position && deliver(receiver.position)),
    ),
    clearWatch: (id) => clearTimeout(id),
    getCurrentPosition: jest.fn(),
  };
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { geolocation, permissions: { query: async () => permission } },
  });

  const position = createPosition();
  const accesses = [];
  const onReading = jest.fn();
  position.subscribe({ onAccess: (access) => accesses.push(access), onReading });
  await pass();
  return { position, permission, receiver, geolocation, accesses, onReading };
}

test('a boat at rest keeps getting fresh readings', async () => {
  const { onReading } = await startWatching('granted', 0);
  await pass(60_000);
  onReading.mockClear();
  await pass(5000);
  expect(onReading).toHaveBeenCalledWith(
    { lat: 50.7, lon: -1.4, sogKn: 0, cogDeg: null, accuracyM: 8 },
    0,
  );
});

test('a position that freezes under way shows its true age', async () => {
  const { onReading } = await startWatching('granted', 3);
  await pass(60_000);
  expect(onReading.mock.lastCall[1]).toBeGreaterThan(50_000);
});

test('nothing is reported once the browser has no position', async () => {
  const { receiver, onReading } = await startWatching('granted');
  receiver.position = null;
  await pass(60_000);
  expect(onReading).toHaveBeenCalledTimes(1);
});

test.each([
  ['a refusal', 1, 'denied'],
  ['a grant with no fix yet', 3, 'granted'],
])('only a request prompts, and %s reaches the watcher', async (_answer, code, access) => {
  const { position, geolocation, accesses } = await startWatching('prompt');
  expect(geolocation.watchPosition).not.toHaveBeenCalled();
  geolocation.getCurrentPosition.mockImplementation((_deliver, fail) =>
    fail({ code, PERMISSION_DENIED: 1 }),
  );
  await position.request();
  expect(accesses).toEqual(['unasked', access]);
});

test('withdrawing the permission ends the readings', async () => {
  const { permission, accesses, onReading } = await startWatching('granted');
  permission.state = 'denied';
  permission.dispatchEvent(new Event('change'));
  await pass(60_000);
  expect(accesses).toEqual(['granted', 'denied']);
  expect(onReading).toHaveBeenCalledTimes(1);
});
