import { walk } from '../walker';

walk('settings', [
  { name: 'topics', path: '/settings', shows: 'settings.about.title' },
  { name: 'language', path: '/settings/language', shows: 'settings.language.device' },
  { name: 'units', path: '/settings/units', shows: 'settings.units.example' },
  { name: 'appearance', path: '/settings/appearance', shows: 'settings.appearance.hint' },
  { name: 'alarm test', path: '/settings/alarms', shows: 'settings.alarms.hint' },
  { name: 'server', path: '/settings/server', shows: 'backend.address.purpose' },
  {
    name: 'server address',
    path: '/settings/server',
    steps: ['#server-address', ['backend.address.field', 'a,b'], 'backend.address.check'],
    shows: 'backend.address.invalid',
  },
  { name: 'instruments', path: '/settings/help', shows: 'settings.help.terms.xte.name' },
  { name: 'about', path: '/settings/about', shows: 'settings.about.modelMade' },
]);
