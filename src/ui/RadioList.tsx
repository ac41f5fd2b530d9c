import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { RowBody } from './RowBody';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    subtitle?: string;
    icon?: IconName;
    disabled?: boolean;
  }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function RadioList<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <Card list>
        {options.map(({ value: option, label: title, ...content }) => (
          <RowBody
            key={String(option)}
            {...content}
            title={title}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            trailing={
              option === value ? (
                <Icon name="radiobox-marked" color="accent" />
              ) : (
                <Icon name="radiobox-blank" color="muted" />
              )
            }
          />
        ))}
      </Card>
    </View>
  );
}
