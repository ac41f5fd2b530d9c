import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../src/hooks/useServices';
import { space } from '../../src/theme';
import { Pill } from '../../src/ui';
import type { Link } from '../browser/link';
import { network } from '../browser/network';
import { requestFuelUsed, runTankLow } from '../browser/tankPresets';
import { chooseLiveTiles, liveTilesChosen } from '../browser/tiles';
import { TIME_RATES } from '../simulator/feed';
import { HelmForm } from './HelmForm';

/** Up the Solent, before a south-westerly. */
const DRAG_COURSE_DEG = 60;
const DRAG_SPEED_KN = 2;

type Props = { link: Link };

type ToggleProps = { label: string; on: boolean; onChange: (on: boolean) => void };

function Toggle({ label, on, onChange }: ToggleProps): ReactNode {
  return (
    <Pill
      label={label}
      checked={on}
      dot={on ? 'accent' : 'line'}
      color={on ? 'accent' : 'text'}
      onPress={() => onChange(!on)}
    />
  );
}

export function Controls({ link: { simulator, command } }: Props): ReactNode {
  const services = useServices();
  const { rate, silent, sailing, followsRoute, gpsLost } = useStore(
    simulator,
    useShallow(({ status }) => ({
      rate: status.rate,
      silent: status.silent,
      sailing: status.yacht !== null,
      followsRoute: Boolean(status.yacht?.followsRoute),
      gpsLost: Boolean(status.yacht?.gpsLost),
    })),
  );
  const { offline } = useStore(network);

  function dragAnchor(): void {
    if (!services.anchor.state.getState().point) services.anchor.start();
    command({ type: 'course', cogDeg: DRAG_COURSE_DEG });
    command({ type: 'speed', sogKn: DRAG_SPEED_KN });
  }

  return (
    <>
      <View style={styles.pills}>
        {sailing && (
          <>
            <Pill
              label="Collision course"
              icon="ferry"
              onPress={() => command({ type: 'collision' })}
            />
            <Pill label="972 beacon" icon="lifebuoy" onPress={() => command({ type: 'beacon' })} />
            <Pill label="Dragging anchor" icon="anchor" onPress={dragAnchor} />
          </>
        )}
        <Pill label="Low tank" icon="gauge-low" onPress={() => runTankLow(services)} />
        <Pill label="50 L used" icon="gas-station" onPress={() => requestFuelUsed(services)} />
        {sailing && (
          <Toggle
            label="GPS loss"
            on={gpsLost}
            onChange={(on) => command({ type: 'gpsLost', on })}
          />
        )}
        <Toggle
          label="Gateway silence"
          on={silent}
          onChange={(on) => command({ type: 'silent', on })}
        />
        <Toggle label="Offline" on={offline} onChange={(on) => network.setState({ offline: on })} />
      </View>
      <View style={styles.pills}>
        {TIME_RATES.map((choice) => (
          <Toggle
            key={choice}
            label={`Time ×${choice}`}
            on={choice === rate}
            onChange={() => command({ type: 'rate', rate: choice })}
          />
        ))}
        {sailing && (
          <Toggle
            label="Sail the demo route"
            on={followsRoute}
            onChange={(on) => command({ type: 'followRoute', on })}
          />
        )}
        <Toggle label="Live tiles" on={liveTilesChosen()} onChange={chooseLiveTiles} />
        <Pill label="Start again" icon="restart" onPress={() => command({ type: 'restart' })} />
      </View>
      {sailing && <HelmForm command={command} />}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
