import type { ReactNode } from 'react';

import { Card } from '../Card';
import type { IconName } from '../Icon';
import { RowBody } from '../RowBody';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
};

type Props = {
  title: string;
  items: MenuItem[];
  /** Also called just before an item's own action. */
  onClose: () => void;
};

export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card list>
        {items.map(({ label, icon, onPress, destructive, disabled }) => (
          <RowBody
            key={label}
            title={label}
            icon={icon}
            color={destructive ? 'port' : undefined}
            disabled={disabled}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
