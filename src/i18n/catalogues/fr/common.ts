import type { Translation } from '../../keys';

export const common: Translation<'common'> = {
  save: 'Enregistrer',
  cancel: 'Annuler',
  close: 'Fermer',
  back: 'Retour',
  next: 'Continuer',
  skip: 'Passer',
  edit: 'Modifier',
  delete: 'Supprimer',
  undo: 'Annuler',
  done: 'Terminé',
  moreFor: 'Autres actions pour %{name}',
  clearSearch: 'Effacer la recherche',
  retry: 'Réessayer',
  notLoaded: {
    harbours: 'Les ports n’ont pas pu être chargés. Vérifiez la connexion à Internet.',
    calendar: 'Le calendrier n’a pas pu être chargé. Vérifiez la connexion à Internet.',
  },
  name: 'Nom',
  position: 'Position',
  readAs: 'Position retenue\u00a0: %{position}',
  readAsTime: 'Heure retenue\u00a0: %{time}',
  east: 'Est',
  west: 'Ouest',
  discard: {
    title: 'Abandonner les modifications\u00a0?',
    body: 'Vos modifications ne sont pas enregistrées.',
    confirm: 'Abandonner',
    keep: 'Continuer à modifier',
  },
};
