import type { Translation } from '../../keys';

export const share: Translation<'share'> = {
  copy: 'Copiar al portapapeles',
  copied: 'Copiado al portapapeles.',
  mail: 'Enviar por correo',
  fileFailed:
    'No se pudo compartir el archivo. Comprueba que queda espacio libre y vuelve a intentarlo.',
  textFailed: 'No se pudo compartir el texto. Vuelve a intentarlo.',
};
