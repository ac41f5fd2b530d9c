import type { Translation } from '../../keys';

export const paper: Translation<'paper'> = {
  page: 'Page %{page} sur %{pages}',
  making: 'Création du PDF…',
  failed: 'Le PDF n’a pas pu être créé. Réessayez.',
  made: 'Créé avec Alidade le %{moment}.',
  plan: {
    number: 'Nº',
    bearing: 'BRG',
    leg: 'Segment',
    light: 'Lumière',
    arrival: 'Arrivée',
    boat: 'Mon bateau',
    liveAt: 'Plan en direct, depuis le bateau',
    window: 'Créneau de passage',
    legend:
      'BRG est le relèvement vrai du segment menant à ce waypoint. Le carburant est compté depuis le départ. Un cercle sur le croquis est un passage soumis à la marée.',
    tides:
      'Les marées sont une prédiction, non un annuaire officiel. Le vent et la pression modifient heures et hauteurs.',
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
      time: 'Heure',
      entry: 'Entrée',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Vent (%{unit})',
    },
    corrected: '%{entry} (entrée corrigée)',
    empty: 'Il n’y a aucune entrée.',
    legend:
      'SOG est la vitesse fond et COG la route fond vraie. Le vent est une prévision, non une mesure.',
  },
};
