import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { whereText } from '../../presenters/whereText';
import { space, useTheme } from '../../theme';
import { Divider, IconButton, Text } from '../../ui';
import { ForgottenNote } from './ForgottenNote';
import { SteerToBeacon } from './SteerToBeacon';
import { TargetFacts } from './TargetFacts';
import { TargetFigures } from './TargetFigures';
import { TargetNotes } from './TargetNotes';
import { leadingWord, stationName, targetColor, targetName } from './targetWords';
import { useTarget } from './useTarget';

type Props = { mmsi: string; onClose: () => void };

/** The details beside the chart, which draws the encounter. What a helmsman needs comes first. */
export function TargetCard({ mmsi, onClose }: Props): ReactNode {
  const wording = useWording();
  const { colors } = useTheme();
  const target = useTarget(mmsi);
  const name = target ? targetName(target, wording) : stationName(mmsi, wording);
  const word = target && leadingWord(target, wording);
  const where = target && whereText(target, target.encounter?.passes ?? null, wording);

  return (
    <View
      role="dialog"
      aria-label={name}
      testID="target-card"
      style={[styles.card, { backgroundColor: colors.background }]}
    >
      <View style={styles.head}>
        <View style={styles.title}>
          <Text role="heading" aria-level={2} variant="strong">
            {name}
          </Text>
          {word && (
            <Text variant="captionStrong" color={targetColor(target)}>
              {word}
            </Text>
          )}
          {where && (
            <Text variant="caption" style={styles.where}>
              {where}
            </Text>
          )}
        </View>
        <IconButton icon="close" label={wording.t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        // A keyboard cannot otherwise scroll a body that holds only text.
        {...Platform.select({ web: { tabIndex: 0 as const } })}
        contentContainerStyle={styles.body}
      >
        {target ? (
          <>
            {target.kind === 'beacon' && target.position && (
              <SteerToBeacon mmsi={mmsi} onDone={onClose} />
            )}
            <TargetNotes target={target} />
            <TargetFigures target={target} />
            <Divider />
            <TargetFacts target={target} />
          </>
        ) : (
          <ForgottenNote mmsi={mmsi} onDone={onClose} />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  where: { width: '100%' },
  body: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
