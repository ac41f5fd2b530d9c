import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { isPoor } from '../../lib/fix';
import { accuracyReadout } from '../../presenters/readouts';
import { figureStyles } from '../../theme';
import { Card, Columns, Figure, Note, Row, Text } from '../../ui';
import { useAccessAdvice } from './useAccessAdvice';

export function PositionDetails(): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { fix, live } = useStore(useServices().position.state);
  const advice = useAccessAdvice();
  const now = useNow();
  const poor = fix !== null && isPoor(fix);
  return (
    <>
      {fix && (
        <>
          <Card title={t(live ? 'cockpit.position.present' : 'cockpit.position.lastKnown')}>
            <Text selectable style={figureStyles.sm}>
              {format.position(fix)}
            </Text>
            <Columns minWidth={120}>
              <Figure
                label={t('settings.help.terms.gps.name')}
                {...accuracyReadout(fix, wording)}
                color={poor ? 'warning' : undefined}
              />
              <Figure
                label={t('cockpit.position.age')}
                {...format.duration(now - fix.t)}
                color={live ? undefined : 'port'}
              />
            </Columns>
            {poor && live && (
              <Note
                tone="warning"
                text={t('cockpit.position.poor', { distance: format.length(fix.accuracyM).text })}
              />
            )}
          </Card>
          <Card list title={t('cockpit.position.source')}>
            <Row
              icon={fix.source === 'gateway' ? 'router-wireless' : 'crosshairs-gps'}
              title={t(`cockpit.position.${fix.source}.name`)}
              subtitle={t(`cockpit.position.${fix.source}.note`)}
            />
          </Card>
        </>
      )}
      {advice && <Note {...advice} />}
    </>
  );
}
