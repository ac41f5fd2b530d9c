import type { Translation } from '../../keys';

export const backend: Translation<'backend'> = {
  unreachable:
    'Der Server ist nicht erreichbar. Versuchen Sie es erneut, sobald Sie Internet haben.',
  noServer: 'Es ist kein Server eingetragen. Geben Sie die Adresse in den Einstellungen ein.',
  redirected:
    'Der Server leitet auf eine andere Adresse um. Geben Sie diese in den Einstellungen ein. Im Hafen-WLAN ist vielleicht erst eine Anmeldung nötig.',
  badAnswer:
    'Die Antwort des Servers ist nicht lesbar. Im Hafen-WLAN ist vielleicht erst eine Anmeldung nötig.',
  forbidden: 'Der Server verweigert den Zugriff. Wenden Sie sich an den Betreiber.',
  tooLargeForProxy:
    'Der Server nimmt keine Datei dieser Größe an. Versuchen Sie eine kleinere, oder bitten Sie den Betreiber, die Grenze anzuheben.',
  down: 'Der Server ist zurzeit außer Betrieb. Versuchen Sie es später erneut.',
  refused: 'Der Server hat die Anfrage nicht verstanden. Prüfen Sie, ob es ein App-Update gibt.',
  busy: 'Der Server ist ausgelastet. Versuchen Sie es in einer Minute erneut.',
  serverError: 'Auf dem Server ist ein Fehler aufgetreten. Versuchen Sie es später erneut.',
  noStation: 'Im Umkreis von %{distance} gibt es keine Pegelstation. Wählen Sie einen anderen Ort.',
  unknownStation:
    'Der Server kennt diese Pegelstation nicht. Wählen Sie im Routeneditor eine andere.',
  noForecast: 'Für dieses Gebiet gibt es keine Vorhersage. Sie können eine GRIB-Datei importieren.',
  notGrib: 'Das ist keine GRIB-Datei. Wählen Sie eine mit der Endung .grb oder .grb2.',
  gribCut: 'Die GRIB-Datei ist unvollständig. Laden Sie sie erneut herunter.',
  gribDamaged: 'Die GRIB-Datei ist beschädigt. Laden Sie sie erneut herunter.',
  gribNoWind:
    'Die GRIB-Datei enthält keinen Bodenwind. Fordern Sie eine mit Wind in 10\u00a0m Höhe an.',
  gribProjected:
    'Die GRIB-Datei hat ein projiziertes Gitter. Fordern Sie eine mit regelmäßigem Breiten- und Längengitter an.',
  gribUnsupported:
    'Die GRIB-Datei ist so komprimiert, dass Alidade sie nicht lesen kann. Versuchen Sie es mit einem anderen Anbieter.',
  gribTooLarge:
    'Die GRIB-Datei ist größer als %{size}\u00a0MB oder nach dem Entpacken zu groß. Fordern Sie ein kleineres Gebiet oder weniger Tage an.',
  gribOutsideArea: 'Die GRIB-Datei enthält keinen Wind für dieses Gebiet.',
  address: {
    title: 'Serveradresse',
    field: 'Adresse',
    none: 'Kein Server',
    enter: 'Adresse eingeben',
    purpose:
      'Gezeiten, Wind, GRIB-Import, Abgleich und zusätzliche Karten kommen von einem Alidade-Server. Die Adresse nennt Ihnen sein Betreiber.',
    hint: 'Zum Beispiel %{example}',
    check: 'Prüfen und speichern',
    saveAnyway: 'Trotzdem speichern',
    found: 'Der Server antwortet. Die Adresse ist gespeichert.',
    changed: 'Die Serveradresse wurde geändert.',
    reset: 'Standardadresse verwenden',
    remove: 'Adresse entfernen',
    invalid:
      'Das ist keine Serveradresse. Geben Sie einen Namen oder eine IP-Adresse ein, bei Bedarf mit Port und ohne Passwort.',
    silent:
      'Keine Antwort von %{address}. Prüfen Sie die Adresse, Ihre Verbindung und das Zertifikat des Servers. Wenn Sie offline sind, können Sie trotzdem speichern.',
    foreign:
      'Unter %{address} antwortet etwas, aber kein Alidade-Server. Im Hafen-WLAN ist vielleicht erst eine Anmeldung nötig.',
    unencrypted:
      'Diese Verbindung ist unverschlüsselt. Andere im Netz können Positionen und den Schlüssel mitlesen.',
    noCharts: 'Ohne Serveradresse gibt es keine Karten vom Server.',
    plainHttp: {
      local:
        'iOS erlaubt unverschlüsseltes http nur im lokalen Netz. Geben Sie eine Adresse mit https:// ein.',
      loopback:
        'Der Browser sperrt unverschlüsseltes http auf dieser sicheren Seite. Geben Sie eine Adresse mit https:// ein.',
      none: 'Android erlaubt kein unverschlüsseltes http. Geben Sie eine Adresse mit https:// ein.',
    },
  },
};
