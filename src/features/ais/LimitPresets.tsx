import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { AIS_PRESETS } from '../../lib/settings';
import { Segmented } from '../../ui';

const NAMES = Object.keys(AIS_PRESETS) as (keyof typeof AIS_PRESETS)[];

/** None is chosen while the skipper has limits of their own. */
export function LimitPresets(): ReactNode {
  const { t } = useWording();
  const { settings } = useServices();
  const limits = useStore(settings.state, ({ aisLimits }) => aisLimits);
  return (
    <Segmented
      label={t('ais.settings.alarm')}
      options={NAMES.map((name) => ({ value: name, label: t(`ais.presets.${name}`) }))}
      value={NAMES.find((name) => shallow(AIS_PRESETS[name], limits))}
      onChange={(name) => name && settings.update({ aisLimits: AIS_PRESETS[name] })}
    />
  );
}
