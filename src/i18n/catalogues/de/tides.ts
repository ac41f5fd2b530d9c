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
  at: 'Gezeiten in %{station}',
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
  unofficial: 'Nicht amtlich',
  notOfficial:
    'Eine Vorausberechnung, keine amtliche Gezeitentafel. Wind und Luftdruck verändern Zeiten und Höhen.',
  source: 'Gezeitendaten: %{source}',
  fetchedNow: 'Gerade geladen',
  fetched: 'Geladen %{age}',
  storedUntil: 'Gespeichert bis %{date}, %{time}',
  loading: 'Gezeiten werden geladen…',
  asking: 'Die nächste Pegelstation wird gesucht.',
  offline: 'Offline keine Daten',
  none: 'Keine Tidendaten',
  substitute:
    'Dies ist die nächste auf diesem Gerät gespeicherte Station. Es kann eine nähere mit anderen Gezeiten geben.',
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
    open: 'Jetzt offen',
    closed: 'Jetzt geschlossen',
    rule: {
      HW: 'Von %{before}\u00a0h vor bis %{after}\u00a0h nach HW',
      LW: 'Von %{before}\u00a0h vor bis %{after}\u00a0h nach NW',
    },
  },
  unsteady: {
    HW: 'In %{station} springt die Hochwasserzeit von Tag zu Tag, weil die Tide doppelt oder flach verläuft. Daraus ergibt sich kein verlässliches Tidenfenster. Wählen Sie eine andere Station.',
    LW: 'In %{station} springt die Niedrigwasserzeit von Tag zu Tag, weil die Tide doppelt oder flach verläuft. Daraus ergibt sich kein verlässliches Tidenfenster. Wählen Sie eine andere Station.',
  },
  form: {
    gate: 'Gezeitenabhängige Passage',
    reference: 'Offen um',
    before: 'Stunden davor',
    after: 'Stunden danach',
    neverOpen: 'Davor oder danach mehr als 0 eingeben.',
    station: 'Pegelstation',
    nearest: 'Nächste Pegelstation',
    steady: 'Nächste mit gleichmäßigen Zeiten',
    awaited: 'Wird ermittelt, sobald der Server antwortet',
    saved: 'Gespeicherte Pegelstation',
    advice:
      'Die Stunden müssen zu dieser Station und Ihrer Fahrtrichtung passen. Für eine andere Station rufen Sie zuerst deren Hafen unter „Wetter und Gezeiten“ auf.',
  },
};
