import type { Translation } from '../../keys';

export const routes: Translation<'routes'> = {
  title: 'Routes',
  new: 'Nouvelle route',
  numbered: 'Route %{number}',
  active: 'Active',
  activate: 'Activer la route',
  edit: 'Modifier la route',
  rename: 'Renommer la route',
  delete: 'Supprimer la route',
  deleted: 'La route «\u00a0%{name}\u00a0» a été supprimée.',
  deletedWhileActive:
    'La route «\u00a0%{name}\u00a0» a été supprimée. La navigation continue jusqu’à ce que vous l’arrêtiez sur la carte.',
  waypointCount: {
    one: '%{count} waypoint',
    other: '%{count} waypoints',
  },
  empty: {
    title: 'Pas encore de route',
    text: 'Touchez + pour créer votre première route.',
  },
  missing: {
    title: 'Route introuvable',
    text: 'Elle a été supprimée ou n’est pas enregistrée sur cet appareil.',
    action: 'Voir toutes les routes',
  },
  figures: {
    distance: 'Distance',
    waypoints: 'Waypoints',
  },
  legs: {
    waypoint: 'Waypoint',
    bearing: 'Route\u00a0°%{true}',
    spokenStart: '%{name}, départ de la route',
    spoken: '%{name}, route %{bearing}, à %{distance} du waypoint précédent',
  },
  showWhole: 'Voir toute la route',
  editor: {
    save: 'Enregistrer la route',
    tapToAdd: 'Touchez la carte pour ajouter un waypoint',
    clickToAdd: 'Cliquez sur la carte pour ajouter un waypoint',
    dragToMove: 'Glisser pour déplacer, +\u00a0pour insérer',
    needsTwo: 'Il faut au moins deux waypoints pour enregistrer.',
    howTo:
      'Placez les waypoints sur la carte dans l’ordre de passage. Chaque segment s’affiche ici avec sa route vraie et sa distance.',
    full: 'Une route compte au plus %{count} waypoints. Supprimez-en un ou continuez dans une nouvelle route.',
    rejoins:
      'Cette route est active. Si vous enregistrez un autre tracé, la navigation reprend au segment le plus proche.',
    search: 'Chercher un lieu',
    backToStart: 'Boucler la route',
    approximate:
      'Position approximative, peut-être à terre. Faites glisser le waypoint sur l’entrée du port.',
    byCoordinates: 'Ajouter par coordonnées',
    showChart: 'Afficher la carte',
    showList: 'Afficher la liste des waypoints',
  },
  waypoint: {
    notHours: 'Saisissez des heures, comme 14, 1,5 ou 13:25.',
    stop: 'Escale, en heures',
    speed: 'Vitesse jusqu’ici',
    note: 'Note',
    optional: 'Laissez vide pour continuer à la vitesse prévue.',
    new: 'Nouveau waypoint',
    add: 'Ajouter le waypoint',
    insertBefore: 'Insérer un waypoint avant',
    delete: 'Supprimer le waypoint',
  },
  waiting: 'La route «\u00a0%{name}\u00a0» est en attente.',
  resume: 'Reprendre la route',
};
