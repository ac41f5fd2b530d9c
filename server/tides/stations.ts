import type { Station } from '@neaps/tide-database';
import Spherical from 'geodesy/latlon-spherical.js';

import { METRES_PER_NM } from '../../contract/measures';
import type { LatLon } from '../../contract/records';
import { MAX_STATION_DISTANCE_NM, type TideQuery } from '../../contract/tides';
import { ApiError } from '../errors';
import { corrected } from './corrections';
import { handicapNm } from './standing';

const NM_PER_DEGREE = 60;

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

let usable: Promise<Station[]> | undefined;

/** All that can be predicted. The database's own searches know only its uncorrected records. */
export function usableStations(): Promise<Station[]> {
  // Loaded on first use, as it is larger than all the rest of the server.
  usable ??= import('@neaps/tide-database').then(({ stations }) =>
    stations.filter(isUsable).map(corrected),
  );
  return usable;
}

export function distanceToNm({ latitude, longitude }: Station, { lat, lon }: LatLon): number {
  return new Spherical(lat, lon).distanceTo(new Spherical(latitude, longitude)) / METRES_PER_NM;
}

export const apartNm = (a: Station, b: Station): number =>
  distanceToNm(a, { lat: b.latitude, lon: b.longitude });

/** The stations in reach, the best for that place first. */
export async function stationsAround(place: LatLon, maxResults: number): Promise<Station[]> {
  const around = (await usableStations()).filter(
    (station) =>
      Math.abs(station.latitude - place.lat) * NM_PER_DEGREE <= MAX_STATION_DISTANCE_NM &&
      distanceToNm(station, place) <= MAX_STATION_DISTANCE_NM,
  );
  return around
    .map((station) => ({
      station,
      rank: distanceToNm(station, place) + handicapNm(station, around, apartNm),
    }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, maxResults)
    .map(({ station }) => station);
}

/** The station with the given id at any distance, or else the best for the place. */
export async function findStation({ lat, lon, station: id }: TideQuery): Promise<Found> {
  const station = id
    ? (await usableStations()).find((each) => each.id === id)
    : (await stationsAround({ lat, lon }, 1)).at(0);
  if (!station) {
    throw id
      ? new ApiError(404, 'unknownStation', 'No tide station has that id.')
      : new ApiError(404, 'noStation', `No tide station is within ${MAX_STATION_DISTANCE_NM} NM.`);
  }
  return { station, datum: station.chart_datum!, distanceNm: distanceToNm(station, { lat, lon }) };
}
