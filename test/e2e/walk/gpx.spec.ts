import { BROKEN_FILE, pickGpx, PLOTTER_FILE } from '../gpxSteps';
import { walk } from '../walker';

const path = '/voyage/routes';
const picking =
  (text) =>
  ({ page }) =>
    pickGpx(page, text);
const withMark = (text) => text.replace('<gpx>', '<gpx><wpt lat="50" lon="-1"/>');

walk('gpx', [
  {
    name: 'summary',
    path,
    steps: [picking(withMark('<gpx></gpx>')), 'gpx.add', picking(withMark(PLOTTER_FILE))],
    shows: 'gpx.skipKnown',
  },
  { name: 'refusal', path, steps: [picking(BROKEN_FILE)], shows: 'gpx.refused.bareAmpersand' },
  {
    name: 'track to route',
    path: '/logbook/trips',
    steps: ['common.moreFor', 'gpx.toRoute.title'],
    shows: 'gpx.toRoute.confirm',
  },
]);
