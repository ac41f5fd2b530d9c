import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { alarmText } from '../../../presenters/alarmText';
import { figureStyles, space, useTheme } from '../../../theme';
import { Button, Icon, Text, Touchable } from '../../../ui';
import { useTargetActions } from '../../ais/useTargetActions';
import { useRemedy } from './useRemedy';

/** On a lower phone, large figures under a long text would leave nothing of the chart. */
const LARGE_FIGURES_FROM_HEIGHT = 700;

/** The most urgent alarm that nobody has acknowledged. */
export function AlarmBanner(): ReactNode {
  const wording = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { navigation, split } = useLayout();
  const { height } = useWindowDimensions();
  const { alarms } = useServices();
  const [alarm, ...waiting] = useStore(alarms.state).alarms.filter((each) => !each.acknowledged);
  const text = alarm ? alarmText(alarm, wording) : null;
  const title = text?.title;
  const remedy = useRemedy(alarm?.cause);
  const { hasChart, showOnChart } = useTargetActions();

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!text) return null;
  const roomy = navigation === 'rail' && split;
  const cramped = navigation === 'tabBar' && height < LARGE_FIGURES_FROM_HEIGHT;
  const ground = {
    backgroundColor: colors.alarm,
    paddingLeft: insets.left + (roomy ? space.lg : space.md),
    paddingRight: insets.right + (roomy ? space.md : space.sm),
  };
  const { cause } = alarm;
  const words = (
    <>
      <View style={styles.fact}>
        {/* The figures stay outside the alert, or it would be read out anew every second. */}
        <Text role="alert" variant={navigation === 'rail' ? 'heading' : 'strong'} color="onAlarm">
          {text.title}
        </Text>
        {text.where ? (
          <Text variant={navigation === 'rail' ? 'strong' : 'caption'} color="onAlarm">
            {text.where}
          </Text>
        ) : null}
      </View>
      <View style={[styles.figures, roomy && styles.roomy]}>
        {text.figures.map((figure, place) => (
          <Text
            key={place}
            variant="captionStrong"
            color="onAlarm"
            style={!cramped && figureStyles[roomy ? 'md' : 'xs']}
          >
            {figure}
          </Text>
        ))}
        {waiting.length > 0 && (
          <Text aria-live="polite" variant="captionStrong" color="onAlarm">
            {wording.t('shell.moreAlarms', { count: waiting.length })}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View testID="alarm-banner" style={[styles.banner, roomy && styles.roomy, ground]}>
      {navigation !== 'tabBar' && <Icon name="alert-outline" size="lg" color="onAlarm" />}
      {'mmsi' in cause && hasChart ? (
        <Touchable
          accessibilityHint={wording.t('ais.showOnChart')}
          onPress={() => showOnChart(cause.mmsi)}
          testID="alarm-subject"
          style={styles.words}
        >
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {/* Keyed, so that a press begun on one alarm cannot silence another that takes its place. */}
      <View key={alarm.key} style={[styles.buttons, navigation === 'tabBar' && styles.stacked]}>
        {remedy && (
          <Button
            {...remedy}
            variant="onAlarm"
            testID="alarm-remedy"
            style={[styles.button, roomy && styles.roomyButton]}
          />
        )}
        <Button
          hurried
          variant="onAlarm"
          label={wording.t('shell.acknowledge')}
          onPress={() => alarms.acknowledge(alarm.key)}
          testID="alarm-acknowledge"
          style={[styles.button, styles.main, roomy && styles.roomyButton]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  fact: { maxWidth: '100%' },
  figures: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  roomy: { columnGap: space.lg },
  buttons: { maxWidth: '50%', flexDirection: 'row', columnGap: space.sm, rowGap: space.xs },
  // Acknowledge stays on top, where the finger is used to finding it.
  stacked: { flexDirection: 'column-reverse' },
  button: { flexShrink: 1, paddingHorizontal: space.sm },
  main: { borderWidth: 2 },
  roomyButton: { paddingHorizontal: space.xl },
});
