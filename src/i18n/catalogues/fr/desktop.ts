import type { Translation } from '../../keys';

export const desktop: Translation<'desktop'> = {
  menuBar: 'Menu principal',
  menus: {
    file: 'Fichier',
    edit: 'Édition',
    view: 'Affichage',
    help: 'Aide',
  },
  drop: {
    title: 'Déposez les fichiers GPX ici',
    text: 'Vous verrez leur contenu avant tout ajout.',
  },
  keys: {
    title: 'Raccourcis clavier',
    control: 'Ctrl',
    shift: 'Maj',
    characters: 'Raccourcis à une touche',
    charactersHint: 'Désactivez-les s’ils gênent la commande vocale ou le lecteur d’écran',
  },
  ruler: {
    title: 'Règle',
    first: 'Choisissez le point de départ de la mesure',
    next: 'Choisissez le point suivant',
    total: 'Total',
    bearing: 'Route',
    lastBearing: 'Dernière route',
    removeLast: 'Retirer le dernier point',
  },
  order: {
    grip: 'Changer le rang du waypoint\u00a0: %{name}',
    moved: '«\u00a0%{name}\u00a0» est maintenant le waypoint %{number}.',
  },
};
