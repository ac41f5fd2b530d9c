import type { Translation } from '../../keys';

export const packs: Translation<'packs'> = {
  title: 'Enregistrer les cartes de la route',
  store: 'Enregistrer les cartes',
  storeUpTo: 'Enregistrer jusqu’au zoom %{zoom}',
  cancel: 'Annuler le téléchargement',
  resume: 'Reprendre le téléchargement',
  openSettings: 'Changer de source',
  update: 'Mettre à jour les cartes',
  fetchAgain: 'Télécharger de nouveau',
  dated: 'Date d’enregistrement\u00a0: %{date}',
  undated: 'Date d’enregistrement inconnue',
  noSatellite: 'La vue satellite n’est pas enregistrée.',
  holds: {
    both: 'Couvre le fond de carte et le balisage sur %{distance} de part et d’autre de la route.',
    base: 'Couvre le fond de carte sur %{distance} de part et d’autre de la route.',
    seamarks: 'Couvre le balisage sur %{distance} de part et d’autre de la route.',
    charts: 'Comprend ces cartes, dans la limite de leur couverture\u00a0: %{names}.',
    outline:
      'Hors ligne, il s’affiche sur le trait de côte intégré, où manquent les roches et les îlots.',
    outlineBeyond:
      'Au-delà s’affiche le trait de côte intégré, où manquent les roches et les îlots.',
  },
  goesOn:
    'Vous pouvez fermer cette fenêtre. Le téléchargement continue tant que l’application est ouverte.',
  capped:
    'Avec tous les détails, cette route dépasse la limite de %{most} tuiles\u00a0: ses cartes s’arrêtent donc au zoom %{zoom}. Pour plus de détails près des côtes, enregistrez aussi des routes plus courtes.',
  tooLong:
    'Cette route dépasse la limite de %{most} tuiles ou de %{distance}. Divisez-la en routes plus courtes.',
  outgrown:
    'La route a changé et les cartes enregistrées ne la couvrent plus entièrement. Enregistrez-les de nouveau pour ajouter ce qui manque.',
  figures: {
    estimate: 'Taille estimée',
    size: 'Taille',
    tiles: 'Tuiles',
    zoom: 'Zoom',
  },
  standing: {
    none: 'Aucune carte enregistrée',
    downloading: 'Enregistrement des cartes\u00a0: %{percent}',
    failed: 'Cartes incomplètes\u00a0: %{percent}',
    done: 'Cartes disponibles hors ligne',
    seamarksDone: 'Balisage disponible hors ligne',
    noSeamarks: 'Incomplet\u00a0: aucun balisage reçu',
    updating: 'Mise à jour des cartes\u00a0: %{percent}',
    updateFailed: 'Mise à jour incomplète, anciennes cartes conservées',
    outgrown: 'Les cartes ne couvrent pas toute la route',
  },
  failure: {
    cancelled: 'Le téléchargement a été annulé. Ce qui est déjà enregistré est conservé.',
    unreachable:
      'Le serveur de cartes est injoignable. Vérifiez la connexion à Internet, puis reprenez.',
    busy: 'Le serveur de cartes reçoit trop de demandes. Reprenez plus tard.',
    refused:
      'Le serveur de cartes a refusé ou redirigé le téléchargement. Vérifiez son adresse et sa clé d’accès dans les réglages des cartes.',
    notATile:
      'La réponse reçue n’est pas une carte. Si ce Wi-Fi a une page de connexion, connectez-vous, puis reprenez.',
    missing:
      'Il manque au serveur une partie du fond de carte de cette route. Reprenez plus tard ou vérifiez son adresse dans les réglages des cartes.',
    noSeamarks:
      'Le serveur n’a envoyé aucun balisage pour cette route. Il est peut-être en panne, ou ces eaux ne sont pas balisées. Téléchargez-le de nouveau plus tard.',
    barred:
      'L’enregistrement de ces cartes a commencé avec une source qui n’est plus configurée. Indiquez-la de nouveau dans les réglages des cartes, ou supprimez les cartes et enregistrez-les de nouveau.',
    diskFull:
      'Il n’y a plus de place pour les cartes sur cet appareil. Libérez de l’espace ou supprimez d’autres cartes, puis reprenez.',
  },
  barred: {
    openStreetMap:
      '%{name}\u00a0: le serveur public d’OpenStreetMap interdit le téléchargement pour un usage hors ligne.',
    mapbox: '%{name}\u00a0: Mapbox interdit le téléchargement pour un usage hors ligne.',
    invalid: '%{name}\u00a0: l’adresse n’est pas valide, rien ne peut donc en être enregistré.',
  },
  list: {
    title: 'Cartes enregistrées',
    extent: '%{size} · zoom %{from}–%{to}',
    hint: 'Les routes partagent les cartes là où elles se recouvrent. Supprimer celles d’une route laisse les autres complètes.',
    emptyHint:
      'Avant d’appareiller, ouvrez une route et enregistrez ses cartes. Elles s’afficheront alors sans Internet.',
    delete: 'Supprimer les cartes enregistrées',
    deleted: 'Cartes de «\u00a0%{name}\u00a0» supprimées',
  },
  source: {
    address: 'Adresse des tuiles',
    addressHint: 'Par exemple %{example}. Les téléphones et les tablettes exigent https.',
    addressError:
      'Saisissez une adresse web avec z, x et y, chacun entre accolades, sans espace ni nom d’utilisateur.',
    credit: 'Attribution',
    creditHint: 'Affichée sur la carte. Reprenez la mention exigée par le fournisseur.',
    reset: 'Rétablir la source d’origine',
    wasReset: 'Source d’origine rétablie',
  },
};
