import { sentence } from '../../dev/simulator/sentences';
import { launchWithGateway, MILE } from './watch';

// Seen from a stopped boat at (0, 0): CPA 0.2 NM in 8 minutes.
export const NORDLYS = {
  mmsi: '257000001',
  lat: 2 * MILE,
  lon: 0.2 * MILE,
  sogKn: 15,
  cogDeg: 180,
};
export const MOORED = { mmsi: '235000002', lat: MILE, lon: 0, sogKn: 0, cogDeg: null };

export async function onWatch(boat = {}) {
  const app = await launchWithGateway();
  app.clock.everySecond(() => app.send(sentence('$SDDPT,12.0,0.0')));
  app.fix(boat);
  return app;
}
