import { setImmediate as settle } from 'node:timers/promises';

import { createSound } from '../../src/device/sound.web';

// Each tone's name stands in for its file, its bytes and its decoded sound.
jest.mock('expo-asset', () => ({ Asset: { fromModule: (uri) => ({ uri }) } }));
jest.mock('../../src/device/toneFiles', () => ({
  TONE_FILES: { distress: 'distress', collision: 'collision', warning: 'warning' },
}));

/** A page that nobody has clicked yet. */
async function openPage(network = { up: true }) {
  const playing = new Set();
  Object.assign(globalThis, {
    window: new EventTarget(),
    fetch: (uri) =>
      network.up
        ? Promise.resolve({ arrayBuffer: () => uri })
        : Promise.reject(new Error('Offline')),
    AudioContext: class extends EventTarget {
      state = 'suspended';
      decodeAudioData = async (bytes) => bytes;
      resume() {
        this.state = 'running';
        this.dispatchEvent(new Event('statechange'));
      }
    },
    AudioBufferSourceNode: jest.fn((_context, options) => ({
      connect() {},
      start: () => playing.add(options),
      stop: () => playing.delete(options),
    })),
  });

  const sound = createSound();
  const onBlocked = jest.fn();
  sound.onBlocked(onBlocked);
  await settle();

  async function click() {
    window.dispatchEvent(new Event('click'));
    await settle();
  }
  const heard = () => [...playing].map(({ buffer, loop }) => (loop ? `${buffer}…` : buffer));
  return { sound, click, heard, isBlocked: () => onBlocked.mock.lastCall[0] };
}

test('alarms raised before the first click sound with it, unless they have ended', async () => {
  const { sound, click, heard, isBlocked } = await openPage();
  sound.repeat('distress');
  sound.repeat('collision');
  sound.playOnce('warning');
  sound.playOnce('warning');
  expect([isBlocked(), heard()]).toEqual([true, []]);
  await click();
  expect([isBlocked(), heard()]).toEqual([false, ['collision…', 'warning']]);
});

test('only another repeating tone, or none, ends a repeating tone', async () => {
  const { sound, click, heard } = await openPage();
  await click();
  sound.repeat('collision');
  sound.playOnce('warning');
  expect(heard()).toEqual(['collision…', 'warning']);
  sound.repeat('distress');
  expect(heard()).toEqual(['warning', 'distress…']);
  sound.repeat(null);
  expect(heard()).toEqual(['warning']);
});

test('a tone that fails to start sounds at the next call', async () => {
  const { sound, click, heard } = await openPage();
  await click();
  AudioBufferSourceNode.mockImplementationOnce(() => JSON.parse('{'));
  expect(() => sound.repeat('collision')).toThrow();
  sound.repeat('collision');
  sound.repeat('collision');
  expect(heard()).toEqual(['collision…']);
});

test('tones that did not load count as blocked, and a click fetches them again', async () => {
  const network = { up: false };
  const { sound, click, heard, isBlocked } = await openPage(network);
  sound.repeat('distress');
  await click();
  expect(isBlocked()).toBe(true);
  network.up = true;
  await click();
  expect([isBlocked(), heard()]).toEqual([false, ['distress…']]);
});
