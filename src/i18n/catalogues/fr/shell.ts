import type { Translation } from '../../keys';

export const shell: Translation<'shell'> = {
  areas: {
    chart: 'Carte',
    voyage: 'Traversée',
    safety: 'Sécurité',
    settings: 'Réglages',
  },
  otherTab: {
    title: 'Alidade est déjà ouverte dans un autre onglet',
    text: 'Continuez dans l’autre onglet ou fermez-le. Celui-ci démarrera alors tout seul.',
  },
  failed: {
    title: 'Alidade n’a pas pu démarrer',
    text: 'Les alarmes ne fonctionnent pas. Vérifiez que l’application peut enregistrer des données et qu’il reste de l’espace, puis rouvrez-la.',
  },
  crashed: {
    title: 'Cette vue ne fonctionne plus',
    text: 'Les alarmes, le suivi de la route et l’enregistrement de la trace continuent.',
  },
  acknowledge: 'Acquitter',
  moreAlarms: {
    one: '%{count} autre alarme',
    other: '%{count} autres alarmes',
  },
  news: {
    waypoint: 'Nouveau waypoint\u00a0: %{name}',
    arrived: 'Arrivée à destination\u00a0: %{name}',
    harbourModeEnded:
      'Le mode port a pris fin. Les navires à l’arrêt déclenchent de nouveau l’alarme.',
    fuelEstimated: 'La consommation pendant l’absence de position est estimée à %{volume}.',
  },
};
