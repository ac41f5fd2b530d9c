import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { createStore } from 'zustand/vanilla';

import type { Sound, Tone } from '../lib/ports';
import { TONE_FILES } from './toneFiles';

/** On Android, the patch to expo-audio makes every player follow the alarm volume. */
export function createSound(): Sound {
  const players: Partial<Record<Tone, AudioPlayer>> = {};
  const blocked = createStore(() => false);
  /** One-off tones that have yet to start. */
  const owed = new Set<Tone>();
  let repeating: Tone | null = null;

  void setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // In the other modes, another app that takes the audio focus pauses or halves the alarm.
    interruptionMode: 'mixWithOthers',
  });

  function playerOf(tone: Tone): AudioPlayer {
    return (players[tone] ??= createAudioPlayer(TONE_FILES[tone]));
  }

  async function start(tone: Tone): Promise<void> {
    try {
      const player = playerOf(tone);
      // A player that has reached its end stays silent until it is rewound.
      if (player.currentTime > 0) await player.seekTo(0, 0, 0);
      if (tone !== repeating && !owed.has(tone)) return;
      player.loop = tone === repeating;
      player.play();
      owed.delete(tone);
      blocked.setState(false);
    } catch {
      // iOS refuses the audio session during a telephone call.
      blocked.setState(true);
    }
  }

  return {
    playOnce(tone) {
      if (tone === repeating) return;
      owed.add(tone);
      void start(tone);
    },
    repeat(tone) {
      const before = repeating;
      repeating = tone;
      if (before && before !== tone) players[before]?.pause();
      // The system also pauses players by itself, as when a Bluetooth speaker drops out.
      if (tone && (tone !== before || !players[tone]?.playing)) void start(tone);
      else if (owed.size === 0) blocked.setState(false);
      owed.forEach(start);
    },
    onBlocked(listener) {
      listener(blocked.getState());
      return blocked.subscribe((isBlocked) => listener(isBlocked));
    },
  };
}
