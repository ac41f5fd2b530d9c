import type { Translation } from '../../keys';

export const firstRun: Translation<'firstRun'> = {
  appName: 'Alidade',
  tagline: 'Carte, route et veille pour votre bateau. Sans compte, sans publicité, sans pistage.',
  progress: 'Étape %{step} sur %{steps}',
  language: {
    title: 'Bienvenue à bord',
  },
  disclaimer: {
    title: 'Avant d’appareiller',
    charts: {
      title: 'Les cartes ne sont pas officielles',
      text: 'Elles proviennent de données collaboratives ouvertes et ne donnent pas de profondeurs fiables. Embarquez des cartes officielles à jour.',
    },
    aid: {
      title: 'L’électronique peut tomber en panne',
      text: 'Le GPS peut se tromper, tous les navires n’émettent pas en AIS et le carburant est calculé, non mesuré.',
    },
    skipper: {
      title: 'Le chef de bord reste responsable',
      text: 'Assurez une veille appropriée et contrôlez aussi votre position par d’autres moyens.',
    },
    accept: 'J’ai compris',
  },
  location: {
    title: 'Votre position',
    why: {
      title: 'La localisation est nécessaire pour naviguer',
      text: 'Elle place votre bateau sur la carte et donne la vitesse, la route, le guidage et les alarmes de collision.',
    },
    alarms: {
      title: 'Les notifications sont nécessaires aux alarmes',
      text: 'Elles signalent une alarme quand Alidade n’est pas à l’écran et ne servent à rien d’autre.',
    },
    privacy: {
      title: 'Aucun pistage',
      text: 'Votre position est enregistrée sur cet appareil. Les serveurs de cartes ne voient que la zone consultée.',
    },
    allow: 'Autoriser la localisation',
    notNow: 'Pas maintenant',
    granted: 'La localisation est autorisée.',
    denied:
      'La localisation n’est pas autorisée. La carte et la préparation des routes fonctionnent quand même, et vous pourrez l’autoriser dans les réglages de l’appareil ou du navigateur.',
  },
  vessel: {
    title: 'Votre bateau',
    later: 'Vous pouvez aussi le faire plus tard, dans «\u00a0Traversée\u00a0».',
  },
};
