import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createPosition } from '../../src/device/position';
import { moveAppTo } from './appState';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const location = jest.mocked(Location);
// Defined by the import alone, as a start without a screen needs it.
const [[TASK, runTask]] = jest.mocked(defineTask).mock.calls;
const COORDS = { latitude: 50.7, longitude: -1.4, speed: 3, heading: 245, accuracy: 4 };
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function startWatching(status = 'granted') {
  jest.useFakeTimers();
  moveAppTo('active');
  const system = { status, switchedOn: true, details: {} };
  const streams = new Set();
  location.getForegroundPermissionsAsync.mockImplementation(async () => ({
    status: system.status,
    granted: system.status === 'granted',
    ...system.details,
  }));
  location.hasServicesEnabledAsync.mockImplementation(async () => system.switchedOn);
  location.watchPositionAsync.mockImplementation(async (_options, deliver, fail) => {
    const stream = { deliver, fail };
    streams.add(stream);
    return { remove: () => streams.delete(stream) };
  });

  const position = createPosition();
  const accesses = [];
  const onReading = jest.fn();
  const stop = position.subscribe({ onAccess: (access) => accesses.push(access), onReading });
  await pass();

  /** Sends a fix and returns what the watcher made of it. */
  function send(changes = {}, timestamp = Date.now()) {
    onReading.mockClear();
    for (const { deliver } of streams) deliver({ coords: { ...COORDS, ...changes }, timestamp });
    jest.setSystemTime(Date.now() + 1000);
    const [reading, ageMs] = onReading.mock.lastCall ?? [];
    return reading && { ...reading, ageMs };
  }

  const limits = [];
  position.background.onLimit((limit) => limits.push(limit));

  async function keepRunning(text) {
    position.background.keepRunning(text);
    await pass();
  }

  return { position, system, streams, accesses, limits, onReading, stop, send, keepRunning };
}

describe('access', () => {
  test('watching never prompts, and the answer to the prompt starts the fixes', async () => {
    const { position, system, accesses, streams } = await startWatching('undetermined');
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(streams.size).toBe(0);

    location.requestForegroundPermissionsAsync.mockImplementationOnce(async () => {
      system.status = 'granted';
      moveAppTo('active');
    });
    await position.request();

    expect(accesses).toEqual(['unasked', 'granted']);
    expect(location.watchPositionAsync).toHaveBeenCalledTimes(1);
    expect(location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
    });
  });

  test('follows a permission that is withdrawn and given back in the settings', async () => {
    const { system, accesses, streams } = await startWatching();
    for (const [status, open] of [
      ['denied', 0],
      ['granted', 1],
    ]) {
      system.status = status;
      moveAppTo('active');
      await pass();
      expect(streams.size).toBe(open);
    }
    expect(accesses).toEqual(['granted', 'denied', 'granted']);
  });

  test('notices the main switch going off, and leads to where it is', async () => {
    const { position, system, accesses } = await startWatching();
    system.switchedOn = false;
    await pass(5000);
    expect(accesses).toEqual(['granted', 'denied']);

    await position.openSettings();
    expect(
      Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent }),
    ).toHaveBeenCalledTimes(1);
  });

  test('reopens a stream that failed, also after a refusal', async () => {
    const { streams, send } = await startWatching();
    const [first] = streams;
    first.fail('Location is unavailable');
    location.watchPositionAsync.mockRejectedValueOnce(new Error('Request rejected'));
    await pass(10_000);
    expect(streams.has(first)).toBe(false);
    expect(send()).toMatchObject({ lat: 50.7 });
  });

  test('stopping closes the stream for good', async () => {
    const { stop, streams } = await startWatching();
    stop();
    await pass(60_000);
    expect(streams.size).toBe(0);
  });
});

