import type { Translation } from '../../keys';

export const plan: Translation<'plan'> = {
  title: 'Plan de traversée',
  summary: 'Heures d’arrivée, marées et carburant',
  needsRoute: 'Il faut une route pour établir un plan de traversée. Commencez par en créer une.',
  export: 'Export PDF',
  time: 'Durée',
  withStops: 'Durée, escales comprises',
  showRoute: 'Voir la route',
  stop: 'Escale de %{duration}, départ le %{moment}',
  untimedStop: 'Escale de %{duration}',
  legSpeed: '%{speed} sur le segment jusqu’ici',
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
    about:
      'Depuis votre position actuelle, à la vitesse fond moyenne des 10\u00a0dernières minutes',
    from: 'Départ d’ici, %{offset}',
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
    closedUntilAbout: 'Passage fermé jusque vers %{time} (incertain)',
    uncertain:
      'Incertain\u00a0: créneau possible vers %{from}–%{to}, mais cette marée n’a pas d’heure nette.',
    past: 'L’heure de ce passage est dépassée. Choisissez un départ plus tardif.',
    noData: 'Aucune donnée de marée enregistrée pour ce passage à cette heure.',
    noEta: 'Sans heure d’arrivée, ce passage ne peut pas être vérifié.',
    predicted: 'Les marées sont des prédictions et ne remplacent pas l’annuaire officiel.',
    tooFar:
      'Les données de marée ne vont pas au-delà de %{days}\u00a0jours. Revérifiez les passages à l’approche du départ.',
  },
  advice: {
    unknown:
      'Un passage est fermé. Les passages et leurs marées sont trop mal connus pour trouver un meilleur départ.',
    stage: '%{from} – %{to}\u00a0:',
    earlier: 'Partez %{duration} plus tôt pour respecter tous les créneaux de marée.',
    later: 'Partez %{duration} plus tard pour respecter tous les créneaux de marée.',
    none: 'À cette vitesse, aucun départ, à un jour près, ne respecte tous les créneaux de marée.',
    apply: 'Partir le %{moment}',
  },
  fuel: {
    addsUp: 'Le carburant est cumulé depuis le départ.',
    title: 'Carburant',
    ifMotoring: 'Consommation au moteur',
    motoring: 'Au moteur',
    of: 'sur %{level}',
    needs: 'Il faut %{needed} pour la traversée, et le réservoir contient %{level}.',
    left: 'Il restera %{left} à l’arrivée.',
    lowAlready: 'Le réservoir est déjà à moins de %{reserve}.',
    lowBy: 'Le réservoir sera à moins de %{reserve} avant «\u00a0%{name}\u00a0».',
    emptyBy: 'Le réservoir sera vide avant «\u00a0%{name}\u00a0».',
    beyondCurve:
      'Cette vitesse dépasse de loin celles pour lesquelles vous avez indiqué une consommation\u00a0: le moteur peut consommer bien plus.',
    now: 'Dans le réservoir',
    onArrival: 'À l’arrivée',
  },
};
