import { createContext, useContext, useId, useState, type ReactNode, type Ref } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radius, space, textStyles, touch, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** What the Enter key does in the fields inside. */
export const SubmitForm = createContext<(() => void) | undefined>(undefined);

type Shared = { label: string; hint?: string } & Pick<TextInputProps, 'autoFocus' | 'testID'>;

export type FieldProps<Values extends FieldValues> = Shared & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

type Props = Shared &
  TextInputProps & {
    unit?: string;
    error?: string;
    ref?: Ref<TextInput>;
    /** Stands inside the field, in place of the label above it. */
    icon?: IconName;
    trailing?: ReactNode;
  };

/** The look of every field: its label above, its unit inside, and its error or hint below. */
export function Input({ label, hint, unit, error, icon, trailing, ...input }: Props): ReactNode {
  const { colors, palette } = useTheme();
  const submit = useContext(SubmitForm);
  const remarkId = useId();
  const [focused, setFocused] = useState(false);
  const edge = error ? colors.port : focused ? colors.accent : colors.muted;
  const remark = error ?? hint;

  return (
    <View style={styles.field}>
      {!icon && (
        <Text aria-hidden variant="captionStrong" color="muted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          icon && styles.withIcon,
          { backgroundColor: colors.surface, borderColor: edge },
          focused && { boxShadow: `inset 0 0 0 1px ${edge}` },
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          autoCorrect={false}
          autoComplete="off"
          {...input}
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          aria-describedby={remark && remarkId}
          accessibilityHint={remark}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={() => submit?.()}
          // Android's full-screen editor would hide an alarm.
          disableFullscreenUI
          keyboardAppearance={palette === 'day' ? 'light' : 'dark'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          style={[styles.input, input.multiline && styles.lines, { color: colors.text }]}
        />
        {unit ? (
          <Text aria-hidden variant="strong" color="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
      {remark ? (
        <Text
          id={remarkId}
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'port' : 'muted'}
        >
          {remark}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.sm, borderWidth: 1 },
  withIcon: { paddingLeft: space.md },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: touch.normal,
    paddingHorizontal: space.md,
  },
  lines: { minHeight: 2 * touch.normal, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
});
