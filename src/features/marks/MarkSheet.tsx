import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { markName } from '../../i18n/placeNames';
import { symbolOf, type OwnMark } from '../../lib/marks';
import { figureStyles } from '../../theme';
import { Button, Card, Row, Sheet, Text, type MenuItem } from '../../ui';
import { WayFigures } from '../places/WayFigures';

type Props = {
  mark: OwnMark;
  /** The first is the main one. */
  actions: MenuItem[];
  onClose: () => void;
};

export function MarkSheet({ mark, actions: [main, ...others], onClose }: Props): ReactNode {
  const wording = useWording();

  function act({ onPress }: MenuItem): void {
    onClose();
    onPress();
  }

  return (
    <Sheet
      title={markName(mark, wording)}
      onClose={onClose}
      footer={<Button hurried label={main.label} icon={main.icon} onPress={() => act(main)} />}
      testID="mark-sheet"
    >
      <Card title={wording.t(`marks.symbols.${symbolOf(mark)}`)}>
        <Text style={figureStyles.xs}>{wording.format.position(mark)}</Text>
        {mark.note !== '' && <Text selectable>{mark.note}</Text>}
        <WayFigures to={mark} />
      </Card>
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
