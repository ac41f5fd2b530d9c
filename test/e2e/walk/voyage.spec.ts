import { walk } from '../walker';

walk('voyage', [{ name: 'hub', path: '/voyage', shows: 'vessel.title' }]);
