import type { ReactNode } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { isManned, type Turn } from '../../../lib/crew/schedule';
import { crewNames } from '../../../presenters/scheduleText';
import { Card, Row } from '../../../ui';
import { RecordRow } from './RecordRow';

type Props = { turns: Turn[]; onAdd: () => void; onEdit: (turn: Turn) => void };

export function TurnList({ turns, onAdd, onEdit }: Props): ReactNode {
  const { t, format } = useWording();
  const { watchSlots } = useServices();
  return (
    <Card list title={t('crew.watches.title')}>
      {turns.map((turn) => (
        <RecordRow
          key={turn.slot.id}
          id={turn.slot.id}
          records={watchSlots}
          testID="crew-watch"
          icon={isManned(turn) ? 'clock-outline' : 'alert-outline'}
          color={isManned(turn) ? undefined : 'port'}
          title={format.daySpan(turn)}
          subtitle={crewNames(t, turn.members)}
          deletedText={t('crew.watches.deleted', { times: format.daySpan(turn) })}
          onEdit={() => onEdit(turn)}
        />
      ))}
      <Row icon="plus" color="accent" title={t('crew.watches.add')} onPress={onAdd} />
    </Card>
  );
}
