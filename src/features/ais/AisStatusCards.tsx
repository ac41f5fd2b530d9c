import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Card, Dot, Note, Row } from '../../ui';
import { useAisSummary } from './useAisSummary';

type Props = { onOpenSettings: () => void };

/** Whether a ship can raise an alarm: the gateway, the limits and the boat's own fix. */
export function AisStatusCards({ onOpenSettings }: Props): ReactNode {
  const { t } = useWording();
  const { status, light, count, summary } = useAisSummary();
  const hasFix = useStore(useServices().position.state, ({ live }) => live);

  return (
    <>
      <Card list>
        <Row
          testID="ais-gateway"
          leading={<Dot color={light} />}
          title={t(`ais.gateway.${status}`)}
          subtitle={status === 'lost' ? t('ais.retrying') : summary}
          onPress={onOpenSettings}
        />
      </Card>
      {count > 0 && !hasFix && <Note tone="warning" text={t('ais.noOwnFix')} />}
    </>
  );
}
