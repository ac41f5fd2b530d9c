import type { Translation } from '../../keys';

export const anchor: Translation<'anchor'> = {
  title: 'Veille au mouillage',
  standing: {
    off: 'Désactivée',
    noFix: 'Pas de position\u00a0: dérapage indétectable',
    poorFix: 'GPS trop imprécis pour détecter un dérapage',
    inside: 'Dans le cercle d’évitage',
    edge: 'En limite du cercle d’évitage',
    outside: 'Hors du cercle d’évitage',
  },
  distance: 'Distance',
  bearing: 'Relèvement de l’ancre',
  plot: 'Le cercle d’évitage, avec le bateau et sa trace',
  radius: {
    label: 'Rayon d’évitage',
    less: 'Réduire le rayon',
    more: 'Agrandir le rayon',
    hint: 'Comptez la chaîne mouillée et la longueur du bateau. L’alarme sonne au-delà de ce rayon augmenté de la précision GPS.',
  },
  point: {
    title: 'Position de l’ancre',
    hint: 'Faites glisser l’ancre là où elle se trouve, ou déplacez-la avec les flèches par pas de %{step}.',
    north: 'Déplacer l’ancre vers le nord',
    east: 'Déplacer l’ancre vers l’est',
    south: 'Déplacer l’ancre vers le sud',
    west: 'Déplacer l’ancre vers l’ouest',
  },
  change: {
    radius: 'Passer le rayon de %{from} à %{to}\u00a0?',
    point: 'Déplacer l’ancre de %{distance}\u00a0?',
    apply: 'Appliquer',
    discarded: 'La modification de la veille au mouillage n’a pas été appliquée.',
  },
  start: 'Démarrer la veille ici',
  startHint:
    'Démarrez la veille au moment de mouiller. Vous pourrez corriger la position de l’ancre ensuite.',
  needsFix: 'La veille au mouillage nécessite une position GPS.',
  checkGps: 'Vérifier le GPS',
  end: {
    open: 'Arrêter la veille…',
    title: 'Arrêter la veille au mouillage\u00a0?',
    text: 'Aucune alarme ne sonnera si l’ancre chasse, et la trace au mouillage sera effacée.',
    confirm: 'Arrêter la veille',
  },
};
