import type { Station } from '@neaps/tide-database';

import { HOUR_MS } from '../../contract/measures';

export type Level = { time: Date; level: number };
type Turn = Level & { high: boolean };

const HALF_TIDE_MS = 6.21 * HOUR_MS;
/** With stronger daily constituents than this, a small hump may be a tide of its own. */
const MAX_SEMIDIURNAL_FORM = 0.5;
/** Of the range. A turn nearer to the mean level is a pause in the flood or the ebb. */
const MIN_SHARE_FROM_MEAN = 0.1;
/** Of the range: how far below the top the first of two high waters may stay. */
const STAND_DEPTH_SHARE = 0.15;
/** Of the range. The water stands when it rises less than this from one sample to the next. */
const STAND_RISE_SHARE = 0.005;
/** The same for a slackening after which the rise quickens again. */
const PAUSE_RISE_SHARE = 0.02;
/** Any tide is nearly level this close to its top. */
const CREST_MS = HOUR_MS;

/** NOAA prints its tables from these very constants, so its turns are left as they come. */
function mayMergeDoubleTides({ id, harmonic_constituents }: Station): boolean {
  const sum = (...names: string[]): number =>
    harmonic_constituents
      .filter(({ name }) => names.includes(name))
      .reduce((total, { amplitude }) => total + amplitude, 0);
  return !id.startsWith('noaa/') && sum('K1', 'O1') < MAX_SEMIDIURNAL_FORM * sum('M2', 'S2');
}

function tideAround(
  turn: Turn,
  curve: Level[],
): { samples: Level[]; meanM: number; rangeM: number } {
  const [fromMs, toMs] = [+turn.time - HALF_TIDE_MS, +turn.time + HALF_TIDE_MS];
  const samples = curve.filter(({ time }) => time.getTime() >= fromMs && time.getTime() <= toMs);
  const levels = samples.map(({ level }) => level);
  return {
    samples,
    meanM: levels.reduce((total, level) => total + level, 0) / levels.length,
    rangeM: Math.max(...levels) - Math.min(...levels),
  };
}

/** The dip between two high waters is no low water, nor the hump between two lows a high. */
function isMainTurn(turn: Turn, curve: Level[]): boolean {
  const { meanM, rangeM } = tideAround(turn, curve);
  return (turn.level - meanM) * (turn.high ? 1 : -1) > MIN_SHARE_FROM_MEAN * rangeM;
}

/** On some days the first of two high waters is only a stand, from which the water rises again. */
function atFirstStand(high: Turn, curve: Level[]): Turn {
  const { samples, rangeM } = tideAround(high, curve);
  const riseShare = (i: number): number => (samples[i + 1].level - samples[i].level) / rangeM;
  const stand = samples.find(({ time, level }, i) => {
    if (+high.time - +time < CREST_MS || high.level - level > STAND_DEPTH_SHARE * rangeM)
      return false;
    return (
      riseShare(i) < STAND_RISE_SHARE || riseShare(i) < Math.min(riseShare(i + 1), PAUSE_RISE_SHARE)
    );
  });
  return { ...high, ...stand };
}

/** A low water keeps the lower height, so that it never promises more depth than there will be. */
function firstOf(first: Turn, second: Turn): Turn {
  return first.high ? first : { ...first, level: Math.min(first.level, second.level) };
}

function furtherOf(first: Turn, second: Turn): Turn {
  const isFurther = first.high ? second.level > first.level : second.level < first.level;
  return isFurther ? second : first;
}

function alternate(turns: Turn[], merge: (first: Turn, second: Turn) => Turn): Turn[] {
  const kept: Turn[] = [];
  // A subordinate station's offsets can swap two turns that lie close together.
  for (const turn of [...turns].sort((a, b) => +a.time - +b.time)) {
    const last = kept.at(-1);
    if (last?.high === turn.high) kept[kept.length - 1] = merge(last, turn);
    else kept.push(turn);
  }
  return kept;
}

/**
 * High and low waters by turns. A double tide is timed by its first turn: taking the higher one
 * would move a gate's window by two hours from one tide to the next.
 */
export function tableTurns(station: Station, turns: Turn[], curve: Level[]): Turn[] {
  if (!mayMergeDoubleTides(station)) return alternate(turns, furtherOf);
  const main = turns
    .filter((turn) => isMainTurn(turn, curve))
    .map((turn) => (turn.high ? atFirstStand(turn, curve) : turn));
  return alternate(main, firstOf);
}
