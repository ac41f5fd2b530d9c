import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { CHART_LAYERS, type ChartLayer } from '../../../../contract/charts';
import { useChartSources } from '../../../hooks/useChartSources';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useEnterAddress, useServer } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { hostOf } from '../../../lib/charts/address';
import { Card, EmptyState, Note, Row, Text } from '../../../ui';
import { PackRow } from './PackRow';
import { SourceSheet } from './SourceSheet';
import { useBars } from './useBars';

const ICONS = { base: 'map-outline', seamarks: 'lighthouse' } as const;

export function ChartSettings(): ReactNode {
  const { t } = useWording();
  const { openRoutes } = useOpenScreen();
  const { templates } = useChartSources();
  const { packs } = useStore(useServices().packs.state);
  const [editing, setEditing] = useState<ChartLayer | null>(null);
  const bars = useBars();
  const { hasServer } = useServer();
  const enterAddress = useEnterAddress();

  return (
    <>
      <Card list title={t('chart.sources')}>
        {CHART_LAYERS.map((layer) => (
          <Row
            key={layer}
            testID={`source-${layer}`}
            icon={ICONS[layer]}
            title={t(`chart.layers.${layer}`)}
            subtitle={hostOf(templates[layer]) ?? templates[layer]}
            onPress={() => setEditing(layer)}
          />
        ))}
      </Card>
      {bars.map((text) => (
        <Note key={text} tone="info" text={text} />
      ))}
      {!hasServer && <Note text={t('backend.address.noCharts')} action={enterAddress} />}
      {packs.length === 0 ? (
        <EmptyState
          icon="tray-arrow-down"
          title={t('packs.standing.none')}
          text={t('packs.list.emptyHint')}
          action={{ label: t('cockpit.chooseRoute'), onPress: openRoutes }}
        />
      ) : (
        <>
          <Card list title={t('packs.list.title')}>
            {packs.map((pack) => (
              <PackRow key={pack.routeId} pack={pack} />
            ))}
          </Card>
          <Text variant="caption" color="muted">
            {t('packs.list.hint')}
          </Text>
        </>
      )}
      {editing && <SourceSheet layer={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
