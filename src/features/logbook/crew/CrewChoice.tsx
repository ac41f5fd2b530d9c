import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { CrewMember } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Card, CheckRow, Text } from '../../../ui';

type Props<Values extends FieldValues> = {
  crew: readonly CrewMember[];
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Another field, whose error may go when this one changes. */
  affects?: FieldPath<Values>;
};

/** A field that holds the ids of the ticked crew members. */
export function CrewChoice<Values extends FieldValues>({
  crew,
  control,
  name,
  label,
  affects,
}: Props<Values>): ReactNode {
  const { t } = useWording();
  const { field, fieldState } = useController({ control, name, rules: { deps: affects } });
  const chosen: string[] = field.value;

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="muted">
        {label}
      </Text>
      {fieldState.error && (
        <Text role="alert" variant="caption" color="port">
          {t('crew.watches.needsCrew')}
        </Text>
      )}
      <Card list>
        {crew.map((member) => (
          <CheckRow
            key={member.id}
            title={member.name}
            value={chosen.includes(member.id)}
            onChange={(ticked) =>
              field.onChange(
                ticked ? [...chosen, member.id] : chosen.filter((id) => id !== member.id),
              )
            }
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
