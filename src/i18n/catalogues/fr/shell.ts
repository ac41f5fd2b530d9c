import type { Translation } from '../../keys';

export const shell: Translation<'shell'> = {
  areas: {
    chart: 'Carte',
    voyage: 'Traversée',
    logbook: 'Journal',
    safety: 'Sécurité',
  },
  otherTab: {
    title: 'Alidade est déjà ouvert dans un autre onglet',
    text: 'Continuez dans l’autre onglet ou fermez-le. Celui-ci démarrera alors tout seul.',
  },
  failed: {
    title: 'Alidade n’a pas pu démarrer',
    text: 'Les alarmes ne fonctionnent pas. Vérifiez que l’application peut enregistrer des données et qu’il reste de l’espace, puis rouvrez-la.',
  },
  crashed: {
    title: 'Cet écran ne fonctionne plus',
    text: 'Les alarmes, le suivi de la route et l’enregistrement de la trace continuent.',
  },
  acknowledge: 'Acquitter',
  moreAlarms: {
    one: '%{count} autre alarme',
    other: '%{count} autres alarmes',
  },
  news: {
    waypoint: 'Waypoint suivant\u00a0: %{name}',
    arrived: 'Arrivée à destination\u00a0: %{name}',
    harbourModeEnded:
      'Le mode port a pris fin. Les navires à l’arrêt déclenchent de nouveau l’alarme.',
    gatewayBack: 'La passerelle est de nouveau connectée.',
    fuelEstimated: 'La consommation pendant l’absence de position est estimée à %{volume}.',
  },
  moreNotices: {
    one: 'Afficher %{count} autre message',
    other: 'Afficher %{count} autres messages',
  },
  soundBlocked: {
    title: 'Son des alarmes bloqué',
    text: 'Touchez ici pour l’activer.',
  },
  loading: {
    title: 'Chargement de vos données…',
    text: 'La carte et les alarmes fonctionnent déjà.',
  },
  storage: {
    navigation: 'Navigation et alarmes',
    writeFailed: {
      title: 'Les modifications ne sont pas enregistrées',
      text: 'Libérez de l’espace. Les alarmes fonctionnent encore.',
    },
    damaged: {
      title: 'Un fichier endommagé a été mis de côté',
      text: 'La partie lisible est conservée. Vérifiez vos données.',
    },
    newer: {
      title: 'Des données viennent d’une version plus récente',
      text: 'Mettez Alidade à jour pour les lire et les modifier.',
    },
    unreadable: {
      title: 'Des données n’ont pas pu être lues',
      text: 'Elles restent intactes. Redémarrez Alidade.',
    },
  },
  hub: {
    routeCount: {
      one: '%{count} route',
      other: '%{count} routes',
    },
    activeRoute: 'Active\u00a0: %{name}',
    fuelLeft: 'Reste environ %{volume} de carburant',
  },
};
