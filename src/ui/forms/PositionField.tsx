import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { pastedProblem } from '../../i18n/parse/position';
import { space } from '../../theme';
import { Button } from '../Button';
import { Columns } from '../Columns';
import { Input, type FieldProps } from './Input';
import { useTypedText } from './useTypedText';

const MINUTE_DECIMALS = 3;

/** Takes a position in any common notation and says how it read it. The form holds a LatLon, or null. */
export function PositionField<Values extends FieldValues>({
  control,
  name,
  ...input
}: Omit<FieldProps<Values>, 'hint'>): ReactNode {
  const { t, format, parse } = useWording();
  const { field, fieldState } = useController({ control, name });
  const write = (position: LatLon): string => format.position(position, MINUTE_DECIMALS);

  function read(text: string): LatLon | string | null {
    const reading = parse.position(text);
    if (reading.ok) return reading.value;
    return reading.problem === 'required' ? null : text;
  }

  const typed = useTypedText<LatLon>(field, write, read);
  const parsed = parse.position(typed.value);
  const sides = !parsed.ok && parsed.problem === 'eastOrWest' ? parsed.ask : null;
  const hint = parsed.ok
    ? t('common.readAs', { position: write(parsed.value) })
    : t(`validation.${sides ? 'eastOrWest' : (pastedProblem(parsed) ?? 'notAPosition')}`);

  return (
    <View style={styles.field}>
      <Input
        {...input}
        {...typed}
        autoCapitalize="characters"
        hint={hint}
        error={fieldState.error && !parsed.ok ? t(`validation.${parsed.problem}`) : undefined}
      />
      {sides && (
        <Columns>
          <Button
            variant="secondary"
            label={t('common.west')}
            onPress={() => field.onChange(sides.west)}
          />
          <Button
            variant="secondary"
            label={t('common.east')}
            onPress={() => field.onChange(sides.east)}
          />
        </Columns>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
