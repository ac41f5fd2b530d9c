import type { Translation } from '../../keys';

export const desktop: Translation<'desktop'> = {
  menuBar: 'Hauptmenü',
  menus: {
    file: 'Datei',
    edit: 'Bearbeiten',
    view: 'Ansicht',
    help: 'Hilfe',
  },
  drop: {
    title: 'GPX-Dateien hier ablegen',
    text: 'Sie sehen den Inhalt, bevor etwas hinzugefügt wird.',
  },
  keys: {
    title: 'Tastenkürzel',
    control: 'Strg',
    shift: 'Umschalt',
    characters: 'Kürzel mit einer Taste',
    charactersHint: 'Ausschalten, wenn sie Sprachsteuerung oder Screenreader stören',
  },
  ruler: {
    title: 'Lineal',
    first: 'Startpunkt der Messung wählen',
    next: 'Nächsten Punkt wählen',
    total: 'Gesamt',
    bearing: 'Kurs',
    lastBearing: 'Letzter Kurs',
    removeLast: 'Letzten Punkt entfernen',
  },
  order: {
    grip: 'Wegpunkt umsortieren: %{name}',
    moved: '„%{name}“ ist jetzt Wegpunkt %{number}.',
  },
};
