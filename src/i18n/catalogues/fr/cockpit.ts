import type { Translation } from '../../keys';

export const cockpit: Translation<'cockpit'> = {
  fuel: 'Conso',
  fuelDoubtful: 'Conso\u00a0?',
  rest: 'Carb. restant',
  fuelShort: 'manque %{volume}',
  onArrival: 'à l’arrivée',
  gpsAge: 'Sans GPS',
  distance: 'Distance',
  daysLater: '+%{days}\u00a0j',
  about: 'environ %{length}',
  terms: {
    gpsAge: 'Temps écoulé depuis la dernière position GPS',
    gpsPoor: 'GPS imprécis',
    fuelDoubtful: 'Consommation, peu fiable à cette vitesse',
    fuelNeeded: 'Carburant nécessaire',
  },
  steer: {
    port: 'Bâbord',
    starboard: 'Tribord',
    onCourse: 'Bon cap',
    idle: 'Correction',
  },
  steerSpoken: {
    port: '%{angle} sur bâbord',
    starboard: '%{angle} sur tribord',
  },
  offLeg: {
    port: { brief: 'Bd', full: 'bateau à Bd', spoken: 'bateau à bâbord du segment' },
    starboard: { brief: 'Td', full: 'bateau à Td', spoken: 'bateau à tribord du segment' },
  },
  nextCourse: 'puis',
  depthBelow: {
    surface: 'sous la surface',
    keel: 'sous la quille',
    transducer: 'sous la sonde',
  },
  chooseRoute: 'Choisir une route',
  routeDetails: 'Détails de la route\u00a0: %{name}',
  progress: {
    leg: 'Segment %{leg} sur %{legs}',
    direct: 'Droit sur le waypoint',
    joining: 'En attente d’une position',
  },
  passage: {
    toWaypoint: 'Jusqu’au waypoint\u00a0: %{name}',
    toDestination: 'Jusqu’à destination\u00a0: %{name}',
    offToPort: 'XTE\u00a0%{distance}, bateau à bâbord du segment',
    offToStarboard: 'XTE\u00a0%{distance}, bateau à tribord du segment',
    basis:
      'Les temps sont calculés à votre vitesse actuelle, et le carburant pour un trajet entièrement au moteur.',
    runsDry:
      'Le carburant ne suffit pas pour y arriver au moteur. D’après le calcul, il manque %{volume}.',
    runsLow: 'Il restera moins de %{share} dans le réservoir.',
    previous: 'Waypoint précédent',
    next: 'Waypoint suivant',
    rejoin: 'Rejoindre la route',
    stop: 'Arrêter la navigation',
    stopped: 'Navigation arrêtée',
  },
  offer: {
    title: 'Passer à «\u00a0%{name}\u00a0»\u00a0?',
    text: 'Vous avez coupé au plus court et êtes sur le segment suivant.',
    accept: 'Changer',
    decline: 'Conserver',
  },
  arrived: 'Arrivé',
  track: {
    pill: 'Trace %{distance}',
    duration: 'Durée',
    goesOn: 'La trace s’enregistre jusqu’à ce que vous la terminiez.',
    keep: 'Poursuivre la trace',
    end: 'Terminer la trace',
    ended: 'Trace terminée',
  },
  ais: {
    off: 'AIS désactivé',
    connecting: 'AIS…',
    lost: 'Pas d’AIS',
  },
  engineOn: {
    full: 'Moteur en marche',
    brief: 'marche',
  },
  engineOff: {
    full: 'Moteur arrêté',
    brief: 'arrêt',
  },
  position: {
    none: 'Pas de position',
    present: 'Position actuelle',
    lastKnown: 'Dernière position connue',
    age: 'Âge du point',
    poor: 'GPS imprécis\u00a0: le bateau peut se trouver à %{distance} de cette position. Vérifiez-la par d’autres moyens.',
    source: 'Source',
    gateway: {
      name: 'Passerelle NMEA',
      note: 'La précision est estimée (≈), ou inconnue (±?) si le récepteur ne l’indique pas.',
    },
    device: {
      name: 'GPS de cet appareil',
      note: 'La position fournie par la passerelle NMEA est prioritaire dès qu’elle est reçue.',
    },
    searching:
      'En attente d’une position GPS. Vérifiez que la localisation est activée et que l’appareil a une vue dégagée du ciel.',
    unasked:
      'Avec l’accès à la localisation, le GPS de cet appareil donne la position quand la passerelle ne le fait pas.',
    deniedOnDevice:
      'Alidade n’a pas l’autorisation d’utiliser le GPS de cet appareil. Autorisez la localisation pour l’application dans les réglages du système.',
    deniedInBrowser:
      'Le navigateur bloque la localisation. Autorisez-la dans les paramètres du site, près de la barre d’adresse.',
    openSettings: 'Ouvrir les réglages du système',
  },
};
