import type { Translation } from '../../keys';

export const plan: Translation<'plan'> = {
  title: 'Plan de traversée',
  summary: 'Heures d’arrivée, marées et carburant',
  needsRoute: 'Un plan de traversée suit une route. Créez-en d’abord une.',
  export: 'Export PDF',
  time: 'Durée',
  speed: 'Vitesse',
  plannedSpeed: 'Vitesse prévue',
  eta: 'ETA',
  wind: 'Vent',
  noStreams: 'Les heures d’arrivée ne tiennent pas compte des courants de marée.',
  departure: {
    title: 'Heure de départ',
    label: 'Départ, %{offset}',
    date: 'Date',
    time: 'Heure',
    nowAt: 'Maintenant, %{time}',
    now: 'Partir maintenant',
    past: 'Cette heure de départ est passée.',
    skipped: 'Cette heure n’existe pas ce jour-là (heure d’été).',
  },
  live: {
    title: 'En direct',
    about: 'Depuis le bateau, à la SOG moyenne des 10\u00a0dernières minutes',
    from: 'Du bateau, %{offset}',
    speed: 'SOG moyenne',
    noFix:
      'Le plan en direct a besoin d’une position. En attendant, voici le plan depuis le premier waypoint.',
    stopped: 'Les heures d’arrivée s’affichent dès que le bateau fait route.',
  },
  light: {
    day: 'Jour',
    twilight: 'Crépuscule',
    night: 'Nuit',
  },
  gate: {
    open: 'Passage ouvert %{from}–%{to}',
    closed: 'Passage fermé',
    closedUntil: 'Passage fermé jusqu’à %{time}',
    noData: 'Aucune donnée de marée enregistrée pour ce passage à cette heure.',
    noEta: 'Sans heure d’arrivée, ce passage ne peut pas être vérifié.',
    predicted: 'Les marées sont des prédictions, pas un annuaire officiel.',
    tooFar:
      'Les données de marée couvrent les %{days}\u00a0prochains jours. Vérifiez les passages à l’approche du départ.',
  },
  advice: {
    earlier: 'Partez %{duration} plus tôt pour trouver tous les passages ouverts.',
    later: 'Partez %{duration} plus tard pour trouver tous les passages ouverts.',
    none: 'À cette vitesse, aucun départ, à un jour près, ne respecte tous les créneaux.',
    unknown:
      'Un passage est fermé. Les données de marée enregistrées ne suffisent pas à trouver un meilleur départ.',
    apply: 'Partir le %{moment}',
  },
  fuel: {
    title: 'Carburant',
    ifMotoring: 'Carburant au moteur',
    motoring: 'Au moteur',
    of: 'sur %{level}',
    needs: 'La traversée consomme %{needed}, pour %{level} dans le réservoir.',
    left: 'Il reste %{left} à l’arrivée.',
    lowAlready: 'Le niveau est déjà sous %{reserve}.',
    lowBy: 'Le niveau passe sous %{reserve} avant %{name}.',
    emptyBy: 'Le réservoir est vide avant %{name}.',
    beyondCurve:
      'Cette vitesse dépasse de loin les points de consommation\u00a0: la consommation réelle peut être bien plus forte.',
    now: 'Dans le réservoir',
    onArrival: 'À l’arrivée',
  },
};
