import type { Translation } from '../../keys';

export const chart: Translation<'chart'> = {
  name: 'Seekarte',
  unofficial: 'Keine amtliche Karte',
  caution:
    'Diese Karte zeigt keine verlässlichen Tiefen und ersetzt keine amtlichen Seekarten. Die Verantwortung bleibt beim Skipper.',
  sources: 'Quellen',
  scale: 'Maßstab: %{distance}',
  outlineOnly: 'Nur Umriss: Felsen und kleine Inseln fehlen',
  cannotDraw:
    'Die Karte braucht WebGL. Schalten Sie die Grafikbeschleunigung ein oder wechseln Sie den Browser. Instrumente und Alarme laufen weiter.',
  follow: 'Dem Schiff folgen',
  awaitingFix: 'Noch keine Position. Die Karte folgt dem Schiff, sobald eine vorliegt.',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  layers: {
    title: 'Kartenebenen',
    base: 'Grundkarte',
    baseHint: 'Küsten und Häfen, immer mit Seezeichen',
    satellite: 'Satellit',
    satelliteHint: 'Braucht eine Internetverbindung',
    noToken: 'Nicht verfügbar: Diese Version der App hat keinen Mapbox-Zugangsschlüssel',
    seamarks: 'Seezeichen',
  },
  distress: 'Seenotposition',
};
