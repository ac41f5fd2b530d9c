import type { Translation } from '../../keys';

export const share: Translation<'share'> = {
  copy: 'In die Zwischenablage kopieren',
  copied: 'In die Zwischenablage kopiert.',
  mail: 'Per E-Mail senden',
  fileFailed:
    'Die Datei ließ sich nicht teilen. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  textFailed: 'Der Text ließ sich nicht teilen. Versuchen Sie es erneut.',
};
