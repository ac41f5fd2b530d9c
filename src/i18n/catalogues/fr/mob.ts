import type { Translation } from '../../keys';

export const mob: Translation<'mob'> = {
  title: 'Homme à la mer',
  short: 'MOB',
  hold: 'Maintenez %{seconds}\u00a0s pour marquer la position',
  holdLonger: 'Maintenez %{seconds}\u00a0s',
  holdLabel: 'Homme à la mer\u00a0: maintenez pour donner l’alarme',
  open: 'Ouvrir l’écran MOB',
  since: 'Chute à l’eau à %{time}',
  about:
    'Le bouton MOB marque la position, donne l’alarme et vous guide pour y revenir. Il n’appelle pas les secours.',
  elapsed: 'Temps dans l’eau',
  place: 'Position MOB',
  pointer: {
    course: 'Route en haut',
    north: 'Nord en haut',
    none: 'Pas de relèvement',
  },
  stale: 'Position ancienne\u00a0: relevée %{duration} avant l’alarme.',
  late: 'Position tardive\u00a0: relevée %{duration} après l’alarme.',
  brief: {
    stale: 'Point pris %{duration} avant le MOB',
    late: 'Point pris %{duration} après le MOB',
  },
  awaitingFix: 'Pas encore de position. La première reçue sera marquée.',
  boatUnknown: 'La position du bateau est inconnue. Ne pas quitter la personne des yeux.',
  manoeuvre: {
    title: 'Manœuvre',
    sail: 'Quick-stop',
    motor: 'Au moteur',
  },
  steps: {
    shout: 'Crier «\u00a0Un homme à la mer\u00a0». Lancer la bouée.',
    point: 'Un équipier montre la personne du doigt sans la perdre de vue.',
    mayday: 'Pendant la manœuvre, faire lancer le MAYDAY.',
    tack: 'Virer de bord aussitôt, foc à contre et grand-voile bordée.',
    circle:
      'Abattre et enrouler le foc. Empanner, choquer la grand-voile et lofer vers la personne.',
    turn: 'Ralentir et virer du côté de la chute.',
    approach: 'Approcher doucement, face au vent.',
    recover: 'S’arrêter à côté, au point mort. Assurer la personne et la hisser à bord.',
  },
  mayday: 'Appel MAYDAY',
  end: {
    ask: 'Terminer le MOB…',
    title: 'Terminer la manœuvre MOB\u00a0?',
    text: 'Le chronomètre et le guidage s’arrêtent, et la position n’est plus affichée. Elle reste au journal de bord.',
    confirm: 'Terminer le MOB',
    keep: 'Poursuivre la recherche',
  },
};
