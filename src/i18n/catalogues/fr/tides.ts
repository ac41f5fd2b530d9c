import type { Translation } from '../../keys';

export const tides: Translation<'tides'> = {
  title: 'Météo et marée',
  summary: 'Courbe de marée, créneaux de passage et vent',
  place: {
    boat: 'À bord',
    choose: 'Choisir un lieu',
    toBoat: 'Utiliser la position du bateau',
    none: 'Aucun lieu choisi',
    needed:
      'Choisissez un port, un repère ou une position pour voir la marée et le vent. Le GPS n’est pas nécessaire.',
    tap: 'Touchez le lieu dont vous voulez la marée et le vent.',
  },
  at: 'Marée\u00a0: %{station}',
  away: 'À\u00a0%{distance}',
  datum: 'Hauteurs au-dessus du niveau %{datum}',
  curve: 'Courbe de marée',
  now: 'Maintenant',
  earlier: 'Un jour plus tôt',
  later: 'Un jour plus tard',
  table: 'Pleines et basses mers',
  short: {
    HW: 'PM',
    LW: 'BM',
  },
  long: {
    HW: 'Pleine mer',
    LW: 'Basse mer',
  },
  negligible: 'Marée négligeable',
  negligibleRange: 'Marée négligeable\u00a0: le marnage est inférieur à %{range}.',
  standIn: 'Autre station',
  unofficial: 'Non officiel',
  notOfficial:
    'Cette prédiction ne remplace pas l’annuaire officiel. Le vent et la pression modifient heures et hauteurs.',
  source: 'Données de marée\u00a0: %{source}',
  fetchedNow: 'Téléchargé à l’instant',
  fetched: 'Téléchargé %{age}',
  storedUntil: 'Enregistré jusqu’au %{date} à %{time}',
  loading: 'Chargement…',
  asking: 'Recherche de la station de marée la plus proche.',
  offline: 'Aucune donnée hors ligne',
  none: 'Aucune donnée de marée',
  substitute:
    'C’est la plus proche des stations enregistrées sur cet appareil. Il en existe peut-être une plus proche, où la marée est différente.',
  download: {
    start: 'Télécharger 7 jours',
    busy: 'Téléchargement…',
    both: 'La marée et le vent sont enregistrés pour un usage hors ligne.',
    tideOnly: 'La marée est enregistrée, mais pas le vent. %{reason}',
    windOnly: 'Le vent est enregistré, mais il manque des données de marée. %{reason}',
  },
  gates: {
    title: 'Passages soumis à la marée',
    none: 'Aucun passage soumis à la marée à moins de %{distance}. Pour en définir un, ouvrez un waypoint dans l’éditeur de routes.',
    lane: 'Créneaux de passage\u00a0: %{name}',
    open: 'Ouvert en ce moment',
    closed: 'Fermé en ce moment',
    rule: {
      HW: 'De %{before}\u00a0h avant à %{after}\u00a0h après la PM',
      LW: 'De %{before}\u00a0h avant à %{after}\u00a0h après la BM',
    },
  },
  unsteady: {
    HW: '%{station}\u00a0: l’heure de la pleine mer est très irrégulière d’un jour à l’autre, car la marée est double ou plate. Elle ne permet pas de prévoir un créneau de passage. Choisissez une autre station.',
    LW: '%{station}\u00a0: l’heure de la basse mer est très irrégulière d’un jour à l’autre, car la marée est double ou plate. Elle ne permet pas de prévoir un créneau de passage. Choisissez une autre station.',
  },
  form: {
    gate: 'Passage soumis à la marée',
    reference: 'Ouvert autour de',
    before: 'Heures avant',
    after: 'Heures après',
    neverOpen: 'Indiquez une durée avant ou après, sinon le passage n’est jamais ouvert.',
    station: 'Station de marée',
    nearest: 'Station de marée la plus proche',
    steady: 'La plus proche à marée régulière',
    awaited: 'Choisie dès que le serveur sera joignable',
    saved: 'Station de marée enregistrée',
    advice:
      'Les heures doivent correspondre à cette station et à votre sens de passage. Pour une autre station, consultez d’abord son port dans «\u00a0Météo et marée\u00a0».',
  },
};
