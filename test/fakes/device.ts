import { createManualClock } from '../../dev/headless/clock';
import { createHeadlessDevice } from '../../dev/headless/device';
import { createMemoryFiles } from '../../dev/headless/files';
import { createMemorySecrets } from '../../dev/headless/secrets';
import { createMemoryTileStore } from '../../dev/headless/tileStore';
import { createSignal } from '../../src/lib/signal';
import { fakePdf } from './pdf';
import { fakeTileSource } from './tiles';

export const START = Date.parse('2027-06-01T10:15:00Z');

function fakePosition() {
  const watchers = [];
  const limits = createSignal();
  const background = {
    /** What the device shows while it keeps watch. Null once told to keep none. */
    text: undefined,
    keepRunning: (text) => (background.text = text),
    onLimit: limits.listen,
    setLimit: limits.emit,
  };
  return {
    request: async () => {},
    openSettings: null,
    background,
    setAccess: (access) => watchers.forEach((each) => each.onAccess(access)),
    subscribe(subscriber) {
      watchers.push(subscriber);
      subscriber.onAccess('granted');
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
      if (tone && tone !== sound.repeating) sound.started.push(tone);
      sound.repeating = tone;
    },
    onBlocked(listener) {
      listener(false);
      return () => {};
    },
  };
  return sound;
}

function fakeShare() {
  const sent = [];
  const send = async (item) => void sent.push(item);
  return { sent, file: send, text: { openSheet: send } };
}

export function fakeDevice({
  texts = new Map(),
  stored = new Map(),
  keychain = { key: null },
  now = START,
} = {}) {
  const headless = createHeadlessDevice(createManualClock(now));
  const shown = new Map();
  const coming = new Map();
  const access = createSignal();
  return {
    ...headless,
    files: { ...createMemoryFiles(texts), texts },
    secrets: { ...createMemorySecrets(keychain), keychain },
    tiles: fakeTileSource(),
    tileStore: { ...createMemoryTileStore(stored), stored },
    pdf: fakePdf(),
    position: fakePosition(),
    gateway: fakeGateway(),
    sound: fakeSound(),
    share: fakeShare(),
    notifications: {
      ...headless.notifications,
      shown,
      coming,
      onAccess: access.listen,
      setAccess: access.emit,
      show: (id, text) => shown.set(id, text),
      warnAfter: (id, text, delayMs) =>
        coming.set(id, { ...text, dueAt: headless.clock.now() + delayMs }),
      dismiss(id) {
        shown.delete(id);
        coming.delete(id);
      },
    },
  };
}
