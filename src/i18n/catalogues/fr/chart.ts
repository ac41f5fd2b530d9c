import type { Translation } from '../../keys';

export const chart: Translation<'chart'> = {
  name: 'Carte marine',
  unofficial: 'Carte non officielle',
  caution:
    'Cette carte ne donne pas de profondeurs fiables et ne remplace pas les cartes officielles. Le chef de bord reste responsable.',
  sources: 'Sources de la carte',
  scale: 'Échelle : %{distance}',
  outlineOnly: 'Contour seul\u00a0: roches et îlots absents',
  cannotDraw:
    'La carte a besoin de WebGL. Activez l’accélération graphique ou changez de navigateur. Les instruments et les alarmes fonctionnent toujours.',
  follow: 'Suivre le bateau',
  awaitingFix: 'Pas encore de position. La carte suivra le bateau dès qu’il y en aura une.',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  layers: {
    title: 'Couches de la carte',
    base: 'Fond de carte',
    baseHint: 'Côtes et ports, toujours avec le balisage',
    satellite: 'Vue satellite',
    satelliteHint: 'Nécessite une connexion à Internet',
    noToken: 'Indisponible : cette version de l’application n’a pas de clé d’accès Mapbox',
    seamarks: 'Marques de balisage',
  },
  distress: 'Position de détresse',
};
