import { createContext, useContext, useId, useState, type ReactNode, type Ref } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radius, space, textStyles, touch, useTheme } from '../../theme';
import { Text } from '../Text';

/** What the Enter key does in the fields inside. */
export const SubmitForm = createContext<(() => void) | undefined>(undefined);

type Shared = { label: string; hint?: string } & Pick<TextInputProps, 'autoFocus' | 'testID'>;

export type FieldProps<Values extends FieldValues> = Shared & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

type Props = Shared & TextInputProps & { unit?: string; error?: string; ref: Ref<TextInput> };

/** The look of every field: its label above, its unit inside, and its error or hint below. */
export function Input({ label, hint, unit, error, ...input }: Props): ReactNode {
  const { colors, palette } = useTheme();
  const submit = useContext(SubmitForm);
  const remarkId = useId();
  const [focused, setFocused] = useState(false);
  const edge = error ? colors.port : focused ? colors.accent : colors.muted;
  const remark = error ?? hint;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="muted">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: edge },
          focused && { boxShadow: `inset 0 0 0 1px ${edge}` },
        ]}
      >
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
