import { BOAT, walk } from '../walker';

const path = '/voyage/marks';

walk('marks', [
  { name: 'marks and harbours', path, shows: 'marks.harbourEntry.title' },
  { name: 'a mark', path, steps: ['#mark-row'], shows: '#mark-sheet' },
  { name: 'new mark', path, steps: ['marks.free.add'], shows: 'marks.kind' },
  { name: 'place chooser', path: '/', steps: ['#chart-go-to'], shows: '#place-chooser' },
  {
    name: 'coordinates',
    path: '/',
    steps: ['#chart-go-to', 'marks.coordinates'],
    shows: 'common.next',
  },
  { name: 'a harbour as target', path: '/', steps: ['#chart-go-to', '#place-row'], shows: '#aim' },
  {
    name: 'arrived with a route waiting',
    path: `/?at=${BOAT.lat},${BOAT.lon}`,
    steps: ['marks.goHere', 'cockpit.track.end'],
    shows: 'routes.waiting',
  },
]);
