import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSound } from '../../src/device/sound';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
// Jest gives every asset the same number, so here each tone's file is its name.
jest.mock('../../src/device/toneFiles', () => ({
  TONE_FILES: new Proxy({}, { get: (_files, tone) => tone }),
}));

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function startSound() {
  jest.useFakeTimers();
  const system = { onCall: false };
  const players = {};
  jest.mocked(createAudioPlayer).mockImplementation((tone) => {
    const player = {
      playing: false,
      currentTime: 0,
      play() {
        if (system.onCall) throw new Error('Session activation failed');
        player.playing = player.currentTime === 0;
        player.currentTime = 1;
      },
      pause: () => (player.playing = false),
      seekTo: (seconds) => Promise.resolve().then(() => (player.currentTime = seconds)),
    };
    return (players[tone] = player);
  });

  async function heard() {
    await pass();
    return Object.entries(players)
      .filter(([, { playing }]) => playing)
      .map(([tone, { loop }]) => `${tone} ${loop ? 'repeating' : 'once'}`);
  }

  const adapter = createSound();
  let repeating = null;
  const sound = { ...adapter, repeat: (tone) => adapter.repeat((repeating = tone)) };
  setInterval(() => sound.repeat(repeating), 1000);

  return { sound, system, players, heard };
}

test('sounds with the mute switch on and the screen locked', () => {
  startSound();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
});

test('repeats one tone at a time', async () => {
  const { sound, heard } = startSound();
  for (const tone of ['collision', 'distress', 'collision']) {
    sound.repeat(tone);
    expect(await heard()).toEqual([`${tone} repeating`]);
  }
  sound.repeat(null);
  await pass(5000);
  expect(await heard()).toEqual([]);
});

test('a one-off tone never silences a repeating one', async () => {
  const { sound, heard } = startSound();
  sound.repeat('warning');
  sound.playOnce('warning');
  sound.playOnce('waypoint');
  expect(await heard()).toEqual(['warning repeating', 'waypoint once']);
});

test('a one-off tone ends, and can be played again', async () => {
  const { sound, players, heard } = startSound();
  sound.playOnce('waypoint');
  players.waypoint.pause();
  await pass(5000);
  expect(await heard()).toEqual([]);
  sound.playOnce('waypoint');
  expect(await heard()).toEqual(['waypoint once']);
});

test('an alarm that ends while its player rewinds stays silent', async () => {
  const { sound, heard } = startSound();
  for (const tone of ['anchor', null, 'anchor', null]) sound.repeat(tone);
  expect(await heard()).toEqual([]);
});

test('an alarm that the system paused sounds again within a second', async () => {
  const { sound, players, heard } = startSound();
  sound.repeat('anchor');
  players.anchor.pause();
  await pass(1000);
  expect(await heard()).toEqual(['anchor repeating']);
});

test('what is raised during a telephone call shows as blocked, and sounds after it', async () => {
  const { sound, system, heard } = startSound();
  const reports = [];
  sound.onBlocked((blocked) => reports.push(blocked));
  system.onCall = true;
  sound.repeat('distress');
  sound.playOnce('warning');
  await pass(5000);
  expect(reports).toEqual([false, true]);

  system.onCall = false;
  await pass(1000);
  expect(await heard()).toEqual(['distress repeating', 'warning once']);
  expect(reports).toEqual([false, true, false]);
});
