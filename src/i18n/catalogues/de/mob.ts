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
    'MOB markiert die Position, gibt Alarm und führt Sie zurück. Ein Notruf wird nicht gesendet.',
  elapsed: 'Zeit im Wasser',
  place: 'MOB-Position',
  pointer: {
    course: 'Kurs oben',
    north: 'Nord oben',
    none: 'Keine Peilung',
  },
  stale: 'Veraltete Position: Sie wurde %{duration} vor dem Alarm ermittelt.',
  late: 'Die Position wurde erst %{duration} nach dem Alarm ermittelt.',
  brief: {
    stale: 'Position %{duration} vor MOB erfasst',
    late: 'Position %{duration} nach MOB erfasst',
  },
  awaitingFix: 'Noch keine Position. Sie wird markiert, sobald sie vorliegt.',
  boatUnknown: 'Die eigene Position ist unbekannt. Person im Blick behalten.',
  manoeuvre: {
    title: 'Manöver',
    sail: 'Quickstopp',
    motor: 'Unter Motor',
  },
  steps: {
    shout: '„Mensch über Bord“ rufen. Rettungsring werfen.',
    point: 'Ausguck einteilen: auf die Person zeigen, sie im Blick behalten.',
    mayday: 'Während des Manövers MAYDAY senden lassen.',
    tack: 'Sofort wenden, Fock back, Groß dicht.',
    circle: 'Abfallen und Fock einrollen. Halsen, Groß fieren und zur Person anluven.',
    turn: 'Gas wegnehmen und den Bug zur Unfallseite drehen.',
    approach: 'Langsam gegen den Wind anlaufen.',
    recover: 'Längsseits aufstoppen und auskuppeln. Person sichern und bergen.',
  },
  mayday: 'MAYDAY-Ruf',
  end: {
    ask: 'MOB beenden…',
    title: 'MOB-Manöver beenden?',
    text: 'Die Uhr stoppt, und die Instrumente führen nicht mehr zur MOB-Position. Sie bleibt im Logbuch.',
    confirm: 'MOB beenden',
    keep: 'Weitersuchen',
  },
};
