import type { Waypoint } from '../../contract/records';

export const DEMO_WAYPOINTS: Omit<Waypoint, 'id'>[] = [
  { name: 'Cowes', lat: 50.779, lon: -1.297 },
  { name: 'Gurnard Ledge', lat: 50.768, lon: -1.355 },
  { name: 'Hamstead Ledge', lat: 50.737, lon: -1.44 },
  { name: 'Yarmouth Roads', lat: 50.718, lon: -1.505 },
  {
    name: 'Hurst Narrows',
    lat: 50.7025,
    lon: -1.543,
    // The stream runs west from about an hour before high water at Portsmouth.
    gate: {
      stationId: 'ticon/portsmouth-ptm-gbr-bodc',
      reference: 'HW',
      hoursBefore: 1,
      hoursAfter: 4.5,
    },
  },
  { name: 'Needles', lat: 50.66, lon: -1.62 },
];
