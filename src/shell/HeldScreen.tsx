import type { ReactNode } from 'react';

import type { Wording } from '../i18n/wording';
import { ThemeProvider } from '../theme';
import { FullMessage } from '../ui/FullMessage';
import type { Obstacle } from './launch';
import { usePageLanguage } from './usePageLanguage';

type Props = { obstacle: Obstacle; wording: Wording };

/** Says why the app cannot start. It is dark, as there is no telling whether it is night. */
export function HeldScreen({ obstacle, wording: { t, language } }: Props): ReactNode {
  usePageLanguage(language);
  return (
    <ThemeProvider palette="dark">
      <FullMessage
        icon={obstacle === 'otherTab' ? 'tab' : 'alert-circle-outline'}
        title={t(`shell.${obstacle}.title`)}
        text={t(`shell.${obstacle}.text`)}
      />
    </ThemeProvider>
  );
}
