import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { crossTrackReadout, type LegSide } from '../../../presenters/readouts';
import { MAX_FONT_SCALE, useTheme } from '../../../theme';
import { Text } from '../../../ui';
import { Instrument } from './Instrument';
import type { InstrumentProps } from './props';

const SKETCH = { port: { boatX: 6, legX: 16 }, starboard: { boatX: 14, legX: 4 } };

/** The boat beside its leg. Red, green and sideways arrows are left to the side to steer to. */
function Side({ side, large }: { side: LegSide; large: boolean }): ReactNode {
  const { t } = useWording();
  const { colors, chart } = useTheme();
  const { boatX, legX } = SKETCH[side];
  return (
    <>
      <Svg width={19} height={16} style={styles.sketch}>
        <Line x1={legX} x2={legX} y1={0} y2={16} stroke={chart.route} strokeWidth={3} />
        <Path d={`M${boatX} 2 l5 12 l-5 -3 l-5 3 z`} fill={colors.text} />
      </Svg>
      <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(`cockpit.offLeg.${side}.${large ? 'full' : 'brief'}`)}
      </Text>
    </>
  );
}

export function CrossTrack({ large, onPress }: InstrumentProps): ReactNode {
  const wording = useWording();
  const crossTrackNm = useStore(useServices().helm.state, ({ guidance, goTo }) =>
    // A rescue has no leg to keep to.
    guidance && (!goTo || goTo.kind === 'place') ? guidance.crossTrackNm : null,
  );
  const reading = crossTrackReadout(crossTrackNm, wording);
  return (
    <Instrument
      label="XTE"
      sign={reading.side && <Side side={reading.side} large={large} />}
      term={wording.t('settings.help.terms.xte.name')}
      reading={reading}
      size={large ? 'md' : 'sm'}
      onPress={onPress}
      testID="helm-xte"
    />
  );
}

const styles = StyleSheet.create({ sketch: { alignSelf: 'center' } });
