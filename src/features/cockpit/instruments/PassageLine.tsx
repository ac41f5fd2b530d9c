import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { goToName } from '../../../i18n/placeNames';
import { MAX_FONT_SCALE, space } from '../../../theme';
import { Icon, Text, Touchable } from '../../../ui';
import { passageProgress, passageTitle } from '../readouts';
import { type InstrumentProps } from './props';

/** The leg and how far the boat is off it, or with no route, where the boat is. */
function useDetail(): string {
  const wording = useWording();
  const { t, format } = wording;
  const { helm, position } = useServices();
  const progress = useStore(helm.state, ({ passage, goTo, guidance }) => {
    const xte = guidance && `XTE\u00a0${format.distance(Math.abs(guidance.crossTrackNm)).text}`;
    if (goTo?.kind === 'place' && goTo.arrived) return t('cockpit.arrived');
    if (goTo && !guidance) return t('cockpit.progress.joining');
    if (goTo) return goTo.kind === 'place' ? joined(t('marks.direct'), xte) : t('distress.direct');
    return passage && joined(passageProgress(passage, wording), xte);
  });
  return useStore(
    position.state,
    ({ fix, live }) => progress ?? (live ? format.position(fix) : t('cockpit.position.none')),
  );
}

/** Names the waypoint, in full however long, or offers to choose a route. */
export function PassageLine({ large, onPress }: InstrumentProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { helm } = useServices();
  const title = useStore(helm.state, ({ passage, goTo }) =>
    goTo ? goToName(goTo, wording) : passage && passageTitle(passage),
  );
  const titleColor = useStore(helm.state, ({ goTo }) =>
    goTo && goTo.kind !== 'place' ? 'port' : 'text',
  );
  const detail = useDetail();
  return (
    <Touchable
      aria-label={`${title ? t('cockpit.routeDetails', { name: title }) : t('cockpit.chooseRoute')}. ${detail}`}
      onPress={onPress}
      testID="helm-route"
      style={styles.line}
    >
      <View style={styles.words}>
        <Text
          testID="helm-waypoint"
          variant={large ? 'heading' : 'strong'}
          color={title ? titleColor : 'accent'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.wrapping}
        >
          {title ?? t('cockpit.chooseRoute')}
        </Text>
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.detail, large ? styles.wrapping : styles.ownLine]}
        >
          {detail}
        </Text>
      </View>
      <Icon name={title ? 'chevron-up' : 'chevron-right'} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  wrapping: { maxWidth: '100%' },
  ownLine: { width: '100%' },
  // Digits of one width, or a line that only just fits would wrap and unwrap with the figure.
  detail: { fontVariant: ['tabular-nums'] },
});
