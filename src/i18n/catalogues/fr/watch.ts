import type { Translation } from '../../keys';

export const watch: Translation<'watch'> = {
  running: {
    title: 'Alidade assure la veille',
    body: 'La position et les alarmes restent actives, même écran verrouillé.',
  },
  stopped: {
    title: 'Surveillance interrompue',
    body: 'Alidade n’a plus de position ou ne fonctionne plus. Ouvrez l’application et vérifiez où se trouve le bateau.',
  },
  channels: {
    distress: 'Homme à la mer et détresse',
    collision: 'Risque d’abordage',
    anchor: 'Veille au mouillage',
    warning: 'Position, passerelle et carburant',
  },
  limits: {
    location: {
      title: 'Écran verrouillé\u00a0: aucune surveillance',
      text: 'Activez la localisation pour Alidade.',
    },
    precision: {
      title: 'Position de l’appareil approximative',
      text: 'Activez la position exacte.',
    },
    refused: {
      title: 'Surveillance en arrière-plan bloquée',
      text: 'Gardez l’écran allumé et vérifiez les réglages de l’application.',
    },
    noGps: {
      title: 'Gardez l’écran allumé',
      text: 'Cet iPad n’a pas sa propre position GPS. S’il est verrouillé, les alarmes peuvent s’arrêter.',
    },
    notifications: {
      title: 'Des alarmes peuvent passer inaperçues',
      text: 'Autorisez les notifications sonores.',
    },
  },
  fault: {
    title: 'Hors service\u00a0: %{job}',
    text: 'Redémarrez l’application.',
    how: 'Fermez complètement l’application, puis rouvrez-la. La route, la trace et la veille au mouillage reprendront.',
    jobs: {
      position: 'suivi de la position',
      steering: 'guidage',
      ais: 'alarmes AIS',
      anchor: 'veille au mouillage',
      mob: 'fonction MOB',
      fuel: 'calcul du carburant',
      log: 'trace et journal de bord',
      depth: 'affichage de la profondeur',
      lockedScreen: 'alarmes sur écran verrouillé',
      downloads: 'téléchargement du vent et des cartes',
      storage: 'enregistrement des données',
      sync: 'synchronisation',
    },
  },
  browser:
    'Dans un navigateur web, les alarmes ne fonctionnent que si cet onglet est au premier plan et l’écran allumé. Pour la nuit, utilisez l’application sur téléphone ou tablette.',
};
