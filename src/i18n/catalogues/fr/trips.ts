import type { Translation } from '../../keys';

export const trips: Translation<'trips'> = {
  title: 'Navigations',
  unnamed: 'Navigation du %{date}',
  empty: {
    title: 'Aucune navigation',
    text: 'Terminez une trace\u00a0: elle sera conservée ici avec ses entrées.',
    action: 'Ouvrir le journal de bord',
  },
  missing: {
    title: 'Navigation introuvable',
    text: 'Elle a été supprimée ou n’est pas enregistrée sur cet appareil.',
    action: 'Voir toutes les navigations',
  },
  distance: 'Distance',
  duration: 'Durée',
  engineHours: 'Heures moteur',
  engine: 'Moteur',
  engineTime: 'Moteur\u00a0%{duration}',
  noPoints: 'Aucune position n’a été enregistrée pendant cette navigation.',
  noEntries: 'Cette navigation n’a aucune entrée.',
  show: 'Voir sur la carte',
  hide: 'Masquer «\u00a0%{name}\u00a0» sur la carte',
  hideBrief: 'Masquer la trace',
  showWhole: 'Voir toute la navigation',
  exportGpx: 'Exporter la trace en GPX',
  exporting: 'Préparation du fichier GPX…',
  rename: 'Renommer la navigation',
  delete: 'Supprimer la navigation',
  deleted: '«\u00a0%{name}\u00a0» a été supprimée avec ses entrées.',
};
