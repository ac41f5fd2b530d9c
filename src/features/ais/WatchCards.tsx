import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { STATIONARY_KN } from '../../lib/ais/approach';
import type { GatewayStatus } from '../../services/gateway';
import type { ColorName } from '../../theme';
import { Card, Dot, Note, Row, SwitchRow } from '../../ui';

const LIGHTS: Record<GatewayStatus, ColorName> = {
  unsupported: 'muted',
  off: 'muted',
  connecting: 'warning',
  connected: 'starboard',
  lost: 'port',
};

type Props = { onOpenSettings: () => void };

/** All that decides whether a ship can raise an alarm: gateway, limits, own fix, harbour mode. */
export function WatchCards({ onOpenSettings }: Props): ReactNode {
  const { t, format } = useWording();
  const { gateway, harbourMode, lookout, position, settings } = useServices();
  const { status } = useStore(gateway.state);
  const inHarbour = useStore(harbourMode.state, ({ on }) => on);
  const count = useStore(lookout.state, ({ targets }) => targets.length);
  const hasFix = useStore(position.state, ({ live }) => live);
  const { cpaNm, tcpaMin } = useStore(settings.state, ({ aisLimits }) => aisLimits);

  const summary = t('ais.summary', {
    count,
    distance: format.exact(cpaNm, 'distance').text,
    time: format.exact(tcpaMin, 'minutes').text,
  });

  return (
    <>
      <Card list>
        <Row
          testID="ais-gateway"
          leading={<Dot color={LIGHTS[status]} />}
          title={t(`ais.gateway.${status}`)}
          subtitle={status === 'lost' ? t('ais.retrying') : summary}
          onPress={onOpenSettings}
        />
      </Card>
      {count > 0 && !hasFix && <Note tone="warning" text={t('ais.noOwnFix')} />}
      <Card list>
        <SwitchRow
          title={t('ais.harbourMode.title')}
          subtitle={t('ais.harbourMode.text', { speed: format.speed(STATIONARY_KN).text })}
          value={inHarbour}
          onChange={harbourMode.set}
        />
      </Card>
    </>
  );
}
