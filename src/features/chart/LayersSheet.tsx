import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Card, RadioList, Sheet, SwitchRow } from '../../ui';

type Props = { onClose: () => void };

export function LayersSheet({ onClose }: Props): ReactNode {
  const { settings, tiles } = useServices();
  const { t } = useWording();
  const { chartLayer, seamarksOnSatellite } = useStore(settings.state);
  const hasSatellite = tiles.templates.satellite !== null;
  const shown = hasSatellite ? chartLayer : 'base';
  return (
    <Sheet title={t('chart.layers.title')} onClose={onClose}>
      <RadioList<typeof chartLayer>
        label={t('chart.layers.title')}
        value={shown}
        onChange={(layer) => settings.update({ chartLayer: layer })}
        options={[
          {
            value: 'base',
            icon: 'map-outline',
            label: t('chart.layers.base'),
            subtitle: t('chart.layers.baseHint'),
          },
          {
            value: 'satellite',
            icon: 'satellite-variant',
            label: t('chart.layers.satellite'),
            subtitle: t(hasSatellite ? 'chart.layers.satelliteHint' : 'chart.layers.noToken'),
            disabled: !hasSatellite,
          },
        ]}
      />
      {shown === 'satellite' && (
        <Card list>
          <SwitchRow
            icon="lighthouse"
            title={t('chart.layers.seamarks')}
            value={seamarksOnSatellite}
            onChange={(on) => settings.update({ seamarksOnSatellite: on })}
          />
        </Card>
      )}
    </Sheet>
  );
}
