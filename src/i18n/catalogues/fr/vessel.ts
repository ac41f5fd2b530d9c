import type { Translation } from '../../keys';

export const vessel: Translation<'vessel'> = {
  title: 'Bateau et carburant',
  edit: 'Modifier le bateau',
  setUp: 'Configurer le bateau',
  callSign: 'Indicatif d’appel',
  mmsi: 'MMSI',
  persons: 'Personnes à bord',
  fuelUse: 'Consommation',
  atSpeed: 'à %{speed}',
  types: {
    sail: 'Voilier',
    motor: 'Bateau à moteur',
  },
  none: {
    title: 'Aucun bateau pour l’instant',
    text: 'Décrivez votre bateau et son moteur pour voir la consommation, le niveau du réservoir et l’autonomie.',
  },
  noFuel: {
    title: 'Le carburant n’est pas calculé',
    text: 'Indiquez la capacité du réservoir et la consommation à la vitesse de croisière.',
    setUp: 'Configurer le carburant',
  },
  displacement: {
    title: 'Vitesse en déplacement',
    hint: 'Votre vitesse habituelle au moteur sans déjauger, et la consommation à cette vitesse.',
  },
  planing: {
    title: 'Vitesse déjaugée',
    hint: 'Votre vitesse habituelle une fois le bateau déjaugé, et la consommation à cette vitesse.',
  },
  form: {
    name: 'Nom du bateau',
    type: 'Type',
    radio: 'Radio et équipage',
    radioHint:
      'Tout est facultatif. Avec votre MMSI, votre bateau n’apparaît jamais comme cible AIS.',
    callSignPattern: 'Utilisez 3 à 10 lettres et chiffres.',
    mmsiPattern: 'Un MMSI compte 9 chiffres.',
    countFuel: 'Calculer le carburant',
    countFuelHint: 'Niveau et autonomie d’après votre vitesse',
    speed: 'Vitesse',
    planes: 'Le bateau déjauge',
    planesHint: 'Ajoute un second point de consommation',
    planingTooSlow: 'Doit dépasser la vitesse en déplacement.',
    planingTooFrugal: 'Ne peut pas être plus faible qu’en déplacement.',
    resetsFactor: 'Modifier un point de consommation ramène le facteur d’étalonnage à 1.',
    capacity: 'Capacité',
    overCapacity: 'C’est plus que la capacité du réservoir.',
    fullNow: 'Le réservoir est plein',
    fullNowHint: 'Sinon, indiquez ce qu’il reste',
  },
  tank: {
    title: 'Réservoir',
    remaining: 'Carburant restant, calculé',
    ofCapacity: 'sur %{capacity}',
    range: 'Autonomie',
    rangeBasis: 'L’autonomie s’entend au moteur à %{speed}, réserve non déduite.',
    rangeNeedsFix: 'L’autonomie s’affiche dès que le GPS donne une position et une vitesse.',
    low: 'Niveau de carburant bas\u00a0: il reste moins de %{share}. Ravitaillez sans tarder.',
    estimated:
      'Consommation estimée en l’absence de position GPS\u00a0: %{volume}. Vérifiez le niveau à bord.',
    beyondPoints:
      'Le bateau dépasse le double de la vitesse de son point de consommation le plus rapide. Vérifiez les points\u00a0: la consommation réelle peut être plus élevée.',
  },
  engine: {
    title: 'Moteur',
    on: 'En marche\u00a0: la consommation est comptée',
    off: 'Arrêté\u00a0: la consommation n’est pas comptée',
    makingWay: 'Sur un bateau à moteur qui fait route, le moteur est considéré en marche',
  },
  level: {
    title: 'Corriger le niveau à la main',
    when: 'Si la jauge du bord indique autre chose',
    now: 'Niveau actuel',
    holds: 'La capacité du réservoir est de %{capacity}.',
    skipsCalibration: 'Le prochain plein ne modifiera alors pas le facteur d’étalonnage.',
  },
  curve: {
    title: 'Courbe de consommation',
    spoken: 'Courbe de la consommation selon la vitesse',
    point: '%{rate} à %{speed}',
    now: 'Vitesse actuelle',
    uncalibrated: 'Avant étalonnage',
  },
  calibration: {
    factor: 'Facteur d’étalonnage',
    lastRefuel: 'Dernier ravitaillement',
    how: 'D’un plein à l’autre, le facteur ajuste la courbe à la consommation réelle du moteur.',
  },
  refuel: {
    title: 'Ajouter du carburant',
    amount: 'Quantité ajoutée',
    toFull: 'Plein fait',
    hardlyFull:
      'D’après le calcul, il manque %{volume} dans le réservoir. S’il n’est pas plein, désactivez «\u00a0%{toFull}\u00a0».',
    levelAfter: 'Nouveau niveau',
    newFactor: 'Nouveau facteur',
    basis:
      'Avant étalonnage, la courbe a donné %{volume} depuis le dernier plein. Le facteur actuel est de %{factor}.',
    partFills: 'Les appoints faits depuis comptent aussi\u00a0: %{volume}.',
    skipped: {
      partFill: 'Le facteur reste à %{factor}. Un appoint sera compté au prochain plein.',
      tooLittleUsed:
        'Le facteur reste à %{factor}\u00a0: la consommation depuis le dernier plein est trop faible.',
      handSet:
        'Le facteur reste à %{factor}\u00a0: le niveau a été saisi à la main depuis le dernier plein.',
      estimatedGap:
        'Le facteur reste à %{factor}\u00a0: une partie de la consommation a été estimée sans position GPS.',
      curveChanged:
        'Le facteur reste à %{factor}\u00a0: les points de consommation ont changé depuis le dernier plein.',
    },
    save: 'Enregistrer le ravitaillement',
    recorded: 'Ravitaillement enregistré\u00a0: %{volume}',
  },
};
