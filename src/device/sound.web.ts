import { Asset } from 'expo-asset';
import { createStore } from 'zustand/vanilla';

import type { Sound, Tone } from '../lib/ports';
import { TONE_FILES } from './toneFiles';

const TONES = Object.keys(TONE_FILES) as Tone[];

/** A browser lets a page start its sound during one of these. */
const GESTURES = ['click', 'touchend', 'keydown'];

export function createSound(): Sound {
  const context = new AudioContext();
  const buffers = new Map<Tone, AudioBuffer>();
  const blocked = createStore(() => context.state !== 'running');
  /** One-off tones that have yet to start. */
  const owed = new Set<Tone>();
  let repeating: Tone | null = null;
  let loop: AudioBufferSourceNode | null = null;
  let loadFailed = false;

  function start(tone: Tone, options: { loop: boolean }): AudioBufferSourceNode | null {
    const buffer = buffers.get(tone);
    if (!buffer || context.state !== 'running') return null;
    const source = new AudioBufferSourceNode(context, { buffer, ...options });
    source.connect(context.destination);
    source.start();
    return source;
  }

  function playWhatIsDue(): void {
    if (repeating) loop ??= start(repeating, { loop: true });
    for (const tone of owed) {
      if (tone === repeating || start(tone, { loop: false })) owed.delete(tone);
    }
    blocked.setState(loadFailed || context.state !== 'running');
  }

  async function load(tone: Tone): Promise<void> {
    const response = await fetch(Asset.fromModule(TONE_FILES[tone]).uri);
    buffers.set(tone, await context.decodeAudioData(await response.arrayBuffer()));
    playWhatIsDue();
  }

  async function loadMissing(): Promise<void> {
    const loads = await Promise.allSettled(TONES.filter((tone) => !buffers.has(tone)).map(load));
    loadFailed = loads.some(({ status }) => status === 'rejected');
    playWhatIsDue();
  }

  function unblock(): void {
    if (context.state !== 'running') void context.resume();
    if (loadFailed) void loadMissing();
  }

  context.addEventListener('statechange', playWhatIsDue);
  for (const gesture of GESTURES) window.addEventListener(gesture, unblock, { capture: true });
  // Up front, because the network may be gone by the time an alarm is raised.
  void loadMissing();

  return {
    playOnce(tone) {
      owed.add(tone);
      playWhatIsDue();
    },
    repeat(tone) {
      if (tone !== repeating) {
        loop?.stop();
        loop = null;
        repeating = tone;
      }
      if (loadFailed && tone) void loadMissing();
      playWhatIsDue();
    },
    onBlocked(listener) {
      listener(blocked.getState());
      return blocked.subscribe((isBlocked) => listener(isBlocked));
    },
  };
}
