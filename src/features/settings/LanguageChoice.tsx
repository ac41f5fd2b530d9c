import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { LANGUAGE_NAMES } from '../../i18n/locale';
import { LANGUAGES } from '../../lib/settings';
import { RadioList } from '../../ui';

export function LanguageChoice(): ReactNode {
  const { t } = useWording();
  const { settings } = useServices();
  const chosen = useStore(settings.state, ({ language }) => language);
  return (
    <RadioList
      label={t('settings.language.title')}
      options={[
        { value: null, label: t('settings.language.device') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={chosen}
      onChange={(language) => settings.update({ language })}
    />
  );
}
