import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import { Card, Note } from '../../ui';
import { TargetHead } from '../ais/TargetHead';
import { TargetRow } from '../ais/TargetRow';
import { useWatchSummary } from '../ais/useWatchSummary';
import { PositionDetails } from '../cockpit/PositionDetails';
import type { HubEntry } from './Hub';
import { HubRow } from './HubRow';
import { DISTRESS_ENTRY, MOB_ENTRY } from './rescueEntries';

const GRAVEST_TARGETS = 6;

function AisLink(): ReactNode {
  const { t } = useWording();
  const { openAis } = useShortcuts();
  const { status, summary } = useWatchSummary();
  return (
    <HubRow
      icon="radar"
      title={t('ais.title')}
      subtitle={status === 'connected' ? summary : t(`ais.gateway.${status}`)}
      troubled={status === 'lost'}
      onPress={openAis}
    />
  );
}

function GravestTargets(): ReactNode {
  const { t } = useWording();
  const { openTarget } = useShortcuts();
  const { gateway, lookout } = useServices();
  const { status } = useStore(gateway.state);
  const { targets } = useStore(lookout.state);
  if (targets.length === 0) return <Note text={t(`ais.empty.${status}.text`)} />;
  return (
    <Card list>
      <TargetHead />
      {targets.slice(0, GRAVEST_TARGETS).map((target) => (
        <TargetRow
          key={target.mmsi}
          target={target}
          selected={false}
          onPress={() => openTarget(target.mmsi)}
        />
      ))}
    </Card>
  );
}

function PositionLink(): ReactNode {
  const { t, format } = useWording();
  const { openPosition } = useShortcuts();
  const position = useStore(useServices().position.state, ({ fix, live }) =>
    live ? format.position(fix) : null,
  );
  return (
    <HubRow
      icon="crosshairs-gps"
      title={t('common.position')}
      subtitle={position ?? t('cockpit.position.none')}
      troubled={position === null}
      onPress={openPosition}
    />
  );
}

export const SAFETY_ENTRIES: HubEntry[] = [
  MOB_ENTRY,
  { Link: AisLink, Glimpse: GravestTargets },
  DISTRESS_ENTRY,
  { Link: PositionLink, Glimpse: PositionDetails },
];
