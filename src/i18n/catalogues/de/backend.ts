import type { Translation } from '../../keys';

export const backend: Translation<'backend'> = {
  unreachable:
    'Der Server ist nicht erreichbar. Versuchen Sie es erneut, sobald Sie Internet haben.',
  noServer: 'Diese Version der App hat keine Serveradresse.',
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
};
