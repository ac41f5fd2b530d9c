import type { LatLon } from '../../contract/records';

export const SHIP_TYPE = {
  fishing: 30,
  dredger: 33,
  sailing: 36,
  pleasure: 37,
  pilot: 50,
  passenger: 60,
  cargo: 70,
  tanker: 80,
};

export type Ship = { name: string; mmsi: string; callSign: string; shipType: number };

/** A ship shuttles along its lane. With a single point it lies at anchor there. */
export type Voyage = Ship & { sogKn: number; lane: LatLon[] };

type Row = [string, string, string, keyof typeof SHIP_TYPE, number, [number, number][]];

// All are invented. Only the ferry's lane comes within half a mile of the demo route.
// prettier-ignore
const ROWS: Row[] = [
  ['NORDLYS',      '257041230', 'LAXY7', 'cargo',     9,    [[50.7505, -1.445], [50.7655, -1.402], [50.779, -1.366], [50.7655, -1.402], [50.7505, -1.445], [50.733, -1.505]]],
  ['MARIE JEANNE', '227318640', 'FGH42', 'fishing',   5.2,  [[50.7385, -1.392], [50.7515, -1.358], [50.7385, -1.392], [50.7295, -1.425]]],
  ['OSPREY',       '235031618', '2CKD4', 'passenger', 10.1, [[50.739, -1.516], [50.7095, -1.502]]],
  ['TALISKER',     '235112904', '2HWB8', 'sailing',   5.8,  [[50.76, -1.43], [50.749, -1.475], [50.741, -1.51]]],
  ['KESTREL',      '232008451', 'MBRT3', 'sailing',   0,    [[50.7435, -1.362]]],
  ['SEA HOLLY',    '235001742', 'MJPL9', 'pleasure',  7,    [[50.757, -1.349], [50.7655, -1.331], [50.7695, -1.31], [50.768, -1.27]]],
  ['ZEEAREND',     '244670315', 'PD4821', 'sailing',  4.9,  [[50.7195, -1.452], [50.7105, -1.484]]],
  ['CURLEW',       '232019377', 'MDKW6', 'pleasure',  0,    [[50.7515, -1.484]]],
  ['CASTLE POINT', '235067210', '2BNF5', 'passenger', 12.5, [[50.818, -1.295], [50.8, -1.29], [50.792, -1.28]]],
  ['BRAMBLE',      '235084436', '2EGS2', 'pilot',     14,   [[50.765, -1.18], [50.777, -1.24], [50.792, -1.305]]],
  ['ESTRELA DO MAR', '263701580', 'CSKT4', 'tanker',  8.4,  [[50.805, -1.285], [50.775, -1.25], [50.75, -1.15]]],
  ['SHINGLE BANK', '232004129', 'MVAC2', 'dredger',   3.1,  [[50.705, -1.61], [50.692, -1.665]]],
];

export const FLEET: Voyage[] = ROWS.map(([name, mmsi, callSign, type, sogKn, lane]) => ({
  name,
  mmsi,
  callSign,
  shipType: SHIP_TYPE[type],
  sogKn,
  lane: lane.map(([lat, lon]) => ({ lat, lon })),
}));
