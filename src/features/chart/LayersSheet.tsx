import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Card, RadioList, Row, Sheet, SwitchRow } from '../../ui';
import { StoreChartsRow } from './packs/StoreChartsRow';
import { StoreChartsSheet } from './packs/StoreChartsSheet';
import { useRouteInView } from './packs/useRouteInView';
import { useWindLayer } from './useWindLayer';

type Props = { withWind: boolean; onClose: () => void };

export function LayersSheet({ withWind, onClose }: Props): ReactNode {
  const { settings, tiles } = useServices();
  const { t } = useWording();
  const { chartLayer, seamarksOnSatellite, windOnChart } = useStore(settings.state);
  const setWindLayer = useWindLayer();
  const hasSatellite = tiles.templates.satellite !== null;
  const shown = hasSatellite ? chartLayer : 'base';
  const route = useRouteInView();
  const { openRoutes } = useOpenScreen();
  const [storing, setStoring] = useState(false);

  function chooseRoute(): void {
    onClose();
    openRoutes();
  }

  if (storing && route) return <StoreChartsSheet route={route} onClose={onClose} />;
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
      <Card list>
        {withWind && (
          <SwitchRow
            testID="wind-layer"
            icon="weather-windy"
            title={t('wind.title')}
            subtitle={t('wind.chart.hint')}
            value={windOnChart}
            onChange={setWindLayer}
          />
        )}
        {route ? (
          <StoreChartsRow route={route} onPress={() => setStoring(true)} />
        ) : (
          <Row
            icon="tray-arrow-down"
            title={t('packs.title')}
            subtitle={t('cockpit.chooseRoute')}
            onPress={chooseRoute}
          />
        )}
      </Card>
    </Sheet>
  );
}
