import type { ReactNode } from 'react';

import { Button, Card, Row, Sheet, type MenuItem } from '../../ui';

type Props = {
  title: string;
  /** The first is the main one. */
  actions: MenuItem[];
  onClose: () => void;
  testID: string;
  children: ReactNode;
};

/** What is known of a place, and what can be done with it. */
export function PlaceSheet({ actions: [main, ...others], children, ...sheet }: Props): ReactNode {
  function act({ onPress }: MenuItem): void {
    sheet.onClose();
    onPress();
  }

  return (
    <Sheet
      {...sheet}
      footer={<Button hurried label={main.label} icon={main.icon} onPress={() => act(main)} />}
    >
      {children}
      <Card list>
        {others.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            icon={action.icon}
            color={action.destructive ? 'port' : undefined}
            trailing={false}
            onPress={() => act(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
