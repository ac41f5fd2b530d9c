import { AppState, Platform } from 'react-native';

import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { moveAppTo } from './appState';

const android = Platform.OS === 'android';
const EXPO_TASK_TIMEOUT_MS = 600_000;

/**
 * The real position and clock adapters and the services, on a system that behaves as the native
 * source does: LocationModule.kt, TaskService.java, RNHeadlessAppLoader.kt and JavaTimerManager.kt.
 * A test that needs it calls `jest.useFakeTimers` first.
 */
export async function startSystem({ withView = true, tablet = false, texts = new Map() } = {}) {
  const streams = new Set();
  const calls = new Set();
  let runTask;
  let expoTaskUntil = 0;
  const system = {
    /** What the receiver gives each second, or null without GPS. */
    coords: { latitude: 0, longitude: 0, speed: 0, heading: 0, accuracy: 4 },
    /** The task's options. The system remembers them when it kills the app. */
    task: withView ? null : { timeInterval: 4000 },
    jobsLeft: Infinity,
    held: false,
    destroyed: false,
    streams,
    calls,
  };

  function runJob(location) {
    if (android && system.jobsLeft-- <= 0) return;
    if (calls.size === 0) expoTaskUntil = Date.now() + EXPO_TASK_TIMEOUT_MS;
    const call = runTask({ data: { locations: [location] }, error: null }).then(() => {
      calls.delete(call);
      if (calls.size > 0) return;
      expoTaskUntil = 0;
      setTimeout(() => (system.destroyed ||= android && !withView && calls.size === 0), 2000);
    });
    calls.add(call);
  }

  const timersRun = () =>
    !android || AppState.currentState === 'active' || system.held || Date.now() < expoTaskUntil;
  const realInterval = setInterval;
  globalThis.setInterval = (tick, ms) => realInterval(() => timersRun() && tick(), ms);

  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = withView ? 'active' : 'background';
  globalThis.expo.modules.StayAwake = {
    hold: async () => void (system.held = true),
    release: async () => void (system.held = false),
  };

  jest.doMock('react-native', () => ({
    AppState,
    Platform: { OS: Platform.OS, isPad: tablet && !android },
    AppRegistry: { registerHeadlessTask() {} },
  }));
  jest.doMock('expo', () => ({ requireNativeModule: (name) => globalThis.expo.modules[name] }));
  jest.doMock('expo-task-manager', () => ({ defineTask: (_name, task) => (runTask = task) }));
  jest.doMock('expo-location', () => ({
    Accuracy: {},
    ActivityType: {},
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async () => system.task !== null,
    startLocationUpdatesAsync: async (_name, options) => void (system.task = options),
    stopLocationUpdatesAsync: async () => void (system.task = null),
    async watchPositionAsync(_options, deliver) {
      const stream = { deliver, paused: false };
      streams.add(stream);
      return { remove: () => streams.delete(stream) };
    },
  }));
  let position, clock;
  // Each start is a new runtime.
  jest.isolateModules(() => {
    position = jest.requireActual('../../src/device/position').createPosition();
    clock = jest.requireActual('../../src/device/clock').createClock();
  });

  jest.dontMock('react-native').dontMock('expo');

  const locate = () => ({ coords: system.coords, timestamp: Date.now() });
  const pauseStreams = (paused) => streams.forEach((stream) => (stream.paused = android && paused));
  if (!withView) runJob(locate());
  const starting = launch({ ...fakeDevice({ texts }), position, clock });
  await jest.advanceTimersByTimeAsync(1000);
  const app = await starting;
  const fixes = [];
  app.position.onFix((fix) => fixes.push(fix));
  let second = 0;

  return Object.assign(system, {
    app,
    fixes,
    runJob,
    pauseStreams,
    async lock() {
      pauseStreams(true);
      moveAppTo('background');
      await jest.advanceTimersByTimeAsync(0);
    },
    async open() {
      withView = true;
      pauseStreams(false);
      moveAppTo('active');
      await jest.advanceTimersByTimeAsync(0);
    },
    async pass(seconds, eachSecond = () => {}) {
      for (const end = second + seconds; second < end; second++) {
        await jest.advanceTimersByTimeAsync(1000);
        eachSecond();
        const entitled = AppState.currentState === 'active' || system.task;
        if (system.destroyed || !system.coords || !entitled) continue;
        for (const { paused, deliver } of streams) if (!paused) deliver(locate());
        const isDue = !android || (second * 1000) % system.task?.timeInterval === 0;
        if (system.task && isDue) runJob(locate());
      }
    },
  });
}
