import type { Translation } from '../../keys';

export const backend: Translation<'backend'> = {
  unreachable: 'Le serveur est injoignable. Réessayez quand vous aurez Internet.',
  noServer: 'Cette version de l’application n’a pas d’adresse de serveur.',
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
};
