import type { Translation } from '../../keys';

export const backend: Translation<'backend'> = {
  unreachable: 'Le serveur est injoignable. Réessayez quand vous aurez Internet.',
  noServer: 'Aucun serveur n’est configuré. Saisissez son adresse dans les Réglages.',
  redirected:
    'Le serveur redirige vers une autre adresse. Saisissez celle-ci dans les Réglages. Sur le Wi-Fi du port, il faut peut-être d’abord s’identifier.',
  badAnswer:
    'La réponse du serveur est illisible. Sur le Wi-Fi du port, il faut peut-être d’abord s’identifier.',
  forbidden: 'Le serveur refuse l’accès. Contactez son administrateur.',
  tooLargeForProxy:
    'Le serveur n’accepte pas un fichier de cette taille. Essayez-en un plus petit, ou demandez à son administrateur de relever la limite.',
  down: 'Le serveur est hors service pour le moment. Réessayez plus tard.',
  refused: 'Le serveur n’a pas compris la demande. Vérifiez que l’application est à jour.',
  busy: 'Le serveur est occupé. Réessayez dans une minute.',
  serverError: 'Une erreur s’est produite sur le serveur. Réessayez plus tard.',
  noStation: 'Il n’y a aucune station de marée à moins de %{distance}. Choisissez un autre lieu.',
  unknownStation:
    'Le serveur ne connaît pas cette station de marée. Choisissez-en une autre dans l’éditeur de routes.',
  noForecast: 'Il n’y a pas de prévision pour cette zone. Vous pouvez importer un fichier GRIB.',
  notGrib: 'Ce n’est pas un fichier GRIB. Choisissez-en un qui se termine par .grb ou .grb2.',
  gribCut: 'Le fichier GRIB est incomplet. Téléchargez-le de nouveau.',
  gribDamaged: 'Le fichier GRIB est endommagé. Téléchargez-le de nouveau.',
  gribNoWind:
    'Le fichier GRIB ne contient pas de vent de surface. Demandez-en un avec le vent à 10\u00a0m.',
  gribProjected:
    'Le fichier GRIB a une grille projetée. Demandez-en un à grille régulière en latitude et longitude.',
  gribUnsupported:
    'Le fichier GRIB utilise une compression qu’Alidade ne sait pas lire. Essayez un autre fournisseur.',
  gribTooLarge:
    'Le fichier GRIB dépasse %{size}\u00a0Mo ou est trop gros une fois décompressé. Demandez une zone plus petite ou moins de jours.',
  gribOutsideArea: 'Le fichier GRIB ne contient pas de vent pour cette zone.',
  address: {
    title: 'Adresse du serveur',
    field: 'Adresse',
    none: 'Aucune adresse de serveur',
    enter: 'Saisir une adresse',
    purpose:
      'Les marées, le vent, l’import GRIB, la synchronisation et les cartes supplémentaires viennent d’un serveur Alidade. Demandez son adresse à son administrateur.',
    hint: 'Par exemple %{example}',
    check: 'Vérifier et enregistrer',
    saveAnyway: 'Enregistrer quand même',
    found: 'Le serveur répond. Son adresse est enregistrée.',
    changed: 'L’adresse du serveur a été modifiée.',
    reset: 'Utiliser l’adresse par défaut',
    remove: 'Retirer l’adresse',
    invalid:
      'Ce n’est pas une adresse de serveur. Saisissez un nom ou une adresse IP, avec un port si besoin et sans mot de passe.',
    silent:
      '%{address} ne répond pas. Vérifiez l’adresse, votre connexion et le certificat du serveur. Si vous êtes hors ligne, vous pouvez l’enregistrer quand même.',
    foreign:
      'Quelque chose répond à %{address}, mais ce n’est pas un serveur Alidade. Sur le Wi-Fi du port, il faut peut-être d’abord s’identifier.',
    unencrypted:
      'Cette connexion n’est pas chiffrée. D’autres sur le réseau peuvent lire les positions et la clé de synchronisation.',
    noCharts: 'Sans adresse de serveur, il n’y a pas de cartes du serveur.',
    plainHttp: {
      local:
        'iOS n’autorise le http non chiffré que sur le réseau local. Saisissez une adresse en https.',
      loopback:
        'Le navigateur bloque le http non chiffré sur cette page sécurisée. Saisissez une adresse en https.',
      none: 'Android n’autorise pas le http non chiffré. Saisissez une adresse en https.',
    },
  },
};
