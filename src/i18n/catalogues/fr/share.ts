import type { Translation } from '../../keys';

export const share: Translation<'share'> = {
  copy: 'Copier dans le presse-papiers',
  copied: 'Copié dans le presse-papiers.',
  mail: 'Envoyer par e-mail',
  fileFailed: 'Le fichier n’a pas pu être partagé. Vérifiez l’espace libre, puis réessayez.',
  textFailed: 'Le texte n’a pas pu être partagé. Réessayez.',
};
