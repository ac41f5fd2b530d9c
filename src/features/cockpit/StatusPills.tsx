import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import { Pill } from '../../ui';
import { useWatchSummary } from '../ais/useWatchSummary';
import { AnchorPill } from '../anchor/AnchorPill';
import { useSetEngine } from '../fuel/useSetEngine';
import { ShownTripPill } from '../trips/ShownTripPill';

type Props = { brief: boolean };

function AisPill(): ReactNode {
  const { t, format } = useWording();
  const { openAis } = useShortcuts();
  const { status, count, light, summary } = useWatchSummary();
  if (status === 'unsupported') return null;
  return (
    <Pill
      label={status === 'connected' ? `AIS ${format.number(count)}` : t(`cockpit.ais.${status}`)}
      spokenLabel={`AIS, ${status === 'connected' ? summary : t(`ais.gateway.${status}`)}`}
      dot={light}
      onPress={openAis}
      testID="pill-ais"
    />
  );
}

function TrackPill({ brief }: Props): ReactNode {
  const { t, format } = useWording();
  const { track, distanceNm } = useStore(useServices().recorder.state);
  const { openLogbook } = useShortcuts();
  if (!track) return null;
  const { text, spoken } = format.distance(distanceNm, 1);
  return (
    <Pill
      label={brief ? text : t('cockpit.track.pill', { distance: text })}
      spokenLabel={t('cockpit.track.pill', { distance: spoken })}
      dot="port"
      onPress={openLogbook}
      testID="pill-track"
    />
  );
}

function EnginePill({ brief }: Props): ReactNode {
  const { t } = useWording();
  const { fuel } = useServices();
  const setEngine = useSetEngine();
  const running = useStore(fuel.state, ({ engineRunning }) => engineRunning);
  const words = running ? 'cockpit.engineOn' : 'cockpit.engineOff';
  return (
    <Pill
      label={t(brief ? `${words}.brief` : `${words}.full`)}
      spokenLabel={t(`${words}.full`)}
      icon={running ? 'engine-outline' : 'engine-off-outline'}
      color={running ? 'text' : 'muted'}
      checked={running}
      onPress={() => setEngine(!running)}
      testID="pill-engine"
    />
  );
}

function HarbourPill(): ReactNode {
  const { t } = useWording();
  const { openAis } = useShortcuts();
  const on = useStore(useServices().harbourMode.state, (state) => state.on);
  if (!on) return null;
  return (
    <Pill
      label={t('ais.harbourMode.title')}
      icon="bell-sleep-outline"
      color="warning"
      onPress={openAis}
      testID="pill-harbour"
    />
  );
}

export function StatusPills(): ReactNode {
  const brief = useLayout().navigation !== 'rail';
  return (
    <>
      <AisPill />
      <TrackPill brief={brief} />
      <EnginePill brief={brief} />
      <AnchorPill />
      <HarbourPill />
      <ShownTripPill />
    </>
  );
}
