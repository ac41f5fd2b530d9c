import type { Translation } from '../../keys';

export const gpx: Translation<'gpx'> = {
  import: 'Importer un fichier GPX',
  reading: 'Lecture du fichier GPX…',
  storing: 'Importation…',
  writing: 'Préparation du fichier GPX…',
  count: {
    routes: {
      one: '%{count} route',
      other: '%{count} routes',
    },
    tracks: {
      one: '%{count} trace pour le journal',
      other: '%{count} traces pour le journal',
    },
    marks: {
      one: '%{count} repère',
      other: '%{count} repères',
    },
  },
  numbered: {
    routes: 'Route %{number}',
    tracks: 'Trace %{number}',
    marks: 'Repère %{number}',
  },
  pointCount: {
    one: '%{count} point',
    other: '%{count} points',
  },
  more: 'Et %{count} de plus',
  skipKnown: 'Ignorer les doublons',
  known: {
    one: '%{count} élément est déjà sur cet appareil.',
    other: '%{count} éléments sont déjà sur cet appareil.',
  },
  nothingNew: 'Ce fichier ne contient rien de nouveau.',
  nothing: 'Ce fichier ne contient ni route, ni trace, ni repère.',
  add: {
    one: 'Ajouter %{count} élément',
    other: 'Ajouter %{count} éléments',
  },
  addDone: {
    one: '%{count} élément ajouté.',
    other: '%{count} éléments ajoutés.',
  },
  updateOnly: {
    one: 'Mettre à jour %{count} élément',
    other: 'Mettre à jour %{count} éléments',
  },
  updateOnlyDone: {
    one: '%{count} élément mis à jour.',
    other: '%{count} éléments mis à jour.',
  },
  addAndUpdate: 'Ajouter et mettre à jour',
  addAndUpdateDone: 'La sélection a été importée.',
  update: {
    title: 'Différent dans ce fichier',
    all: 'Tout mettre à jour',
    choose: 'Choisissez les mises à jour',
    renames: 'Nouveau nom\u00a0: «\u00a0%{name}\u00a0»',
    changes: 'Modifie\u00a0: %{details}',
    removes: 'Supprime\u00a0: %{details}',
    detail: {
      waypointNames: 'noms des waypoints',
      notes: 'notes',
      gates: 'créneaux de passage',
      stops: 'escales',
      speeds: 'vitesses',
      symbol: 'symbole',
    },
  },
  notImported: 'Rien n’a été importé',
  notExported: 'Rien n’a été exporté',
  pickAnother: 'Choisir un autre fichier',
  refused: {
    notLoaded:
      'L’import GPX n’a pas pu être chargé. Vérifiez la connexion à Internet et réessayez.',
    unreadable: 'Le fichier n’a pas pu être lu. Copiez-le sur cet appareil, puis réessayez.',
    empty: 'Le fichier est vide. Exportez-le à nouveau.',
    notGpx:
      'Ce n’est pas un fichier GPX. Décompressez-le s’il est zippé, ou exportez-le à nouveau en GPX.',
    notGpxOrGrib:
      'Ce fichier n’est ni un GPX ni un GRIB. S’il s’agit d’un ZIP, décompressez-le d’abord.',
    tooLarge: 'Le fichier dépasse la limite de %{count}\u00a0Mo. Exportez-le en plusieurs parties.',
    tooManyPoints:
      'Le fichier dépasse la limite de %{count} points. Exportez-le en plusieurs parties.',
    tooDeep:
      'Le XML du fichier dépasse la limite de %{count} niveaux d’imbrication. Exportez-le à nouveau.',
    invalidXml:
      'Le XML n’est pas valide à la ligne %{line}. Corrigez-le ou exportez à nouveau le fichier.',
    bareAmpersand:
      'Le XML n’est pas valide à la ligne %{line}\u00a0: remplacez le signe «\u00a0&\u00a0» isolé, par exemple par «\u00a0et\u00a0».',
    cutOff: 'Le fichier s’interrompt à la ligne %{line}. Copiez-le ou exportez-le à nouveau.',
  },
  problem: {
    shortRoute: 'La route «\u00a0%{name}\u00a0» est écartée\u00a0: elle a moins de deux waypoints.',
    longRoute:
      'La route «\u00a0%{name}\u00a0» est écartée\u00a0: elle dépasse la limite de %{count} waypoints.',
    thinnedRoute:
      'La route «\u00a0%{name}\u00a0» est simplifiée pour ne pas dépasser %{count} waypoints et peut s’écarter de %{distance} de l’originale. Vérifiez ses segments sur la carte.',
    faultyRoute:
      'La route «\u00a0%{name}\u00a0» est écartée\u00a0: le waypoint de la ligne %{line} n’a pas de position valide.',
    emptyTrack: 'La trace «\u00a0%{name}\u00a0» est écartée\u00a0: elle n’a aucun point.',
    faultyPoints: {
      one: 'Un point de «\u00a0%{name}\u00a0» sans position valide est écarté, à la ligne %{line}.',
      other:
        '%{count} points de «\u00a0%{name}\u00a0» sans position valide sont écartés. Le premier est à la ligne %{line}.',
    },
    faultyMarks: {
      one: 'Le repère de la ligne %{line}, sans position valide, est écarté.',
      other:
        '%{count} repères sans position valide sont écartés. Le premier est à la ligne %{line}.',
    },
    garbled:
      'Certaines lettres sont illisibles, comme dans «\u00a0%{name}\u00a0». Pour les conserver, enregistrez le fichier avec l’encodage UTF-8.',
  },
  export: {
    route: 'Exporter la route en GPX',
    folder: 'Exporter le dossier en GPX',
    marks: 'Exporter les repères en GPX',
    all: 'Tout exporter en GPX',
  },
  marksFile: 'Repères',
  untimed: 'Importée le %{date}, sans horodatage',
  toRoute: {
    title: 'Créer une route depuis la trace',
    text: 'La route suit la trace avec moins de points. Elle coupe les virages et franchit les interruptions en ligne droite\u00a0: vérifiez chaque segment sur la carte. La sortie reste inchangée.',
    confirm: 'Créer la route',
    tooShort: 'Cette trace est trop courte pour une route.',
  },
};
