import { tap } from '../fixtures/controls';
import { keepToasts, walk } from '../walker';

const path = '/voyage/routes';
const menuOf =
  (name: string) =>
  ({ page }) =>
    tap(page, `More actions for ${name}`);
const ROUTE = menuOf('Lymington – Newtown');
const FOLDER = menuOf('Day sails');

walk('library', [
  { name: 'menu', path, steps: [menuOf('Routes')], shows: 'library.join.title' },
  { name: 'no match', path, steps: [['library.search', 'Horn']], shows: 'library.noMatch' },
  { name: 'folder menu', path, steps: [FOLDER], shows: 'library.folder.delete' },
  {
    name: 'folder deleted',
    path,
    steps: [keepToasts, FOLDER, 'library.folder.delete'],
    shows: 'common.undo',
  },
  { name: 'move sheet', path, steps: [ROUTE, 'library.move.route'], shows: 'library.move.place' },
  { name: 'join choices', path, steps: [ROUTE, 'library.join.with'], shows: '#route-choice' },
  {
    name: 'join preview',
    path,
    steps: [ROUTE, 'library.join.with', '#route-choice', ['common.name', 'East']],
    shows: 'library.join.linked',
  },
]);
