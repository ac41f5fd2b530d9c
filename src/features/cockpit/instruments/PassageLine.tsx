import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { nextCourseDeg } from '../../../lib/route/guidance';
import { goToName } from '../../../presenters/placeNames';
import { passageProgress, passageTitle } from '../../../presenters/readouts';
import { MAX_FONT_SCALE, space } from '../../../theme';
import { Fitted, Icon, Text, Touchable } from '../../../ui';
import { useGoalDoubt } from '../useGoalDoubt';
import { NextCourse } from './NextCourse';
import { type InstrumentProps } from './props';
import { WarningSign } from './WarningSign';

/** Which leg the boat is on, or with no route, where the boat is. */
function useDetail(): string {
  const wording = useWording();
  const { t, format } = wording;
  const { helm, position } = useServices();
  const progress = useStore(helm.state, ({ passage, goTo, guidance }) => {
    if (goTo?.kind === 'place' && goTo.arrived) return t('cockpit.arrived');
    if (goTo && !guidance) return t('cockpit.progress.joining');
    if (goTo) return t(goTo.kind === 'place' ? 'marks.direct' : 'distress.direct');
    return passage && passageProgress(passage, wording);
  });
  return useStore(
    position.state,
    ({ fix, live }) => progress ?? (live ? format.position(fix) : t('cockpit.position.none')),
  );
}

/** Names the waypoint, in full however long, or offers to choose a route. */
export function PassageLine({ large, onPress }: InstrumentProps): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { helm } = useServices();
  const title = useStore(helm.state, ({ passage, goTo }) =>
    goTo ? goToName(goTo, wording) : passage && passageTitle(passage),
  );
  const titleColor = useStore(helm.state, ({ goTo }) =>
    goTo && goTo.kind !== 'place' ? 'port' : 'text',
  );
  const nextDeg = useStore(helm.state, ({ passage, goTo }) =>
    passage && !goTo ? nextCourseDeg(passage) : null,
  );
  const next = nextDeg === null ? null : format.bearing(nextDeg);
  const doubt = useGoalDoubt();
  const usual = useDetail();
  const detail = doubt ?? usual;
  const spoken = [
    title ? t('cockpit.routeDetails', { name: title }) : t('cockpit.chooseRoute'),
    detail,
    next && `${t('settings.help.terms.next.name')}, ${next.spoken}`,
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join('. ')}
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
        {next && <NextCourse course={next} />}
        <View style={next ? styles.restOfLine : styles.ownLine}>
          <Fitted>
            {doubt && <WarningSign color="warning" />}
            <Text
              variant={doubt ? 'captionStrong' : 'caption'}
              color={doubt ? 'warning' : 'muted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.detail}
            >
              {detail}
            </Text>
          </Fitted>
        </View>
      </View>
      <Icon name={title ? 'chevron-up' : 'chevron-right'} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    paddingBottom: space.xs,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  wrapping: { maxWidth: '100%' },
  ownLine: { width: '100%' },
  // Where a long name pushes the next course down, the two share a line, so the bar stays as low.
  restOfLine: { flexGrow: 1, width: 120 },
  // Digits of one width, or a position would jitter.
  detail: { fontVariant: ['tabular-nums'] },
});
