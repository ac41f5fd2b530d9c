import { Router } from 'express';

import { isoTime, roundTo } from '../../contract/measures';
import {
  stationQuerySchema,
  type StationList,
  type TideCache,
  tideQuerySchema,
} from '../../contract/tides';
import type { Clock } from '../clock';
import { parseInput } from '../errors';
import { predictTide } from '../tides/predict';
import { searchStations } from '../tides/search';
import { findStation } from '../tides/stations';
import { judgeSteadiness } from '../tides/steadiness';

export function tideRoutes(clock: Clock): Router {
  const router = Router();
  router.get('/tides/stations', async (request, response) => {
    const query = parseInput(stationQuerySchema, request.query);
    response.json({ stations: await searchStations(query) } satisfies StationList);
  });
  return router.get('/tides', async (request, response) => {
    const query = parseInput(tideQuerySchema, request.query);
    const nowMs = clock.now();
    const { station, datum, distanceNm } = await findStation(query);
    const fromMs = query.from ? Date.parse(query.from) : nowMs;
    const prediction = await predictTide(station, fromMs, query.days);
    const tide: TideCache = {
      stationId: station.id,
      name: station.name,
      lat: station.latitude,
      lon: station.longitude,
      distanceNm: roundTo(distanceNm, 2),
      datum,
      attribution: station.attribution,
      fetchedAt: isoTime(nowMs),
      ...prediction,
      ...(await judgeSteadiness(station, prediction, query)),
    };
    response.json(tide);
  });
}
