import type { Translation } from '../../keys';

export const watch: Translation<'watch'> = {
  running: {
    title: 'Alidade assure la veille',
    body: 'La position et les alarmes restent actives, même écran verrouillé.',
  },
  stopped: {
    title: 'Veille interrompue',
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
      title: 'Pas de veille écran verrouillé',
      text: 'Activez la localisation pour Alidade.',
    },
    precision: {
      title: 'Position de l’appareil approximative',
      text: 'Activez la position exacte.',
    },
    refused: {
      title: 'Veille en arrière-plan refusée',
      text: 'Gardez l’écran allumé et vérifiez les réglages de l’application.',
    },
    notifications: {
      title: 'Des alarmes peuvent passer inaperçues',
      text: 'Autorisez les notifications sonores.',
    },
  },
  fault: {
    title: 'En panne\u00a0: %{job}',
    text: 'Redémarrez l’application.',
    how: 'Fermez complètement Alidade et rouvrez-la. La route, la trace et la veille au mouillage reprennent.',
    jobs: {
      position: 'position',
      steering: 'correction de route',
      ais: 'alarmes AIS',
      anchor: 'veille au mouillage',
      mob: 'MOB',
      fuel: 'calcul du carburant',
      log: 'trace et journal de bord',
      depth: 'sonde',
      lockedScreen: 'alarmes sur écran verrouillé',
      downloads: 'téléchargement du vent et des cartes',
      storage: 'enregistrement',
      sync: 'synchronisation',
    },
  },
  browser:
    'Un navigateur n’assure la veille que si cet onglet reste au premier plan et l’écran allumé. Pour la nuit, utilisez l’application sur téléphone ou tablette.',
};
