import type { Translation } from '../../keys';

export const mob: Translation<'mob'> = {
  title: 'Mensch über Bord',
  short: 'MOB',
  hold: '%{seconds}\u00a0s halten, um die Position zu markieren',
  holdLonger: '%{seconds}\u00a0s gedrückt halten',
  holdLabel: 'Mensch über Bord: zum Auslösen gedrückt halten',
  open: 'Mensch über Bord anzeigen',
  since: 'Im Wasser seit %{time}',
  about:
    'MOB hält die Position fest, gibt Alarm und führt Sie zurück. Ein Notruf wird nicht gesendet.',
  elapsed: 'Zeit im Wasser',
  place: 'MOB-Position',
  pointer: {
    course: 'Relativ zum Kurs',
    north: 'Nord oben',
    none: 'Keine Peilung',
  },
  stale: 'Veraltete Position: %{duration} vor dem Alarm ermittelt.',
  late: 'Verspätete Position: %{duration} nach dem Alarm ermittelt.',
  brief: {
    stale: 'Alte Position: %{duration} vorher',
    late: 'Späte Position: %{duration} danach',
  },
  awaitingFix: 'Noch keine Position. Die erste wird markiert.',
  boatUnknown: 'Die eigene Position ist unbekannt. Person im Blick behalten.',
  manoeuvre: {
    title: 'Manöver',
    sail: 'Quickstopp',
    motor: 'Unter Motor',
  },
  steps: {
    shout: '„Mensch über Bord“ rufen. Rettungsring werfen.',
    point: 'Ständig auf die Person zeigen.',
    mayday: 'Während des Manövers MAYDAY senden lassen.',
    tack: 'Sofort wenden, Fock back, Groß dicht.',
    circle: 'Abfallen und Fock einrollen. Halsen und zur Person anluven.',
    turn: 'Gas wegnehmen und zur Seite der Person drehen.',
    approach: 'Gegen den Wind langsam anlaufen.',
    recover: 'Längsseits aufstoppen, Propeller stoppen. Person sichern und bergen.',
  },
  mayday: 'MAYDAY-Ruf',
  end: {
    ask: 'MOB beenden…',
    title: 'MOB-Manöver beenden?',
    text: 'Die Uhr stoppt, und die Position wird nicht mehr angezeigt oder angesteuert. Sie bleibt im Logbuch.',
    confirm: 'MOB beenden',
    keep: 'Weitersuchen',
  },
};
