import type { Translation } from '../../keys';

export const validation: Translation<'validation'> = {
  required: 'Füllen Sie dieses Feld aus.',
  invalid: 'Prüfen Sie diese Eingabe.',
  tooLong: {
    one: 'Höchstens %{count} Zeichen ist erlaubt.',
    other: 'Höchstens %{count} Zeichen sind erlaubt.',
  },
  atLeast: 'Geben Sie mindestens %{least} ein.',
  atMost: 'Geben Sie höchstens %{most} ein.',
  wholeNumber: 'Geben Sie eine ganze Zahl ein.',
  notANumber: 'Geben Sie eine Zahl ein, etwa 12 oder 6,5.',
  ambiguousNumber: 'Tausender oder Dezimalstellen? Schreiben Sie zum Beispiel 1200 oder 1,2.',
  wrongUnit: 'Geben Sie den Wert in der Einheit dieses Felds ein.',
  notATime: 'Geben Sie eine Uhrzeit von 00:00 bis 24:00 ein, etwa 8 oder 0830.',
  notAPosition:
    'Schreiben Sie die Position im Format 50°\u00a045,6′\u00a0N 001°\u00a023,1′\u00a0W oder 50,76 -1,385.',
  shortLink:
    'Ein Kurzlink enthält keine Position. Öffnen Sie ihn und kopieren Sie die volle Adresse oder die Koordinaten.',
  linkWithoutPosition:
    'Aus diesem Link lässt sich keine Position lesen. Kopieren Sie stattdessen die Koordinaten.',
  otherDatum:
    'Diese Position ist nicht in WGS 84 angegeben. Rechnen Sie sie zuerst nach dem Hinweis in der Seekarte um.',
  halfAPosition: 'Geben Sie Breite und Länge ein.',
  hemispheres: 'Geben Sie die Breite mit N oder S und die Länge mit E oder W an.',
  signAndLetter: 'Verwenden Sie Vorzeichen oder Himmelsrichtung, nicht beides.',
  latitudeRange: 'Die Breite kann höchstens 90° betragen.',
  longitudeRange: 'Die Länge kann höchstens 180° betragen.',
  minutesRange: 'Minuten und Sekunden müssen kleiner als 60 sein.',
  secondsOrDecimals:
    'Sekunden oder Dezimalminuten? Schreiben Sie zum Beispiel 45′\u00a030″ oder 45,30′.',
  eastOrWest: '„O“ steht je nach Sprache für Ost oder West. Was ist gemeint?',
};
