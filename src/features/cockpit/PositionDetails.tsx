import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { figureStyles } from '../../theme';
import { Card, Columns, Figure, Note, Row, Text } from '../../ui';
import { accuracyReadout } from './readouts';

/** What stands between this device and a position, and the way to mend it. */
function AccessNote(): ReactNode {
  const { t } = useWording();
  const { state, request, openSettings } = useServices().position;
  const { access, live } = useStore(state);
  switch (access) {
    case 'granted':
      return !live && <Note tone="warning" text={t('cockpit.position.searching')} />;
    case 'unasked':
      return (
        <Note
          text={t('cockpit.position.unasked')}
          action={{ label: t('firstRun.location.allow'), onPress: () => void request() }}
        />
      );
    case 'denied':
      return openSettings ? (
        <Note
          tone="warning"
          text={t('cockpit.position.deniedOnDevice')}
          action={{ label: t('cockpit.position.openSettings'), onPress: openSettings }}
        />
      ) : (
        <Note tone="warning" text={t('cockpit.position.deniedInBrowser')} />
      );
  }
}

export function PositionDetails(): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { fix, live } = useStore(useServices().position.state);
  const now = useNow();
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
              />
              <Figure
                label={t('cockpit.position.age')}
                {...format.duration(now - fix.t)}
                color={live ? undefined : 'port'}
              />
            </Columns>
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
      <AccessNote />
    </>
  );
}
