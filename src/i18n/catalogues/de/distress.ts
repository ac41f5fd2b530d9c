import type { Translation } from '../../keys';

export const distress: Translation<'distress'> = {
  title: 'Seenotpositionen',
  count: {
    one: '%{count} Position',
    other: '%{count} Positionen',
  },
  empty: {
    title: 'Keine empfangen',
    text: 'Über AIS empfangene Seenotsender erscheinen hier. Geben Sie eine über Funk gehörte Position ein, um sie anzusteuern.',
  },
  add: 'Position eingeben',
  heard: {
    title: 'Über Funk gehört',
    name: 'Schiffsname (optional)',
    note: 'Art des Notfalls (optional)',
  },
  received: 'Zuletzt empfangen %{age}',
  entered: 'Eingegeben %{age}',
  silent: 'Kein Signal seit %{duration}',
  mayHaveDrifted:
    'Das ist die zuletzt gesendete Position. Der Sender kann seitdem abgetrieben sein.',
  steer: 'Ansteuern',
  stop: 'Ansteuerung beenden',
  direct: 'Direkt zur Position',
  routeWaits: 'Die Route „%{name}“ wird danach fortgesetzt.',
  mobFirst: 'Die Instrumente führen zur eigenen MOB-Position, bis Sie MOB beenden.',
  correct: 'Position korrigieren',
  delete: 'Position löschen',
  deleted: 'Position gelöscht',
};
