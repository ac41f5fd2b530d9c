import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useLayout } from '../../hooks/useLayout';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { depthReadout } from '../../presenters/readouts';
import { Fitted, Pill } from '../../ui';
import { useAisSummary } from '../ais/useAisSummary';
import { PillRoom } from '../chart/ChartControls';
import { ShownTripPill } from '../logbook/trips/ShownTripPill';
import { useLogManoeuvre } from '../logbook/useLogManoeuvre';
import { AnchorPill } from '../safety/anchor/AnchorPill';

type Props = { brief: boolean };

function AisPill(): ReactNode {
  const { t, format } = useWording();
  const { openAis } = useOpenScreen();
  const { status, count, light, summary } = useAisSummary();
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

/** Always named, and never red: a bare distance beside the AIS pill would read as a CPA. */
function TrackPill({ brief }: Props): ReactNode {
  const { t, format } = useWording();
  const { track, distanceNm } = useStore(useServices().recorder.state);
  const { openLogbook } = useOpenScreen();
  if (!track) return null;
  const { text, spoken } = format.distance(distanceNm, 1);
  return (
    <Pill
      label={t('cockpit.track.pill', { distance: text })}
      spokenLabel={t('cockpit.track.pill', { distance: spoken })}
      icon={brief ? undefined : 'map-marker-path'}
      onPress={openLogbook}
      testID="pill-track"
    />
  );
}

function EnginePill({ brief }: Props): ReactNode {
  const { t } = useWording();
  const { fuel } = useServices();
  const log = useLogManoeuvre('cockpit');
  const running = useStore(fuel.state, ({ engineRunning }) => engineRunning);
  const words = running ? 'cockpit.engineOn' : 'cockpit.engineOff';
  return (
    <Pill
      label={t(brief ? `${words}.brief` : `${words}.full`)}
      spokenLabel={t(`${words}.full`)}
      icon={running ? 'engine-outline' : 'engine-off-outline'}
      color={running ? 'text' : 'muted'}
      checked={running}
      onPress={() => log(running ? 'engineOff' : 'engineOn')}
      testID="pill-engine"
    />
  );
}

function HarbourPill({ bare }: { bare: boolean }): ReactNode {
  const { t } = useWording();
  const { openAis } = useOpenScreen();
  return (
    <Pill
      label={t('ais.harbourMode.title')}
      bare={bare}
      icon="bell-sleep-outline"
      color="warning"
      onPress={openAis}
      testID="pill-harbour"
    />
  );
}

function DepthPill({ brief }: Props): ReactNode {
  const wording = useWording();
  const { depth } = useStore(useServices().sounder.state);
  if (!depth) return null;
  const { value, unit, spoken } = depthReadout(depth, wording);
  return (
    <View style={styles.restOfLine}>
      <Fitted>
        <Pill
          figure={value}
          label={unit}
          spokenLabel={`${wording.t('settings.help.terms.depth.name')}, ${spoken}`}
          icon={brief ? undefined : 'arrow-collapse-down'}
          testID="pill-depth"
        />
      </Fitted>
    </View>
  );
}

export function StatusPills(): ReactNode {
  const brief = useLayout().navigation !== 'rail';
  const room = use(PillRoom);
  const { harbourMode, anchor } = useServices();
  const inHarbour = useStore(harbourMode.state, ({ on }) => on);
  const anchored = useStore(anchor.state, ({ point }) => point !== null);
  const crowded = room === 'small' && (inHarbour || anchored);
  if (room === 'strip') return <DepthPill brief />;
  return (
    <>
      <AisPill />
      {!crowded && <TrackPill brief={brief} />}
      <EnginePill brief={brief} />
      <AnchorPill />
      {inHarbour && <HarbourPill bare={crowded} />}
      <ShownTripPill />
      {/* Last, so that a sounder that comes and goes moves no other pill from under a finger. */}
      <DepthPill brief={brief} />
    </>
  );
}

const styles = StyleSheet.create({
  // The longest pill shrinks a little before it takes another line from a small chart.
  restOfLine: { flexGrow: 1, width: 148, pointerEvents: 'none' },
});
