import type { LatLon } from '../../../contract/records';
import { fold } from '../../../contract/search';
import {
  NAME_SEPARATOR,
  STEPS_PER_DEGREE,
  type Harbour,
  type HarbourFile,
} from '../../lib/harbour';
import { RADIANS_PER_DEGREE } from '../../lib/measures';

export type Harbours = {
  get(id: string): Harbour | undefined;
  /**
   * The `limit` nearest places with every word of the query in their name, and after them any
   * farther ones of just that name. With no position, the shortest names come first.
   */
  search(query: string, near: LatLon | null, limit: number): Harbour[];
};

type Direction = [x: number, y: number, z: number];
type Index = { file: HarbourFile; names: string[]; keys: string[]; directions: Direction[] };
type Ranked = { row: number; rank: number };

/** From the Earth's centre. The nearer two places are, the greater the product of their directions. */
function directionOf(lat: number, lon: number): Direction {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lonRad = lon * RADIANS_PER_DEGREE;
  const fromAxis = Math.cos(latRad);
  return [fromAxis * Math.cos(lonRad), fromAxis * Math.sin(lonRad), Math.sin(latRad)];
}

/** Spells "Saint" both in full and short, since the sources and pilot books have either. */
function withSaints(folded: string): string {
  return folded
    .replace(/\b(?:st|saint)\b/g, 'saint st')
    .replace(/\b(?:sankt|sint)\b/g, '$& st')
    .replace(/\b(?:ste|sainte)\b/g, 'sainte ste');
}

/** Runs on first use, to keep the file out of start-up. */
function loadIndex(): Index {
  const file: HarbourFile = require('../../../assets/harbours.json');
  return {
    file,
    names: file.names.split(NAME_SEPARATOR),
    keys: withSaints(fold(file.names)).split(NAME_SEPARATOR),
    directions: file.lats.map((lat, row) =>
      directionOf(lat / STEPS_PER_DEGREE, file.lons[row] / STEPS_PER_DEGREE),
    ),
  };
}

function harbourAt({ file, names }: Index, row: number): Harbour {
  return {
    id: String(row),
    name: names[row],
    type: row < file.portCount ? 'port' : 'town',
    country: file.countries.slice(2 * row, 2 * row + 2),
    lat: file.lats[row] / STEPS_PER_DEGREE,
    lon: file.lons[row] / STEPS_PER_DEGREE,
  };
}

const bestFirst = (a: Ranked, b: Ranked): number => b.rank - a.rank;

function bestRows(index: Index, query: string, near: LatLon | null, limit: number): number[] {
  const { keys, directions } = index;
  const wanted = fold(query).trim();
  const wholeName = withSaints(wanted);
  const [firstWord, ...otherWords] = wanted.split(' ');
  const [x, y, z] = directionOf(near?.lat ?? 0, near?.lon ?? 0);
  const namesakes: Ranked[] = [];
  const best: Ranked[] = [];
  let rankToBeat = -Infinity;

  // Plain steps in a plain loop: phones interpret this for each place at each keystroke.
  for (let row = 0; row < keys.length; row++) {
    const key = keys[row];
    if (!key.includes(firstWord)) continue;
    const to = directions[row];
    const rank = near ? x * to[0] + y * to[1] + z * to[2] : -key.length;
    if (key === wholeName) namesakes.push({ row, rank });
    if (rank <= rankToBeat || !otherWords.every((word) => key.includes(word))) continue;
    if (best.push({ row, rank }) < 2 * limit) continue;
    best.sort(bestFirst).splice(limit);
    rankToBeat = best[limit - 1].rank;
  }
  const found = [...best.sort(bestFirst).slice(0, limit), ...namesakes.sort(bestFirst)];
  return [...new Set(found.map(({ row }) => row))];
}

export function createHarbours(): Harbours {
  let loaded: Index | null = null;
  return {
    get(id) {
      const index = (loaded ??= loadIndex());
      return index.names[Number(id)] ? harbourAt(index, Number(id)) : undefined;
    },
    search(query, near, limit) {
      if (!near && query.trim() === '') return [];
      const index = (loaded ??= loadIndex());
      return bestRows(index, query, near, limit).map((row) => harbourAt(index, row));
    },
  };
}
