import { createManualClock } from '../../dev/headless/clock';
import { createHeadlessDevice } from '../../dev/headless/device';
import { createMemoryFiles } from '../../dev/headless/files';

export const START = Date.parse('2027-06-01T10:15:00Z');

function fakePosition() {
  const watchers = [];
  return {
    request: async () => {},
    openSettings: null,
    watch(watcher) {
      watchers.push(watcher);
      watcher.onAccess('granted');
      return () => {};
    },
    deliver: (reading, ageMs = 0) => watchers.forEach((each) => each.onReading(reading, ageMs)),
  };
}

function fakeGateway() {
  const sockets = [];
  return {
    /** Every socket ever opened. */
    sockets,
    open(address, listener) {
      const socket = { address, listener, open: true };
      sockets.push(socket);
      return () => (socket.open = false);
    },
    send: (chunk) =>
      sockets.filter(({ open }) => open).forEach(({ listener }) => listener.onData(chunk)),
  };
}

function fakeSound() {
  const sound = {
    /** Each tone that began, whether once or repeating. */
    started: [],
    repeating: null,
    playOnce: (tone) => sound.started.push(tone),
    repeat(tone) {
      sound.repeating = tone;
      if (tone) sound.started.push(tone);
    },
    watchBlocked(listener) {
      listener(false);
      return () => {};
    },
  };
  return sound;
}

export function fakeDevice({ texts = new Map(), now = START } = {}) {
  const headless = createHeadlessDevice(createManualClock(now));
  const shown = new Map();
  return {
    ...headless,
    files: { ...createMemoryFiles(texts), texts },
    position: fakePosition(),
    gateway: fakeGateway(),
    sound: fakeSound(),
    notifications: {
      ...headless.notifications,
      shown,
      show: (id, text) => shown.set(id, text),
      dismiss: (id) => shown.delete(id),
    },
  };
}
