import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Card } from '../Card';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './Input';

type Props<Values extends FieldValues> = Pick<
  FieldProps<Values>,
  'control' | 'name' | 'label' | 'hint'
>;

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Props<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Card list>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </Card>
  );
}
