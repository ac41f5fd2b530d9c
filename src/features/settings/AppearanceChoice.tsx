import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { settingsSchema } from '../../lib/settings';
import { RadioList, Text } from '../../ui';
import { NightControls } from './NightControls';

export function AppearanceChoice(): ReactNode {
  const { t } = useWording();
  const { settings } = useServices();
  const chosen = useStore(settings.state, ({ appearance }) => appearance);
  return (
    <>
      <RadioList
        label={t('settings.appearance.colours')}
        options={settingsSchema.shape.appearance.options.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={chosen}
        onChange={(appearance) => settings.update({ appearance })}
      />
      <Text variant="caption" color="muted">
        {t('settings.appearance.hint')}
      </Text>
      <NightControls />
    </>
  );
}
