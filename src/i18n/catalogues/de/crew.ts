import type { Translation } from '../../keys';

export const crew: Translation<'crew'> = {
  title: 'Crew und Wachen',
  schedule: 'Wachplan',
  share: 'Wachplan teilen',
  onNow: 'Jetzt auf Wache',
  next: 'Nächste Wache · %{time}',
  nobody: 'Niemand',
  shipsTime: 'Täglich, in Bordzeit (%{offset})',
  timeNow: 'jetzt\u00a0%{time}',
  roles: {
    skipper: 'Skipper',
    mate: 'Co-Skipper',
    watchLeader: 'Wachführer',
    hand: 'Crewmitglied',
    guest: 'Gast',
  },
  members: {
    title: 'Crew',
    add: 'Crewmitglied hinzufügen',
    edit: 'Crewmitglied bearbeiten',
    role: 'Rolle an Bord',
    deleted: '%{name} steht nicht mehr auf der Crewliste.',
    empty: {
      title: 'Noch keine Crew',
      text: 'Tragen Sie alle an Bord ein und verteilen Sie dann die Wachen.',
    },
  },
  watches: {
    title: 'Wachen',
    add: 'Wache hinzufügen',
    edit: 'Wache bearbeiten',
    start: 'Beginn',
    end: 'Ende',
    daily: 'Die Wache wiederholt sich täglich und darf über Mitternacht gehen.',
    who: 'Wer geht diese Wache?',
    needsCrew: 'Wählen Sie mindestens eine Person.',
    deleted: 'Die Wache %{times} wurde gelöscht.',
    empty: {
      title: 'Noch keine Wachen',
      text: 'Tragen Sie feste Zeiten ein, um auf einen Blick zu sehen, wer an Deck ist.',
    },
  },
  cover: {
    title: 'Besetzung der Wachen',
    whole: 'Alle 24 Stunden sind besetzt.',
    gaps: 'Niemand auf Wache: %{times}',
    overlaps: 'Wachen überschneiden sich: %{times}',
  },
  text: {
    title: 'Wachplan: %{name}',
  },
  change: {
    title: 'Wachwechsel',
    scheduled: 'Laut Wachplan ab %{time}: %{names}',
    who: 'Wer übernimmt?',
    others: 'Weitere Namen',
    commas: 'Namen mit Kommas trennen.',
    needsName: 'Nennen Sie mindestens eine Person.',
    nameTooLong: 'Ein Name ist zu lang. Kürzen Sie ihn oder trennen Sie die Namen mit Kommas.',
    log: 'Wachwechsel eintragen',
  },
};
