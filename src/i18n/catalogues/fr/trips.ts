import type { Translation } from '../../keys';

export const trips: Translation<'trips'> = {
  title: 'Sorties',
  unnamed: 'Sortie du %{date}',
  empty: {
    title: 'Aucune sortie',
    text: 'Quand vous terminez une trace, elle est conservée ici avec son journal.',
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
  noEntries: 'Rien n’a été noté au journal pendant cette sortie.',
  show: 'Voir sur la carte',
  hide: 'Masquer «\u00a0%{name}\u00a0» sur la carte',
  hideBrief: 'Masquer la sortie',
  showWhole: 'Voir toute la sortie',
  exportGpx: 'Exporter la trace en GPX',
  rename: 'Renommer la sortie',
  delete: 'Supprimer la sortie',
  deleted: 'La sortie «\u00a0%{name}\u00a0» et son journal ont été supprimés.',
};
