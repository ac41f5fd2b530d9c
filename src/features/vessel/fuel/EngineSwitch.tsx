import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { SwitchRow } from '../../../ui';

export function EngineSwitch(): ReactNode {
  const { t } = useWording();
  const { fuel } = useServices();
  const reason = useStore(fuel.state, ({ engineSwitch, engineRunning, ashore }) => {
    if (engineSwitch) return 'on';
    if (ashore) return 'ashore';
    return engineRunning ? 'makingWay' : 'off';
  });
  return (
    <SwitchRow
      icon="engine-outline"
      title={t('vessel.engine.title')}
      subtitle={t(`vessel.engine.${reason}`)}
      value={reason === 'on'}
      onChange={fuel.setEngine}
    />
  );
}
