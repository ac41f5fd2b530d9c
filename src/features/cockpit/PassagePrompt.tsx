import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { space, widths } from '../../theme';
import { Button, Card, Columns, Text } from '../../ui';
import { useEndTrack } from './useEndTrack';

type Answer = Pick<ComponentProps<typeof Button>, 'label' | 'onPress'>;

type Props = {
  title: string;
  text: string | null;
  main: Answer;
  other: Answer | null;
  testID: string;
};

function Prompt({ title, text, main, other, testID }: Props): ReactNode {
  return (
    <View style={styles.place}>
      <Card testID={testID} style={styles.card}>
        <View role="alert">
          <Text variant="strong">{title}</Text>
          {text !== null && (
            <Text variant="caption" color="muted">
              {text}
            </Text>
          )}
        </View>
        <Columns minWidth={96}>
          {other && <Button {...other} hurried variant="secondary" style={styles.answer} />}
          <Button {...main} hurried style={styles.answer} />
        </Columns>
      </Card>
    </View>
  );
}

/** What the route asks of the skipper. It lies on the chart, since a sheet would hide the figures. */
export function PassagePrompt(): ReactNode {
  const { t } = useWording();
  const { helm, recorder } = useServices();
  const endTrack = useEndTrack();
  const offer = useStore(helm.state, (state) => state.offer);
  const arrived = useStore(
    helm.state,
    ({ passage, goTo }) => !goTo && passage?.stage === 'arrived',
  );
  const recording = useStore(recorder.state, ({ track }) => track !== null);

  if (offer) {
    return (
      <Prompt
        title={t('cockpit.offer.title', { name: offer.name })}
        text={t('cockpit.offer.text')}
        main={{ label: t('cockpit.offer.accept'), onPress: () => helm.step(1) }}
        other={{ label: t('cockpit.offer.decline'), onPress: helm.declineOffer }}
        testID="helm-offer"
      />
    );
  }
  if (!arrived) return null;
  return (
    <Prompt
      title={t('cockpit.arrived')}
      text={recording ? t('cockpit.track.goesOn') : null}
      main={{ label: t('common.done'), onPress: helm.stop }}
      other={recording ? { label: t('cockpit.track.end'), onPress: endTrack } : null}
      testID="helm-arrived"
    />
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    // Clear of the chart's attribution, which must stay in view.
    bottom: space.xxl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: widths.sidePane, padding: space.md, gap: space.sm },
  answer: { flexGrow: 1, paddingHorizontal: space.sm },
});
