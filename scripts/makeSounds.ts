import { mkdirSync, writeFileSync } from 'node:fs';

import type { Tone } from '../src/lib/ports';

const FOLDER = 'assets/sounds';
const SAMPLE_RATE_HZ = 16_000;
const PEAK = 0.95 * 0x7fff;
/** Every note starts and ends at zero, so neither a change of note nor the loop's seam clicks. */
const FADE_MS = 6;

/** The strength of each harmonic. The odd ones reach 2–5 kHz, far above an engine's rumble. */
const HORN = [1, 0, 1 / 3];
const BELL = [1, 0.2];

type Note = { ms: number; hz: number; endHz?: number; timbre?: number[]; decay?: number };

function sampleCount(ms: number): number {
  return Math.round((ms * SAMPLE_RATE_HZ) / 1000);
}

function rest(ms: number): number[] {
  return new Array<number>(sampleCount(ms)).fill(0);
}

function note({ ms, hz, endHz = hz, timbre = HORN, decay = 0 }: Note): number[] {
  const count = sampleCount(ms);
  return Array.from({ length: count }, (_, index) => {
    const progress = index / count;
    const meanHz = hz + ((endHz - hz) * progress) / 2;
    const phase = (2 * Math.PI * meanHz * index) / SAMPLE_RATE_HZ;
    const wave = timbre.reduce((sum, level, n) => sum + level * Math.sin((n + 1) * phase), 0);
    const fade = Math.min(1, Math.min(index, count - 1 - index) / sampleCount(FADE_MS));
    return wave * fade * Math.exp(-decay * progress);
  });
}

function times(count: number, ...parts: number[][]): number[] {
  return Array.from({ length: count }, () => parts).flat(2);
}

// The alarms differ in rhythm as well as in pitch, which is what survives wind and a small speaker.
const SCORES: Record<Tone, number[][]> = {
  // The two tones of the radiotelephone alarm signal.
  distress: [times(2, note({ ms: 250, hz: 2200 }), note({ ms: 250, hz: 1300 }))],
  // Five short blasts, as from a ship that doubts whether the other is keeping clear.
  collision: [times(5, note({ ms: 130, hz: 1050 }), rest(70)), rest(400)],
  // A slow rising whoop, to wake a sleeping crew.
  anchor: [note({ ms: 1100, hz: 520, endHz: 1900 }), rest(150)],
  warning: [note({ ms: 350, hz: 990 }), rest(60), note({ ms: 550, hz: 740 }), rest(840)],
  waypoint: [
    note({ ms: 130, hz: 1320, timbre: BELL, decay: 1 }),
    note({ ms: 320, hz: 1760, timbre: BELL, decay: 4 }),
  ],
};

/** Mono 16-bit PCM, which iOS and Android also accept as a notification's sound. */
function toWav(samples: number[]): Buffer {
  const headerBytes = 44;
  const wav = Buffer.alloc(headerBytes + 2 * samples.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // bytes in the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - headerBytes, 40);

  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round((sample / loudest) * PEAK), headerBytes + 2 * index);
  });
  return wav;
}

mkdirSync(FOLDER, { recursive: true });
for (const [tone, score] of Object.entries(SCORES)) {
  writeFileSync(`${FOLDER}/${tone}.wav`, toWav(score.flat()));
}
