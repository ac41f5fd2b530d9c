import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Card, ConfirmSheet, SwitchRow } from '../../ui';
import { useEndTrack } from './useEndTrack';

export function EndTrackSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const { fuel } = useServices();
  const engineOn = useStore(fuel.state, ({ engineSwitch }) => engineSwitch);
  const [stopsEngine, setStopsEngine] = useState(true);
  const endTrack = useEndTrack();

  function end(): void {
    if (engineOn && stopsEngine) fuel.setEngine(false);
    endTrack();
  }

  return (
    <ConfirmSheet
      title={t('logbook.track.endQuestion')}
      text={t('logbook.track.endResult')}
      confirmLabel={t('cockpit.track.end')}
      onConfirm={end}
      onClose={onClose}
    >
      {engineOn && (
        <Card list>
          <SwitchRow
            icon="engine-off-outline"
            title={t('logbook.manoeuvre.engineOff')}
            subtitle={t('logbook.track.engineStillOn')}
            value={stopsEngine}
            onChange={setStopsEngine}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
