import { replaceRoutes } from '../fixtures/storage';
import { walk } from '../walker';

const path = '/voyage/plan';

const OCEAN = {
  id: 'ocean',
  updatedAt: '2026-06-01T00:00:00Z',
  deleted: false,
  sortIndex: 0,
  name: 'Wilhelmshaven – Las Palmas de Gran Canaria',
  plannedSpeedKn: 8,
  waypoints: [
    { name: 'Brunsbüttel', lat: 53.89, lon: 9.13 },
    {
      name: 'Wilhelmshaven',
      lat: 53.51,
      lon: 8.15,
      stopHours: 14,
      note: 'Nassauhafen, Kanal 11',
      gate: { stationId: null, reference: 'HW', hoursBefore: 3, hoursAfter: 3 },
    },
    { name: 'Saint-Gilles-Croix-de-Vie', lat: 46.69, lon: -1.94, speedKn: 10.5 },
    { name: 'Las Palmas de Gran Canaria', lat: 28.13, lon: -15.42 },
  ].map((waypoint, n) => ({ ...waypoint, id: `w${n}` })),
};

walk('plan', [
  {
    name: 'long names and large figures',
    path,
    steps: [({ page }) => replaceRoutes(page, [OCEAN])],
    shows: '#plan-stop',
  },
  { name: 'active route', path, shows: '#plan-export' },
  { name: 'departure', path, steps: ['#plan-departure'], shows: 'plan.departure.title' },
  { name: 'speed', path, steps: ['#plan-speed'], shows: 'plan.plannedSpeed' },
  { name: 'no route', path, start: 'empty', shows: 'plan.needsRoute' },
]);
