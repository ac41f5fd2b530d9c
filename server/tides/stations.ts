import type { Station } from '@neaps/tide-database';

import { METRES_PER_NM } from '../../contract/measures';
import type { LatLon } from '../../contract/records';
import { MAX_STATION_DISTANCE_NM, type TideQuery } from '../../contract/tides';
import { ApiError } from '../errors';

const KM_PER_NM = METRES_PER_NM / 1000;
const REACH_KM = MAX_STATION_DISTANCE_NM * KM_PER_NM;

type Found = { station: Station; datum: string; distanceNm: number };

/** Some stations are listed without constants, or without the levels that tie them to a chart. */
function isUsable(station: Station): boolean {
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    ['MSL', station.chart_datum].every((level) => level && level in station.datums) &&
    station.harmonic_constituents.some(({ amplitude }) => amplitude > 0)
  );
}

/** The station with the given id at any distance, or else the nearest. */
export async function findStation({ lat, lon, station: id }: TideQuery): Promise<Found> {
  // Loaded on first use, as it is larger than all the rest of the server.
  const { nearest } = await import('@neaps/tide-database');
  const found = id
    ? nearest({ lat, lon, filter: (station) => station.id === id && isUsable(station) })
    : nearest({ lat, lon, filter: isUsable, maxDistance: REACH_KM });
  if (!found) {
    throw id
      ? new ApiError(404, 'unknownStation', 'No tide station has that id.')
      : new ApiError(404, 'noStation', `No tide station is within ${MAX_STATION_DISTANCE_NM} NM.`);
  }
  const [station, distanceKm] = found;
  return { station, datum: station.chart_datum!, distanceNm: distanceKm / KM_PER_NM };
}

/** The stations in reach, nearest first. */
export async function stationsAround({ lat, lon }: LatLon, maxResults: number): Promise<Station[]> {
  const { near } = await import('@neaps/tide-database');
  const found = near({ lat, lon, filter: isUsable, maxDistance: REACH_KM, maxResults });
  return found.map(([station]) => station);
}
