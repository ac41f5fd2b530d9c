import type { Station } from '@neaps/tide-database';

import { fold, stationNameFit } from '../../contract/search';
import type { StationQuery, TideStation } from '../../contract/tides';
import { handicapNm } from './standing';
import { apartNm, distanceToNm, usableStations } from './stations';

const MAX_RESULTS = 8;
/** One letter matches thousands, too many to compare with each other. */
const MAX_COMPARED = 40;
/** Two gauges of one name this close are the same port, and a skipper cannot tell them apart. */
const SAME_PORT_NM = 1;

function isSamePort(a: Station, b: Station): boolean {
  return fold(a.name) === fold(b.name) && apartNm(a, b) < SAME_PORT_NM;
}

/** By how well the name fits, and then in the order in which the place would choose among them. */
export async function searchStations({ name, ...place }: StationQuery): Promise<TideStation[]> {
  const matching = (await usableStations())
    .map((station) => ({ station, fit: stationNameFit(station.name, name) }))
    .filter(({ fit }) => fit > 0)
    .map((each) => ({ ...each, awayNm: distanceToNm(each.station, place) }))
    .sort((a, b) => b.fit - a.fit || a.awayNm - b.awayNm)
    .slice(0, MAX_COMPARED);
  const rivals = matching.map(({ station }) => station);
  const ranked = matching
    .map((each) => ({ ...each, rank: each.awayNm + handicapNm(each.station, rivals, apartNm) }))
    .sort((a, b) => b.fit - a.fit || a.rank - b.rank);
  const best: Station[] = [];
  for (const { station } of ranked) {
    if (best.length === MAX_RESULTS) break;
    if (!best.some((other) => isSamePort(station, other))) best.push(station);
  }
  return best.map((station) => ({
    stationId: station.id,
    name: station.name,
    lat: station.latitude,
    lon: station.longitude,
    country: station.country_code,
  }));
}
