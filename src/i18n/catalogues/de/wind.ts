import type { Translation } from '../../keys';

export const wind: Translation<'wind'> = {
  title: 'Wind',
  now: 'Jetzt',
  from: 'Richtung',
  beaufort: 'Bft',
  spoken: '%{time}: aus %{direction}, %{speed}, Windstärke %{force}',
  earlier: 'Wind einen Tag früher',
  later: 'Wind einen Tag später',
  caution: 'Mittlerer Wind aus einem Wettermodell. Böen sind stärker.',
  source: {
    forecast: 'Vorhersage, erstellt %{age}',
    simulated: 'Simuliert, erstellt %{age}',
    import: 'GRIB-Datei, erstellt %{age}',
  },
  lack: {
    noServer: 'Kein Server',
    loading: 'Vorhersage wird geladen…',
    offline: 'Offline keine Daten',
    none: 'Keine Vorhersage für dieses Gebiet',
    failed: 'Die Vorhersage ließ sich nicht laden',
  },
  importInstead: 'Wählen Sie einen anderen Ort oder importieren Sie eine GRIB-Datei.',
  notRenewed: 'Die Vorhersage ließ sich nicht aktualisieren. Diese wurde %{age} gespeichert.',
  showLatest: 'Neuesten Wind zeigen',
  stored: {
    title: 'Gespeicherte Orte',
    tide: 'Gezeiten bis %{date}, %{time}',
    wind: 'Wind bis %{date}, %{time}',
    noWind: 'Keine Winddaten',
    ends: 'Die Windvorhersage reicht bis %{date}, %{time}.',
  },
  chart: {
    hint: 'Halbe Fieder 5\u00a0kn, ganze 10, Wimpel 50',
    now: 'Wind jetzt',
    later: 'Wind am %{date}, %{time}',
    past: 'Veraltet: %{date}, %{time}',
    time: 'Zeitpunkt der Vorhersage',
    hide: 'Wind ausblenden',
  },
  grib: {
    import: 'GRIB-Datei importieren',
    hint: 'Braucht einmal Internet, danach offline nutzbar',
    reading: 'GRIB-Datei wird gelesen…',
    sending: 'Wird gesendet und dekodiert…',
    storing: 'Wind wird gespeichert…',
    imported: 'Wind importiert',
    area: 'Gebiet',
    corners: 'Von %{from} bis %{to}',
    worldwide: 'Rund um die Erde (%{from} – %{to})',
    times: 'Zeitraum',
    past: 'Diese Datei ist veraltet: Ihr Zeitraum liegt in der Vergangenheit.',
    alone: 'Nur die gewählte GRIB-Datei wird gezeigt.',
    elsewhere:
      'Die Datei deckt den gewählten Ort nicht ab. Beim Anzeigen wechseln Sie in das Gebiet der Datei.',
    inTable: 'In der Tabelle zeigen',
    remove: 'Import entfernen',
    removed: 'Der Import wurde entfernt.',
    empty: 'Die Datei ist leer. Laden Sie sie erneut herunter.',
    zipped:
      'Das ist ein ZIP-Archiv. Entpacken Sie es und importieren Sie dann die GRIB-Datei darin.',
    overSize:
      'Die Datei überschreitet die Grenze von %{limit}\u00a0MB. Fordern Sie ein kleineres Gebiet oder weniger Tage an.',
    tooMany: 'Dieses Gerät speichert höchstens %{limit} GRIB-Dateien. Entfernen Sie zuerst eine.',
    unreachable:
      'GRIB-Dateien werden auf dem Server dekodiert, der nicht erreichbar ist. Importieren Sie die Datei, sobald Sie Internet haben.',
  },
};
