import { BROKEN_FILE, pickGpx, PLOTTER_FILE } from '../gpxSteps';
import { walk } from '../walker';

const path = '/voyage/routes';
const picking =
  (text) =>
  ({ page }) =>
    pickGpx(page, text);
const CHANGES = '<name>Wilhelmshaven Nassauhafen</name><desc>VHF 11</desc>';
const withMark = (text, details = '') =>
  text.replace('<gpx>', `<gpx><wpt lat="50" lon="-1">${details}</wpt>`);

walk('gpx', [
  {
    name: 'summary',
    path,
    steps: [picking(withMark('<gpx></gpx>')), 'gpx.add', picking(withMark(PLOTTER_FILE, CHANGES))],
    shows: 'gpx.update.title',
  },
  { name: 'refusal', path, steps: [picking(BROKEN_FILE)], shows: 'gpx.refused.bareAmpersand' },
  {
    name: 'track to route',
    path: '/logbook/trips',
    steps: ['common.moreFor', 'gpx.toRoute.title'],
    shows: 'gpx.toRoute.confirm',
  },
]);