describe('with the screen locked', () => {
  const TEXT = { title: 'Keeping watch', body: 'Alarms keep working.' };
  const started = location.startLocationUpdatesAsync;

  test('the task runs as a foreground service that never pauses, and follows its text', async () => {
    const { keepRunning } = await startWatching();
    await keepRunning(TEXT);
    await pass(60_000);
    await keepRunning({ ...TEXT, title: 'Hält Wache' });
    const options = {
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    };
    expect(started.mock.calls).toMatchObject(
      [TEXT.title, 'Hält Wache'].map((notificationTitle) => [
        TASK,
        { ...options, foregroundService: { notificationTitle } },
      ]),
    );
  });

  test('a task that an earlier run left behind is ended', async () => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(true);
    const { keepRunning } = await startWatching();
    expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
    await keepRunning(null);
    expect(location.stopLocationUpdatesAsync.mock.calls).toEqual([[TASK]]);
  });

  test('each fix counts once, whoever brings it, also after the clock is set back', async () => {
    const { send, onReading } = await startWatching();
    const now = Date.now();
    send({}, now);
    const bring = (...timestamps) =>
      void runTask({
        data: { locations: timestamps.map((timestamp) => ({ coords: COORDS, timestamp })) },
        error: null,
      });
    bring(now, now + 1000);
    jest.setSystemTime(now - 3_600_000);
    bring(now - 3_600_000);
    await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
    expect(onReading).toHaveBeenCalledTimes(3);
    expect(send({}, now + 1000)).toBeUndefined();
  });

  test('the task waits for the app to come into sight', async () => {
    const { keepRunning } = await startWatching();
    moveAppTo('background');
    await keepRunning(TEXT);
    expect(started).not.toHaveBeenCalled();
    moveAppTo('active');
    await pass();
    expect(started).toHaveBeenCalledTimes(1);
  });

  test('what limits the watch is reported until it is mended', async () => {
    const { keepRunning, system, limits, send } = await startWatching('denied');
    await keepRunning(TEXT);
    started.mockRejectedValueOnce(new Error('Not allowed'));
    system.status = 'granted';
    await pass(5000);
    expect(send()).toMatchObject({ lat: 50.7 });
    await pass(5000);
    system.details = {
      [Platform.OS]: { accuracy: Platform.select({ ios: 'reduced', android: 'coarse' }) },
    };
    await pass(5000);
    expect(limits).toEqual(['location', 'refused', null, 'precision']);
  });
});

describe('readings', () => {
  test('come in knots, with the age of the fix', async () => {
    const { send } = await startWatching();
    expect(send({}, Date.now() - 45_000)).toEqual({
      lat: 50.7,
      lon: -1.4,
      sogKn: expect.closeTo(5.83),
      cogDeg: 245,
      accuracyM: 4,
      ageMs: 45_000,
    });
  });

  const unmeasured = Platform.select({ ios: -1, android: 0 });

  test('a fix from a mast has neither speed nor course', async () => {
    const { send } = await startWatching();
    const reading = send({ speed: unmeasured, heading: unmeasured, accuracy: 600 });
    expect(reading).toMatchObject({ sogKn: null, cogDeg: null });
  });

  test('a boat at rest has no course, but a speed of 0', async () => {
    const { send } = await startWatching();
    send({ heading: 2 });
    expect(send({ speed: 0, heading: unmeasured })).toMatchObject({ sogKn: 0, cogDeg: null });
  });

  test('a course that drops out under way does not become north', async () => {
    const { send } = await startWatching();
    send();
    expect(send({ heading: unmeasured }).cogDeg).toBeNull();
  });

  test('a boat that does head north keeps its course', async () => {
    const { send } = await startWatching();
    const headings = [358, 0, 0, 1];
    expect(headings.map((heading) => send({ heading }).cogDeg)).toEqual(headings);
  });

  test('no accuracy voids the fix on iOS, and is unknown on Android', async () => {
    const { send } = await startWatching();
    expect(send({ accuracy: unmeasured })).toEqual(
      Platform.select({ android: expect.objectContaining({ accuracyM: null }) }),
    );
  });
});
