import type { Translation } from '../../keys';

export const share: Translation<'share'> = {
  copy: 'Copiar para a área de transferência',
  copied: 'Copiado para a área de transferência.',
  mail: 'Enviar por e-mail',
  fileFailed:
    'Não foi possível partilhar o ficheiro. Verifique se há espaço livre e tente de novo.',
  textFailed: 'Não foi possível partilhar o texto. Tente de novo.',
};
