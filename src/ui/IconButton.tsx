import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, touch, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { memoButton } from './memoButton';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Gives it a ground of its own, for standing on the chart. */
  floating?: boolean;
  /** Makes it a switch, drawn in the accent colour while on. */
  checked?: boolean;
  /** Each of several quick taps counts. */
  immediate?: boolean;
  disabled?: boolean;
  testID?: string;
};

export const IconButton = memoButton(function IconButton({
  icon,
  label,
  floating,
  checked,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  // At night the accent is the text colour, so the border has to tell on from off.
  const ground = {
    backgroundColor: colors.surface,
    borderColor: checked ? colors.accent : colors.line,
  };
  return (
    <Touchable
      {...rest}
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      aria-label={label}
      style={[styles.button, floating && [styles.floating, ground]]}
    >
      <Icon name={icon} color={checked ? 'accent' : 'text'} />
    </Touchable>
  );
});

const FLOATING_SIZE = touch.normal + space.xs;

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  floating: { width: FLOATING_SIZE, height: FLOATING_SIZE, borderWidth: 1 },
});
