import { THROUGH_FIRST_RUN, walk } from '../walker';

const after = (pages, ...more) => ({
  path: '/',
  start: 'firstRun',
  steps: [...THROUGH_FIRST_RUN.slice(0, pages), ...more],
});

// Granting nothing refuses everything.
const refuseLocation = ({ page }) => page.context().grantPermissions([]);

walk('first run', [
  { name: 'language', ...after(0), shows: 'firstRun.language.title' },
  { name: 'disclaimer', ...after(1), shows: 'firstRun.disclaimer.title' },
  { name: 'location', ...after(2), shows: 'firstRun.location.allow' },
  { name: 'location refused', ...after(2, refuseLocation), shows: 'firstRun.location.denied' },
  { name: 'vessel', ...after(3, 'common.save'), shows: 'validation.required' },
]);
