import { walk } from '../walker';
import { importBiscay, pickGrib } from '../windSteps';

const path = '/voyage/weather';
const importing = ({ page }) => importBiscay(page);

walk('wind', [
  { name: 'import summary', path, steps: ['wind.later', importing], shows: 'wind.grib.elsewhere' },
  {
    name: 'import in the table',
    path,
    steps: ['wind.later', importing, 'wind.grib.inTable'],
    shows: 'wind.showLatest',
  },
  {
    name: 'refusal',
    path,
    steps: ['wind.later', ({ page }) => pickGrib(page, '')],
    shows: 'wind.grib.empty',
  },
  {
    name: 'time slider',
    path: '/',
    steps: ['#chart-layers', '#wind-layer', 'common.close', 'wind.chart.time'],
    shows: 'wind.chart.later',
  },
]);
