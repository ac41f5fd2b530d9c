import type { Translation } from '../../keys';

export const tides: Translation<'tides'> = {
  title: 'Wetter und Gezeiten',
  summary: 'Gezeitenkurve, Tidenfenster und Wind',
  place: {
    boat: 'An Bord',
    choose: 'Ort wählen',
    toBoat: 'Eigene Position verwenden',
    none: 'Kein Ort gewählt',
    needed:
      'Wählen Sie einen Hafen, eine Markierung oder eine Position, um Gezeiten und Wind zu sehen. GPS ist nicht nötig.',
    tap: 'Tippen Sie auf den Ort, für den Sie Gezeiten und Wind sehen möchten.',
  },
  at: 'Gezeiten: %{station}',
  away: '%{distance} entfernt',
  datum: 'Höhen über %{datum}',
  curve: 'Gezeitenkurve',
  now: 'Jetzt',
  earlier: 'Einen Tag früher',
  later: 'Einen Tag später',
  table: 'Hoch- und Niedrigwasser',
  short: {
    HW: 'HW',
    LW: 'NW',
  },
  long: {
    HW: 'Hochwasser',
    LW: 'Niedrigwasser',
  },
  negligible: 'Kaum Gezeiten',
  negligibleRange: 'Kaum Gezeiten: Der Tidenhub liegt unter %{range}.',
  standIn: 'Ersatzstation',
  unofficial: 'Nicht amtlich',
  notOfficial:
    'Eine Vorausberechnung, keine amtliche Gezeitentafel. Wind und Luftdruck verändern Zeiten und Höhen.',
  source: 'Gezeitendaten: %{source}',
  fetchedNow: 'Gerade geladen',
  fetched: 'Geladen %{age}',
  storedUntil: 'Gespeichert bis %{date}, %{time}',
  loading: 'Gezeiten werden geladen…',
  asking: 'Die nächstgelegene Pegelstation wird gesucht.',
  offline: 'Offline keine Daten',
  none: 'Keine Gezeitendaten',
  substitute:
    'Von den auf diesem Gerät gespeicherten Stationen liegt diese am nächsten. Es kann eine nähere mit anderen Gezeiten geben.',
  download: {
    start: '7 Tage herunterladen',
    busy: 'Wird geladen…',
    both: 'Gezeiten und Wind sind offline gespeichert.',
    tideOnly: 'Die Gezeiten sind gespeichert, der Wind nicht. %{reason}',
    windOnly: 'Der Wind ist gespeichert, aber es fehlen Gezeitendaten. %{reason}',
  },
  gates: {
    title: 'Gezeitenabhängige Passagen',
    none: 'Keine gezeitenabhängige Passage im Umkreis von %{distance}. Öffnen Sie im Routeneditor einen Wegpunkt, um eine festzulegen.',
    lane: 'Tidenfenster: %{name}',
    open: 'Jetzt passierbar',
    closed: 'Nicht passierbar',
    rule: {
      HW: 'Von %{before}\u00a0h vor bis %{after}\u00a0h nach HW',
      LW: 'Von %{before}\u00a0h vor bis %{after}\u00a0h nach NW',
    },
  },
  unsteady: {
    HW: 'Am Pegel %{station} springt die Hochwasserzeit von Tag zu Tag, weil das Hochwasser doppelt auftritt oder die Kurve flach verläuft. Daraus ergibt sich kein verlässliches Tidenfenster. Wählen Sie eine andere Station.',
    LW: 'Am Pegel %{station} springt die Niedrigwasserzeit von Tag zu Tag, weil das Niedrigwasser doppelt auftritt oder die Kurve flach verläuft. Daraus ergibt sich kein verlässliches Tidenfenster. Wählen Sie eine andere Station.',
  },
  form: {
    gate: 'Gezeitenabhängige Passage',
    reference: 'Passierbar rund um',
    before: 'Stunden davor',
    after: 'Stunden danach',
    neverOpen: 'Stunden davor oder danach eingeben, sonst gibt es kein Tidenfenster.',
    station: 'Pegelstation',
    nearest: 'Nächstgelegene Pegelstation',
    steady: 'Nächstgelegene mit regelmäßiger Tide',
    awaited: 'Wird gewählt, sobald der Server erreichbar ist',
    saved: 'Gespeicherte Pegelstation',
    advice:
      'Die Stunden müssen zu dieser Station und Ihrer Fahrtrichtung passen. Für eine andere Station rufen Sie zuerst deren Hafen unter „Wetter und Gezeiten“ auf.',
  },
};
