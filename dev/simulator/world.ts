import type { Feed } from './feed';
import { FLEET } from './fleet';
import { aivdm, aivdo, gga, rmc } from './sentences';
import { buoy, mobBeacon, shipOnCollisionCourse, shipOnVoyage } from './stations';
import { createYacht, YACHT } from './yacht';

/** The yacht and the traffic around her. The same commands always give the same passage. */
export function createWorld(): Feed {
  const yacht = createYacht();
  const stations = [...FLEET.map(shipOnVoyage), buoy()];

  return {
    nextSecond(t) {
      const own = yacht.state();
      yacht.sailOneSecond();
      const report = { ...own, t, valid: !own.gpsLost };
      return [
        rmc(report),
        gga(report),
        aivdo({ type: 18, mmsi: YACHT.mmsi, ...(report.valid && own) }),
        ...stations.flatMap((station) => station.next().value ?? []).map(aivdm),
      ].join('');
    },
    obey(command) {
      yacht.obey(command);
      if (command.type === 'collision')
        stations.push(shipOnCollisionCourse(yacht.state(), stations.length));
      if (command.type === 'beacon') stations.push(mobBeacon(yacht.state(), stations.length));
    },
    yacht: yacht.state,
  };
}
