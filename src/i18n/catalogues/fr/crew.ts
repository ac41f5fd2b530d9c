import type { Translation } from '../../keys';

export const crew: Translation<'crew'> = {
  title: 'Équipage et quarts',
  schedule: 'Tableau des quarts',
  share: 'Partager le tableau',
  onNow: 'De quart en ce moment',
  next: 'Prochain quart · %{time}',
  nobody: 'Personne',
  shipsTime: 'Chaque jour, en heure du bord (%{offset})',
  timeNow: 'il\u00a0est\u00a0%{time}',
  roles: {
    skipper: 'Chef de bord',
    mate: 'Second',
    watchLeader: 'Chef de quart',
    hand: 'Équipier',
    guest: 'Invité',
  },
  members: {
    title: 'Équipage',
    add: 'Ajouter un équipier',
    edit: 'Modifier l’équipier',
    role: 'Rôle à bord',
    deleted: '%{name} ne figure plus dans l’équipage.',
    empty: {
      title: 'Pas encore d’équipage',
      text: 'Ajoutez les personnes à bord, puis répartissez les quarts.',
    },
  },
  watches: {
    title: 'Quarts',
    add: 'Ajouter un quart',
    edit: 'Modifier le quart',
    start: 'Début',
    end: 'Fin',
    daily: 'Le quart revient chaque jour et peut se prolonger après minuit.',
    who: 'Qui assure ce quart\u00a0?',
    needsCrew: 'Choisissez au moins une personne.',
    deleted: 'Le quart %{times} a été supprimé.',
    empty: {
      title: 'Pas encore de quarts',
      text: 'Fixez les horaires pour voir d’un coup d’œil qui est sur le pont.',
    },
  },
  cover: {
    title: 'Continuité des quarts',
    whole: 'Les 24 heures sont couvertes.',
    gaps: 'Personne n’est de quart\u00a0: %{times}',
    overlaps: 'Des quarts se chevauchent\u00a0: %{times}',
  },
  text: {
    title: 'Tableau des quarts\u00a0: %{name}',
  },
  change: {
    title: 'Relève de quart',
    scheduled: 'Quart prévu à %{time}\u00a0: %{names}',
    who: 'Qui prend le quart\u00a0?',
    others: 'Autres noms',
    commas: 'Séparez les noms par des virgules.',
    needsName: 'Indiquez au moins une personne.',
    nameTooLong: 'Un nom est trop long. Raccourcissez-le ou séparez les noms par des virgules.',
    log: 'Noter la relève',
  },
};
