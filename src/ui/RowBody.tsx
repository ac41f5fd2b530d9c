import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, touch, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type RowContent = {
  title: string;
  subtitle?: string;
  /** Under the words, where it takes no width from them. */
  badge?: ReactNode;
  icon?: IconName;
  /** In place of an icon: a dot, a thumbnail, a symbol. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Colours the title and the icon. */
  color?: ColorName;
  disabled?: boolean;
  'aria-expanded'?: boolean;
  testID?: string;
};

type Props = RowContent &
  Partial<Pick<ComponentProps<typeof Touchable>, 'onPress' | 'role' | 'aria-checked'>> & {
    /** A button follows, which brings its own margin. */
    flushEnd?: boolean;
  };

/** The line that plain rows, switches, radio buttons and menu items share. */
export function RowBody({
  title,
  subtitle,
  badge,
  icon,
  leading,
  trailing,
  color,
  flushEnd,
  onPress,
  ...rest
}: Props): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'muted'} />}
      {leading}
      <View style={styles.words}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {badge}
      </View>
      {trailing}
    </>
  );
  const style = [styles.row, flushEnd && styles.flushEnd];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID={rest.testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.hurried,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  flushEnd: { paddingRight: 0 },
  words: { flex: 1 },
});
