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
    uncertainNow: 'Incertain en ce moment',
    uncertain: 'Incertain',
    reversed: 'La route a été inversée. Il manque les heures de ce passage pour ce sens.',
    rule: 'De %{opens} à %{closes}',
  },
  unsteady: {
    HW: '%{station}\u00a0: certaines pleines mers sont doubles ou plates et n’ont pas d’heure nette. Leurs créneaux sont signalés comme incertains.',
    LW: '%{station}\u00a0: certaines basses mers sont doubles ou plates et n’ont pas d’heure nette. Leurs créneaux sont signalés comme incertains.',
  },
  form: {
    gate: 'Passage soumis à la marée',
    reference: 'Par rapport à',
    opens: 'Ouvre à %{turn}',
    closes: 'Ferme à %{turn}',
    sign: '%{field}\u00a0: avant ou après',
    before: {
      HW: '%{duration} avant la pleine mer',
      LW: '%{duration} avant la basse mer',
    },
    after: {
      HW: '%{duration} après la pleine mer',
      LW: '%{duration} après la basse mer',
    },
    notHours: 'Saisissez des heures comme −1, +4:30 ou 4,5.',
    tooMany: 'Au plus %{limit}\u00a0heures avant ou après.',
    neverOpen:
      'La fermeture doit suivre l’ouverture. Vérifiez les signes, ou ajoutez 12:25 si elle se rapporte à la marée suivante.',
    reversed:
      'Ces heures valent pour l’autre sens. Tant que vous ne les avez pas modifiées ou confirmées, le passage n’est ni ouvert ni fermé.',
    confirm: 'Valables dans ce sens',
    search: 'Chercher une station par nom',
    searching: 'Recherche…',
    noMatch:
      'Aucune station ne porte ce nom. Essayez son orthographe locale ou un port voisin plus important.',
    storedOnly: 'Seules les stations enregistrées sur cet appareil ont été consultées. %{reason}',
    station: 'Station de marée',
    nearest: 'Station de marée la plus proche',
    steady: 'La plus proche à marée régulière',
    awaited: 'Choisie dès que le serveur sera joignable',
    saved: 'Station de marée enregistrée',
    advice:
      'Reprenez la station et les heures de votre guide nautique, pour votre sens de passage.',
  },
};
