import type { Translation } from '../../keys';

export const paper: Translation<'paper'> = {
  page: 'Page %{page} sur %{pages}',
  making: 'Création du PDF…',
  failed: 'Le PDF n’a pas pu être créé. Réessayez.',
  made: 'Créé avec Alidade le %{moment}.',
  logbook: {
    export: 'Journal en PDF',
    start: 'Début',
    end: 'Fin',
    running: 'Enregistrement en cours',
    crew: 'Équipage',
    crewOn: 'Équipage selon la liste du %{date}',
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
