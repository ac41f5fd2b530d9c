import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../theme';
import { Icon, Text, Touchable } from '../../../ui';
import type { Notice } from './useNotices';

type Props = { notice: Notice };

export function NoticeStrip({ notice }: Props): ReactNode {
  const { id, icon, color, title, detail, actionIcon, onPress } = notice;
  return (
    <Touchable onPress={onPress} testID={`notice-${id}`} style={styles.strip}>
      <Icon name={icon} size="sm" color={color} />
      <View style={styles.words}>
        <Text variant="captionStrong" color={color}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <Icon name={actionIcon} size="sm" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
