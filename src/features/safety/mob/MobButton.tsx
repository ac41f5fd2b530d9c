import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useLayout } from '../../../hooks/useLayout';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { MAX_FONT_SCALE, radius, space, touch, useTheme } from '../../../theme';
import { Fitted, Icon, Text } from '../../../ui';
import { HoldHint } from './HoldHint';
import { HoldRing } from './HoldRing';
import { useElapsed } from './useElapsed';
import { useHold } from './useHold';
import { useHoldHint } from './useHoldHint';

type Props = {
  large?: boolean;
  /** Replaces the hint's bubble, where that would cover words. */
  onTooShort?: () => void;
  testID?: string;
};

function Elapsed({ since }: { since: number }): ReactNode {
  return useElapsed(since);
}

/** A hold starts a MOB. While one runs, the button shows its clock and a tap opens its screen. */
export function MobButton({ large, onTooShort, testID = 'mob-hold' }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { mob } = useServices();
  const { openMob } = useOpenScreen();
  const { event } = useStore(mob.state);
  const inTabBar = useLayout().navigation === 'tabBar' && !large;
  const [hint, setHinting] = useHoldHint();
  const tooShort = onTooShort ?? ((): void => setHinting(true));

  function prepare(): () => void {
    const fall = mob.pinpoint();
    setHinting(false);
    return () => {
      mob.start(fall);
      openMob();
    };
  }

  const { progress, handlers } = useHold(prepare, event ? openMob : tooShort);
  return (
    <Pressable
      {...handlers}
      role="button"
      aria-label={t(event ? 'mob.open' : 'mob.holdLabel')}
      testID={testID}
      style={[styles.button, large && styles.large, { backgroundColor: colors.alarm }]}
    >
      <HoldRing progress={progress} above={!large} />
      <Icon name="lifebuoy" size={large ? 'lg' : 'md'} color="onAlarm" />
      <Fitted centred>
        <Text
          variant={large ? 'strong' : 'small'}
          color="onAlarm"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {event ? <Elapsed since={event.t} /> : t('mob.short')}
        </Text>
      </Fitted>
      {hint && !event && <HoldHint side={inTabBar ? 'above' : 'right'} text={hint} />}
    </Pressable>
  );
}

const SIZE = touch.hurried + space.xs;
const LARGE_SIZE = touch.hurried + space.xl;

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    // Its ring lies over its neighbours.
    zIndex: 1,
    // A browser would turn a moving or resting finger into a scroll or a selection.
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as object }),
  },
  large: { width: LARGE_SIZE, height: LARGE_SIZE },
});
