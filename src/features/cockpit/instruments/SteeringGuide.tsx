import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space, useTheme } from '../../../theme';
import { Figure, Fitted, Touchable } from '../../../ui';
import { RAISED } from './Instrument';
import { Legend } from './Legend';
import type { InstrumentProps } from './props';
import { SteeringScale } from './SteeringScale';

const ARROWS = { port: '0,2 3,0 3,4', starboard: '3,2 0,0 0,4' };

/** The course correction. Colour, arrow and word each tell the side on their own. */
export function SteeringGuide({ large, onPress }: InstrumentProps): ReactNode {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const correction = useStore(
    useServices().helm.state,
    useShallow(({ guidance }) => guidance?.correction ?? null),
  );
  const side = correction?.side;
  const angle = format.angle(correction && correction.deg);
  const color = side === 'onCourse' ? 'text' : (side ?? 'muted');
  const spoken =
    side === 'port' || side === 'starboard'
      ? t(`cockpit.steerSpoken.${side}`, { angle: angle.spoken })
      : t(side ? 'cockpit.steer.onCourse' : 'units.unknown');

  function arrow(towards: keyof typeof ARROWS): ReactNode {
    const unit = large ? 12 : 7;
    return (
      <Svg width={3 * unit} height={4 * unit} viewBox="0 0 3 4" style={styles[towards]}>
        <Polygon points={ARROWS[towards]} fill={colors[towards === side ? towards : 'line']} />
      </Svg>
    );
  }

  return (
    <Touchable
      aria-label={`${t('settings.help.terms.steer.name')}, ${spoken}`}
      onPress={onPress}
      testID="helm-steer"
      style={[styles.guide, large && [styles.large, { borderColor: colors.line }]]}
    >
      <View>
        <Legend
          centred
          text={t(`cockpit.steer.${side ?? 'idle'}`)}
          variant="largeLabel"
          color={color}
        />
        <View style={RAISED}>
          <Fitted centred>
            {arrow('port')}
            <Figure value={angle.text} size={large ? 'giant' : 'xxl'} color={color} />
            {arrow('starboard')}
          </Fitted>
        </View>
      </View>
      <SteeringScale correction={correction} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, justifyContent: 'space-between', paddingRight: space.md },
  large: { paddingLeft: space.lg, paddingRight: space.lg, borderLeftWidth: 1 },
  port: { marginRight: space.xs },
  starboard: { marginLeft: space.xs },
});
