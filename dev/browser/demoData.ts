import type { Vessel } from '../../contract/records';
import type { Draft } from '../../src/store/collection';
import { DEMO_WAYPOINTS } from '../simulator/demoRoute';
import { YACHT } from '../simulator/yacht';

export const DEMO_VESSEL = {
  ...YACHT,
  type: 'sail',
  personsOnBoard: 4,
  fuel: { tankL: 120, displacement: { speedKn: 6.4, lph: 3.1 }, planing: null },
} satisfies Draft<Vessel>;

export const DEMO_LEVEL_L = 86;

export const DEMO_FOLDERS = ['Day sails', 'Needles Channel'];

/** The first is the one that the simulated yacht sails. */
export const DEMO_ROUTES = [
  { name: 'Cowes – Needles', folder: 'Needles Channel', waypoints: DEMO_WAYPOINTS },
  {
    name: 'Needles – Cowes',
    folder: 'Needles Channel',
    // The gate's hours are for going west.
    waypoints: DEMO_WAYPOINTS.map(({ gate, ...point }) => point).reverse(),
  },
  {
    name: 'Lymington – Newtown',
    folder: 'Day sails',
    waypoints: [
      { name: 'Jack in the Basket', lat: 50.7378, lon: -1.5095 },
      { name: 'Solent Bank', lat: 50.7385, lon: -1.456 },
      { name: 'Newtown Bar', lat: 50.7295, lon: -1.416 },
    ],
  },
  {
    name: 'Hamble – Bembridge',
    waypoints: [
      { name: 'Hamble Point', lat: 50.8358, lon: -1.314 },
      { name: 'Calshot', lat: 50.8075, lon: -1.284 },
      { name: 'Ryde Middle', lat: 50.7715, lon: -1.22 },
      { name: 'Ryde Sand', lat: 50.745, lon: -1.11 },
      { name: 'St Helens Road', lat: 50.709, lon: -1.07 },
    ],
  },
];
