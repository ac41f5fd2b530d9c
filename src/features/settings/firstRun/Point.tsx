import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../theme';
import { Icon, Text, type IconName } from '../../../ui';

type Props = { icon: IconName; title: string; text: string };

/** Something that the skipper should read, so in larger type than a row's subtitle. */
export function Point({ icon, title, text }: Props): ReactNode {
  return (
    <View style={styles.point}>
      <Icon name={icon} color="accent" />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text color="muted">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs },
});
