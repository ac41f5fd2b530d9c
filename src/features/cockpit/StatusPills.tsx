import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import { Pill, useToast } from '../../ui';
import { useWatchSummary } from '../ais/useWatchSummary';
import { AnchorPill } from '../anchor/AnchorPill';
import { TrackSheet } from './sheets/TrackSheet';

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
  const [open, setOpen] = useState(false);
  if (!track) return null;
  const { text, spoken } = format.distance(distanceNm, 1);
  return (
    <>
      <Pill
        label={brief ? text : t('cockpit.track.pill', { distance: text })}
        spokenLabel={t('cockpit.track.pill', { distance: spoken })}
        dot="port"
        onPress={() => setOpen(true)}
        testID="pill-track"
      />
      {open && <TrackSheet track={track} distanceNm={distanceNm} onClose={() => setOpen(false)} />}
    </>
  );
}

function EnginePill({ brief }: Props): ReactNode {
  const { t } = useWording();
  const { fuel } = useServices();
  const toast = useToast();
  const running = useStore(fuel.state, ({ engineRunning }) => engineRunning);
  const words = running ? 'cockpit.engineOn' : 'cockpit.engineOff';

  function toggle(): void {
    fuel.setEngine(!running);
    const overruled = running && fuel.state.getState().engineRunning;
    if (overruled) toast({ text: t('vessel.engine.makingWay'), atTop: true });
  }

  return (
    <Pill
      label={t(brief ? `${words}.brief` : `${words}.full`)}
      spokenLabel={t(`${words}.full`)}
      icon={running ? 'engine-outline' : 'engine-off-outline'}
      color={running ? 'text' : 'muted'}
      checked={running}
      onPress={toggle}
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
    </>
  );
}
