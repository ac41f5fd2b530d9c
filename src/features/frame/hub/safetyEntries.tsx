import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { Card, Note } from '../../../ui';
import { TargetHead } from '../../ais/TargetHead';
import { TargetRow } from '../../ais/TargetRow';
import { useAisSummary } from '../../ais/useAisSummary';
import { PositionDetails } from '../../cockpit/PositionDetails';
import { AnchorGlimpse } from '../../safety/anchor/AnchorGlimpse';
import { useSwing } from '../../safety/anchor/useSwing';
import { ChannelCard } from '../../safety/emergency/ChannelCard';
import type { HubEntry } from './Hub';
import { HubRow } from './HubRow';
import { DISTRESS_ENTRY, MOB_ENTRY } from './rescueEntries';

const GRAVEST_TARGETS = 6;

function AnchorLink(): ReactNode {
  const { t } = useWording();
  const { openAnchor } = useOpenScreen();
  const { standing, light } = useSwing();
  return (
    <HubRow
      icon="anchor"
      title={t('anchor.title')}
      subtitle={t(`anchor.standing.${standing}`)}
      troubled={light === 'port'}
      onPress={openAnchor}
    />
  );
}

function EmergencyLink(): ReactNode {
  const { t } = useWording();
  const { openEmergency } = useOpenScreen();
  return (
    <HubRow
      icon="radio-handheld"
      title={t('emergency.title')}
      subtitle={t('emergency.summary')}
      onPress={openEmergency}
    />
  );
}

function AisLink(): ReactNode {
  const { t } = useWording();
  const { openAis } = useOpenScreen();
  const { status, summary } = useAisSummary();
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
  const { openTarget } = useOpenScreen();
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
  const { openPosition } = useOpenScreen();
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

export const SAFETY_ENTRIES: HubEntry[][] = [
  [MOB_ENTRY, { Link: EmergencyLink, Glimpse: ChannelCard }],
  [{ Link: AisLink, Glimpse: GravestTargets }, DISTRESS_ENTRY],
  [
    { Link: AnchorLink, Glimpse: AnchorGlimpse },
    { Link: PositionLink, Glimpse: PositionDetails },
  ],
];
