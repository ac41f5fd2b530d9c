import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { latLonSchema } from '../../contract/records';
import { space, textStyles } from '../../src/theme';
import { Button } from '../../src/ui';
import { SubmitForm } from '../../src/ui/forms/Input';
import { PositionField } from '../../src/ui/forms/PositionField';
import { QuantityField } from '../../src/ui/forms/QuantityField';
import { useSchemaForm } from '../../src/ui/forms/useSchemaForm';
import { type Command, courseSchema, speedSchema } from '../simulator/feed';

const schema = z.object({
  cogDeg: courseSchema.nullable(),
  sogKn: speedSchema.nullable(),
  position: latLonSchema.nullable(),
});

type Props = { command: (command: Command) => void };

/** A field that is left empty changes nothing. */
export function HelmForm({ command }: Props): ReactNode {
  const { control, handleSubmit, reset } = useSchemaForm(schema, {
    cogDeg: null,
    sogKn: null,
    position: null,
  });
  const submit = handleSubmit(({ cogDeg, sogKn, position }) => {
    if (cogDeg !== null) command({ type: 'course', cogDeg });
    if (sogKn !== null) command({ type: 'speed', sogKn });
    if (position) command({ type: 'position', position });
    reset();
  });

  return (
    <SubmitForm value={submit}>
      <View style={styles.form}>
        <View style={styles.short}>
          <QuantityField control={control} name="cogDeg" label="Course" />
        </View>
        <View style={styles.short}>
          <QuantityField control={control} name="sogKn" label="Speed" measure="speed" />
        </View>
        <View style={styles.long}>
          <PositionField control={control} name="position" label="Put the boat at" />
        </View>
        <Button label="Set" onPress={submit} style={styles.button} />
      </View>
    </SubmitForm>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  short: { flexGrow: 1, flexBasis: 90 },
  long: { flexGrow: 4, flexShrink: 1, flexBasis: 240 },
  // In line with the fields, below their labels.
  button: { marginTop: textStyles.captionStrong.lineHeight + space.xs },
});
