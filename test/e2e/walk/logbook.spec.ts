import { walk } from '../walker';

const path = '/logbook';
const OPEN_ENTRY = ['#log-anchor', '#log-entry'];

walk('logbook', [
  { name: 'no track', path, start: 'empty', shows: 'logbook.track.start' },
  {
    name: 'running log',
    path,
    steps: [...OPEN_ENTRY, ['logbook.entry.remark', 'Newtown Creek, 25 m of chain'], 'common.save'],
    shows: 'logbook.corrected',
  },
  { name: 'correction sheet', path, steps: OPEN_ENTRY, shows: 'logbook.entry.correct' },
  {
    name: 'forgotten entry',
    path,
    steps: ['#log-add', 'logbook.watchChange'],
    shows: '#entry-date',
  },
  { name: 'note sheet', path, steps: ['#log-custom'], shows: 'logbook.entry.what' },
  { name: 'end question', path, steps: ['#log-end'], shows: 'logbook.track.endQuestion' },
]);
