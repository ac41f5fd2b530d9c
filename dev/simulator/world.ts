import type { LatLon } from '../../contract/records';
import type { Feed } from './feed';
import { FLEET } from './fleet';
import { aivdm, aivdo, dpt, gga, rmc } from './sentences';
import { buoy, mobBeacon, shipOnCollisionCourse, shipOnVoyage } from './stations';
import { createYacht, YACHT } from './yacht';

const KEEL_OFFSET_M = -1.4;

/** An invented bottom, 8 to 22 m under the transducer. */
function depthAt({ lat, lon }: LatLon): number {
  return 15 + 5 * Math.sin(lon * 190) + 2 * Math.sin(lat * 2300);
}

/** The yacht and the traffic around her. The same commands always give the same passage. */
export function createWorld(): Feed {
  const yacht = createYacht();
  const stations = [...FLEET.map(shipOnVoyage), buoy()];

  return {
    nextSecond(t) {
      const own = yacht.measured();
      const valid = !yacht.state().gpsLost;
      yacht.sailOneSecond();
      const report = { ...own, t, valid };
      return [
        rmc(report),
        gga(report),
        dpt(depthAt(own), KEEL_OFFSET_M),
        aivdo({ type: 18, mmsi: YACHT.mmsi, ...(valid && own) }),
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
