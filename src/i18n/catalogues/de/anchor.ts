import type { Translation } from '../../keys';

export const anchor: Translation<'anchor'> = {
  title: 'Ankerwache',
  standing: {
    off: 'Nicht aktiv',
    noFix: 'Keine Position: Slippen nicht erkennbar',
    poorFix: 'GPS zu ungenau: Slippen nicht erkennbar',
    inside: 'Im Schwojkreis',
    edge: 'Am Rand des Schwojkreises',
    outside: 'Außerhalb des Schwojkreises',
  },
  distance: 'Zum Anker',
  bearing: 'Peilung zum Anker',
  plot: 'Der Schwojkreis mit dem Boot und seinem Track',
  radius: {
    label: 'Schwojradius',
    less: 'Radius verkleinern',
    more: 'Radius vergrößern',
    hint: 'Gesteckte Kette und Bootslänge einrechnen. Der Alarm ertönt, wenn der Abstand größer ist als Radius plus GPS-Genauigkeit.',
  },
  point: {
    title: 'Ankerposition',
    hint: 'Den Anker im Bild an seine Position schieben oder mit den Pfeilen um je %{step} versetzen.',
    north: 'Anker nach Norden versetzen',
    east: 'Anker nach Osten versetzen',
    south: 'Anker nach Süden versetzen',
    west: 'Anker nach Westen versetzen',
  },
  change: {
    radius: 'Radius von %{from} auf %{to} ändern?',
    point: 'Anker um %{distance} versetzen?',
    apply: 'Übernehmen',
    discarded: 'Die Änderung der Ankerwache wurde nicht übernommen.',
  },
  start: 'Ankerwache hier starten',
  startHint:
    'Ankerwache starten, wenn der Anker fällt. Die Ankerposition lässt sich danach korrigieren.',
  needsFix: 'Die Ankerwache braucht eine GPS-Position.',
  checkGps: 'GPS prüfen',
  end: {
    open: 'Ankerwache beenden…',
    title: 'Ankerwache beenden?',
    text: 'Es ertönt dann kein Alarm mehr, wenn der Anker slippt. Der Track am Ankerplatz wird gelöscht.',
    confirm: 'Ankerwache beenden',
  },
};
