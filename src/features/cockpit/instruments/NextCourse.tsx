import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import type { Quantity } from '../../../i18n/format/quantity';
import { MAX_FONT_SCALE, space } from '../../../theme';
import { Figure, Text } from '../../../ui';

type Props = { course: Quantity };

/** "then 246°", after the waypoint's name. */
export function NextCourse({ course }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.course}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('cockpit.nextCourse')}
      </Text>
      <Figure value={course.value} size="xs" testID="helm-next" />
    </View>
  );
}

const styles = StyleSheet.create({
  course: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, marginTop: -space.xs },
});
