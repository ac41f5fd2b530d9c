import type { Translation } from '../../keys';

export const trips: Translation<'trips'> = {
  title: 'Sorties',
  unnamed: 'Sortie du %{date}',
  empty: {
    title: 'Aucune sortie',
    text: 'Terminez une trace\u00a0: elle sera conservée ici avec ses entrées.',
    action: 'Ouvrir le journal de bord',
  },
  missing: {
    title: 'Sortie introuvable',
    text: 'Elle a été supprimée ou n’est pas enregistrée sur cet appareil.',
    action: 'Voir toutes les sorties',
  },
  distance: 'Distance',
  duration: 'Durée',
  engineHours: 'Heures moteur',
  engine: 'Moteur',
  engineTime: 'Moteur\u00a0%{duration}',
  noPoints: 'Aucune position n’a été enregistrée pendant cette sortie.',
  noEntries: 'Cette sortie n’a aucune entrée.',
  show: 'Voir sur la carte',
  hide: 'Masquer «\u00a0%{name}\u00a0» sur la carte',
  hideBrief: 'Masquer la sortie',
  showWhole: 'Voir toute la sortie',
  exportGpx: 'Exporter la trace en GPX',
  rename: 'Renommer la sortie',
  delete: 'Supprimer la sortie',
  deleted: '«\u00a0%{name}\u00a0» a été supprimée avec ses entrées.',
};
