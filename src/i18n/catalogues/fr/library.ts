import type { Translation } from '../../keys';

export const library: Translation<'library'> = {
  search: 'Rechercher une route',
  noMatch: 'Aucune route trouvée. Vérifiez l’orthographe ou essayez une partie du nom.',
  sortByName: 'Trier par nom',
  showAll: 'Voir toutes les routes sur la carte',
  added: 'La route «\u00a0%{name}\u00a0» a été ajoutée.',
  reverse: 'Inverser la route',
  reversedName: '%{name} (inversée)',
  folder: {
    new: 'Nouveau dossier',
    rename: 'Renommer le dossier',
    delete: 'Supprimer le dossier',
    deleted: 'Le dossier «\u00a0%{name}\u00a0» a été supprimé. Toutes les routes sont conservées.',
    none: 'Hors dossier',
    empty: 'Déplacez des routes ici',
  },
  move: {
    route: 'Déplacer la route',
    folder: 'Déplacer le dossier',
    up: 'Monter',
    down: 'Descendre',
    place: 'Rang %{place} sur %{places} dans la liste',
    into: 'Dossier',
    done: '«\u00a0%{name}\u00a0» a changé de place.',
  },
  join: {
    title: 'Fusionner les routes',
    with: 'Fusionner avec une autre route',
    chooseFirst: 'Choisissez la première route.',
    chooseSecond:
      'Choisissez la route à fusionner avec «\u00a0%{name}\u00a0». Les plus proches sont en tête.',
    needsTwo: 'Il faut deux routes pour fusionner. Créez-en ou importez-en une autre.',
    more: 'Utilisez la recherche pour trouver les autres routes.',
    ends: 'De «\u00a0%{from}\u00a0» à «\u00a0%{to}\u00a0»',
    turn: 'Inverser le sens de la route «\u00a0%{name}\u00a0»',
    swap: 'Changer l’ordre',
    shared:
      'Les routes se rejoignent au waypoint «\u00a0%{name}\u00a0». Les deux routes d’origine sont conservées.',
    linked:
      'Un nouveau segment de %{distance} relie les waypoints «\u00a0%{from}\u00a0» et «\u00a0%{to}\u00a0». Vérifiez-le sur la carte avant de partir.',
    tooLong: 'Une route compte au plus %{count} waypoints. Raccourcissez d’abord l’une des deux.',
    save: 'Enregistrer la nouvelle route',
  },
};
