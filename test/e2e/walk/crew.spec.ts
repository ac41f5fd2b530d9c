import { walk } from '../walker';

const path = '/logbook/crew';
const LONG_NAME = 'Maximiliane Freifrau von Hohenlohe-Schillingsfürst';

walk('crew', [
  { name: 'no crew', path, start: 'empty', shows: 'crew.members.empty.title' },
  { name: 'member sheet', path, steps: ['#crew-member'], shows: 'crew.members.edit' },
  {
    name: 'grid with a gap, an overlap and a long name',
    path,
    steps: [
      '#crew-member',
      ['common.name', LONG_NAME],
      'common.save',
      '#crew-watch',
      ['crew.watches.start', '2330'],
      ['crew.watches.end', '3'],
      'common.save',
    ],
    shows: 'crew.cover.gaps',
  },
  {
    name: 'watch sheet with errors',
    path,
    steps: ['crew.watches.add', ['crew.watches.end', '25'], 'common.save'],
    shows: 'validation.notATime',
  },
  { name: 'share choice', path, steps: ['crew.share'], shows: 'share.copy' },
  {
    name: 'watch change',
    path: '/logbook',
    steps: ['crew.change.title'],
    shows: 'crew.change.log',
  },
]);
