import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { alarmText } from '../../i18n/alarmText';
import { figureStyles, space, useTheme } from '../../theme';
import { Button, Icon, Text } from '../../ui';

/** The most urgent alarm that nobody has acknowledged. */
export function AlarmBanner(): ReactNode {
  const wording = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { navigation, split } = useLayout();
  const { alarms } = useServices();
  const [alarm, ...waiting] = useStore(alarms.state).alarms.filter((each) => !each.acknowledged);
  const text = alarm ? alarmText(alarm, wording) : null;
  const title = text?.title;

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!text) return null;
  const roomy = navigation === 'rail' && split;
  const ground = {
    backgroundColor: colors.alarm,
    paddingLeft: insets.left + (roomy ? space.lg : space.md),
    paddingRight: insets.right + (roomy ? space.md : space.sm),
  };
  return (
    <View testID="alarm-banner" style={[styles.banner, roomy && styles.roomy, ground]}>
      {navigation !== 'tabBar' && <Icon name="alert-outline" size="lg" color="onAlarm" />}
      <View style={styles.words}>
        {/* The figures stay outside the alert, or it would be read out anew every second. */}
        <View role="alert" style={styles.fact}>
          <Text variant={navigation === 'rail' ? 'heading' : 'strong'} color="onAlarm">
            {text.title}
          </Text>
          {waiting.length > 0 && (
            <Text variant="caption" color="onAlarm">
              {wording.t('shell.moreAlarms', { count: waiting.length })}
            </Text>
          )}
        </View>
        <View style={[styles.figures, roomy && styles.roomy]}>
          {text.figures.map((figure, place) => (
            <Text key={place} color="onAlarm" style={figureStyles[roomy ? 'md' : 'xs']}>
              {figure}
            </Text>
          ))}
        </View>
      </View>
      {/* Keyed, so that a press begun on one alarm cannot silence another that takes its place. */}
      <Button
        key={alarm.key}
        hurried
        variant="onAlarm"
        label={wording.t('shell.acknowledge')}
        onPress={() => alarms.acknowledge(alarm.key)}
        testID="alarm-acknowledge"
        style={[styles.button, roomy && styles.roomyButton]}
      />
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
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  fact: { maxWidth: '100%' },
  figures: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  roomy: { columnGap: space.lg },
  button: { maxWidth: '50%', paddingHorizontal: space.sm, borderWidth: 2 },
  roomyButton: { paddingHorizontal: space.xl },
});
