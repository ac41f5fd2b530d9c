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
    text: 'Saisissez les caractéristiques du bateau et du moteur pour voir la consommation, le carburant restant et l’autonomie.',
  },
  noFuel: {
    title: 'Le carburant n’est pas calculé',
    text: 'Indiquez la capacité du réservoir et la consommation à la vitesse de croisière.',
    setUp: 'Configurer le carburant',
  },
  displacement: {
    title: 'En mode déplacement',
    hint: 'Votre vitesse habituelle au moteur sans déjauger, et la consommation à cette vitesse.',
  },
  planing: {
    title: 'En mode déjaugé',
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
    countFuelHint: 'Estime le carburant restant et l’autonomie d’après votre vitesse',
    speed: 'Vitesse',
    planes: 'Le bateau déjauge',
    planesHint: 'Ajoute la consommation en mode déjaugé',
    planingTooSlow: 'Doit dépasser la vitesse en mode déplacement.',
    planingTooFrugal: 'Ne peut pas être plus faible qu’en mode déplacement.',
    resetsFactor: 'Modifier ces vitesses ou ces consommations ramène le facteur d’étalonnage à 1.',
    capacity: 'Capacité',
    overCapacity: 'C’est plus que la capacité du réservoir.',
    fullNow: 'Le réservoir est plein',
    fullNowHint: 'Sinon, indiquez ce qu’il reste',
  },
  tank: {
    title: 'Réservoir',
    remaining: 'Carburant restant (calculé)',
    ofCapacity: 'sur %{capacity}',
    range: 'Autonomie',
    rangeBasis: 'L’autonomie est calculée au moteur à %{speed}, sans garder de réserve.',
    rangeNeedsFix: 'L’autonomie s’affiche dès que le GPS donne une position et une vitesse.',
    low: 'Niveau de carburant bas\u00a0: il reste moins de %{share}. Ravitaillez sans tarder.',
    estimated:
      'Consommation estimée en l’absence de position GPS\u00a0: %{volume}. Vérifiez le niveau à bord.',
    beyondPoints:
      'Le bateau dépasse le double de la plus haute vitesse pour laquelle vous avez indiqué une consommation. Vérifiez ces valeurs\u00a0: le moteur peut consommer davantage.',
  },
  engine: {
    title: 'Moteur',
    on: 'En marche\u00a0: la consommation est calculée',
    off: 'Arrêté\u00a0: aucune consommation',
    ashore: 'Trop rapide pour ce bateau\u00a0: rien n’est décompté. Activez si vous êtes à bord.',
    makingWay: 'Sur un bateau à moteur qui fait route, le moteur est supposé en marche',
  },
  level: {
    title: 'Corriger le niveau de carburant',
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
    how: 'À chaque plein, ce facteur ajuste le calcul à la consommation réelle du moteur.',
  },
  offer: {
    title: 'Le bateau a-t-il fait ce trajet\u00a0?',
    notice: 'Le niveau est peut-être surestimé.',
    text: 'Cet appareil a parcouru %{distance} sans position GPS (jusqu’au %{date}). Au moteur, cela fait environ %{volume}.',
    accept: 'Oui, déduire',
    decline: 'Non',
  },
  refuels: {
    title: 'Ravitaillements',
    full: 'Plein\u00a0: %{volume}',
    part: 'Appoint\u00a0: %{volume}',
    level: 'Niveau corrigé à %{volume}',
    earlier: 'Voir les précédents',
    correct: 'Corriger le ravitaillement',
    corrected: 'Ravitaillement corrigé',
    deleted: 'Entrée supprimée',
  },
  refuel: {
    title: 'Ajouter du carburant',
    amount: 'Quantité ajoutée',
    toFull: 'Plein fait',
    hardlyFull:
      'D’après le calcul, le réservoir peut recevoir %{volume}. S’il n’est pas plein, désactivez «\u00a0%{toFull}\u00a0».',
    levelAfter: 'Nouveau niveau',
    newFactor: 'Nouveau facteur',
    basis:
      'D’après vos seules valeurs, le moteur a consommé %{volume} depuis le dernier plein. Le facteur actuel est de %{factor}.',
    partFills: 'Les appoints faits depuis comptent aussi\u00a0: %{volume}.',
    skipped: {
      partFill: 'Le facteur reste à %{factor}. Cet appoint sera pris en compte au prochain plein.',
      tooLittleUsed:
        'Le facteur reste à %{factor}\u00a0: la consommation depuis le dernier plein est trop faible.',
      handSet:
        'Le facteur reste à %{factor}\u00a0: vous avez corrigé le niveau depuis le dernier plein.',
      estimatedGap:
        'Le facteur reste à %{factor}\u00a0: plus d’un dixième de la consommation a été estimé sans position GPS.',
      paused:
        'Le facteur reste à %{factor}\u00a0: le calcul du carburant a été désactivé depuis le dernier plein.',
      curveChanged:
        'Le facteur reste à %{factor}\u00a0: vous avez modifié les valeurs de consommation depuis le dernier plein.',
    },
    save: 'Enregistrer le ravitaillement',
    recorded: 'Ravitaillement enregistré\u00a0: %{volume}',
  },
};
