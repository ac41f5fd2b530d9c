import type { LatLon } from '../../contract/records';
import { wrap360 } from '../../src/lib/geo/angles';
import { DEMO_WAYPOINTS } from './demoRoute';
import type { Command, YachtState } from './feed';
import { afterOneSecond, boundFor, type Motion, type Pilot, shuttlePilot } from './sailing';
import { inSeaway } from './seaway';

export const YACHT = { name: 'Morgenstern', callSign: 'MZQX7', mmsi: '235098765' };

export const START = boundFor({ lat: 50.76, lon: -1.379 }, DEMO_WAYPOINTS[2], 6.4);

/** She turns round a little beyond either end, so that the last waypoint comes abeam. */
const PATH = [{ lat: 50.7797, lon: -1.2933 }, ...DEMO_WAYPOINTS, { lat: 50.6583, lon: -1.623 }];

/** The helm is held this long after a collision course is set up, so that its CPA stands. */
const STEADY_HELM_S = 60;

export type Yacht = {
  state(): YachtState;
  /** As her GPS antenna has it, which the sea throws about. */
  measured(): Motion;
  sailOneSecond(): void;
  obey(command: Command): void;
};

/** Picks up the demo route, which runs westward all the way. */
function routePilot(from: LatLon): Pilot {
  const ahead = PATH.findIndex((point) => point.lon < from.lon);
  return shuttlePilot(PATH, ahead === -1 ? PATH.length - 1 : ahead);
}

/** A slow wander with a quicker yaw on top. */
function steeringErrorDeg(second: number): number {
  return 4 * Math.cos(second / 19) + 1.5 * Math.sin(second / 4.3);
}

export function createYacht(): Yacht {
  let second = 0;
  let motion = START;
  let pilot: Pilot | null = routePilot(motion);
  let steadyUntil = 0;
  let gpsLost = false;

  return {
    state: () => ({ ...motion, gpsLost, followsRoute: pilot !== null }),
    measured: () => (pilot && second > steadyUntil ? inSeaway(motion, second) : motion),
    sailOneSecond() {
      const helm = ++second > steadyUntil ? pilot : null;
      motion = afterOneSecond(motion, helm?.(motion, steeringErrorDeg(second)) ?? motion.cogDeg);
    },
    obey(command) {
      switch (command.type) {
        case 'course':
          pilot = null;
          motion = { ...motion, cogDeg: wrap360(command.cogDeg) };
          break;
        case 'speed':
          motion = { ...motion, sogKn: command.sogKn };
          break;
        case 'position':
          motion = { ...motion, ...command.position };
          pilot &&= routePilot(motion);
          break;
        case 'followRoute':
          pilot = command.on ? routePilot(motion) : null;
          break;
        case 'gpsLost':
          gpsLost = command.on;
          break;
        case 'collision':
          steadyUntil = second + STEADY_HELM_S;
          break;
      }
    },
  };
}
