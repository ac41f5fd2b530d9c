import type { Translation } from '../../keys';

export const paper: Translation<'paper'> = {
  page: 'Page %{page} sur %{pages}',
  making: 'Création du PDF…',
  failed: 'Le PDF n’a pas pu être créé. Réessayez.',
  made: 'Créé avec Alidade le %{moment}.',
  plan: {
    tideTable: 'Marées et créneaux de passage',
    departure: 'Départ',
    noTide: 'Aucune donnée de marée n’est enregistrée pour ce lieu et cette heure.',
    number: 'Nº',
    bearing: 'Route',
    leg: 'Segment',
    light: 'Jour/nuit',
    arrival: 'Arrivée',
    boat: 'Position actuelle',
    liveAt: 'Plan en direct, depuis la position actuelle',
    window: 'Créneau de passage',
    coast:
      'La côte du croquis n’est qu’un contour\u00a0: roches et îlots sont absents. Côte\u00a0: © les contributeurs d’OpenStreetMap, ODbL.',
    legend:
      'La route indiquée est la route vraie du segment menant au waypoint. Sur le croquis, un cercle signale un passage soumis à la marée.',
    tides:
      'Les marées sont des prédictions et ne remplacent pas l’annuaire officiel. Le vent et la pression modifient heures et hauteurs.',
    disclaimer:
      'Ce plan est une aide à la navigation. Ni les sondes ni les dangers ne sont vérifiés sur la route, et les cartes ne sont pas officielles. Le chef de bord reste responsable.',
  },
  logbook: {
    export: 'Journal en PDF',
    start: 'Début',
    end: 'Fin',
    running: 'Enregistrement en cours',
    crew: 'Équipage',
    columns: {
      run: 'Parcouru (%{unit})',
      time: 'Heure',
      entry: 'Entrée',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Vent (%{unit})',
    },
    corrected: '%{entry} (entrée corrigée)',
    addedLater: '%{entry} (ajoutée après coup)',
    empty: 'Rien n’a été noté au journal.',
    legend:
      'SOG est la vitesse fond et COG la route fond vraie. Le vent est une prévision, non une mesure.',
  },
};
