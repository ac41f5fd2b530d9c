import { aivdm } from '../../../dev/simulator/sentences';
import { destination } from '../../../src/lib/geo/sphere';
import { BOAT } from './entry';

/** On the course opposite to the boat's, with a long type and status. */
function ship(mmsi: string, name: string, offBowDeg: number) {
  const position = destination(BOAT, BOAT.cogDeg + offBowDeg, 2);
  return (
    aivdm({ type: 5, mmsi, name, shipType: 40 }) +
    aivdm({ type: 1, mmsi, ...position, navStatus: 3, sogKn: 9, cogDeg: BOAT.cogDeg - 180 })
  );
}

export const PASSING_SHIP = ship('235000001', 'OSPREY', 40);
/** Its name is as long as AIS allows. */
export const DANGEROUS_SHIP = ship('257000002', 'NORMANDIE EXPRESS II', 5);
export const BEACON = aivdm({ type: 1, mmsi: '972000001', ...destination(BOAT, 180, 0.6) });
