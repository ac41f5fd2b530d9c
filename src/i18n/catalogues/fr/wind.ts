import type { Translation } from '../../keys';

export const wind: Translation<'wind'> = {
  title: 'Vent',
  now: 'Actuel',
  from: 'Direction',
  beaufort: 'Bft',
  spoken: '%{time}\u00a0: vent du %{direction}, %{speed}, force %{force}',
  earlier: 'Vent un jour plus tôt',
  later: 'Vent un jour plus tard',
  caution: 'Vent moyen issu d’un modèle météo. Les rafales sont plus fortes.',
  source: {
    forecast: 'Prévision, émise %{age}',
    simulated: 'Simulation, émise %{age}',
    import: 'Fichier GRIB, émis %{age}',
  },
  lack: {
    noServer: 'Aucune adresse de serveur',
    loading: 'Chargement de la prévision…',
    offline: 'Aucune donnée hors ligne',
    none: 'Aucune prévision pour cette zone',
    failed: 'La prévision n’a pas pu être chargée',
  },
  importInstead: 'Choisissez un autre lieu ou importez un fichier GRIB.',
  notRenewed: 'La prévision n’a pas pu être actualisée. Celle-ci a été enregistrée %{age}.',
  showLatest: 'Voir le vent le plus récent',
  stored: {
    title: 'Lieux enregistrés',
    tide: 'Marée jusqu’au %{date} à %{time}',
    wind: 'Vent jusqu’au %{date} à %{time}',
    noWind: 'Aucune donnée de vent',
    ends: 'La prévision de vent s’arrête le %{date} à %{time}.',
  },
  chart: {
    hint: 'Une demi-barbule vaut 5\u00a0nd, une entière 10, un fanion 50',
    now: 'Vent actuel',
    later: 'Vent le %{date}, %{time}',
    past: 'Périmé\u00a0: %{date}, %{time}',
    time: 'Heure de la prévision',
    hide: 'Masquer le vent',
  },
  grib: {
    import: 'Importer un fichier GRIB',
    hint: 'Internet requis une fois, puis utilisable hors ligne',
    reading: 'Lecture du fichier GRIB…',
    sending: 'Envoi et décodage…',
    storing: 'Enregistrement du vent…',
    imported: 'Vent importé',
    area: 'Zone',
    corners: 'De %{from} à %{to}',
    worldwide: 'Tout autour du globe (%{from} – %{to})',
    times: 'Période',
    past: 'Ce fichier est périmé\u00a0: toute sa période est passée.',
    alone: 'Seul le fichier GRIB choisi est affiché.',
    elsewhere:
      'Le fichier ne couvre pas le lieu choisi. En l’affichant, vous passez à la zone qu’il couvre.',
    inTable: 'Afficher dans le tableau',
    remove: 'Retirer l’import',
    removed: 'L’import a été retiré.',
    empty: 'Le fichier est vide. Téléchargez-le à nouveau.',
    zipped:
      'C’est une archive ZIP. Décompressez-la, puis importez le fichier GRIB qu’elle contient.',
    overSize:
      'Le fichier dépasse la limite de %{limit}\u00a0Mo. Demandez une zone plus petite ou moins de jours.',
    tooMany: 'Cet appareil garde au plus %{limit} fichiers GRIB. Retirez-en un d’abord.',
    unreachable:
      'Les fichiers GRIB sont décodés sur le serveur, qui est injoignable. Importez le fichier quand vous aurez Internet.',
  },
};
