import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { CrewMember } from '../../../contract/records';
import { CrewList } from '../../features/logbook/crew/CrewList';
import { WatchGrid } from '../../features/logbook/crew/grid/WatchGrid';
import { MemberSheet } from '../../features/logbook/crew/MemberSheet';
import { OnWatchCard } from '../../features/logbook/crew/OnWatchCard';
import { ShareScheduleButton } from '../../features/logbook/crew/ShareScheduleButton';
import { SlotSheet } from '../../features/logbook/crew/SlotSheet';
import { TurnList } from '../../features/logbook/crew/TurnList';
import { useSchedule } from '../../features/logbook/crew/useSchedule';
import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import type { Turn } from '../../lib/crew/schedule';
import { MINUTE_MS } from '../../lib/measures';
import { widths } from '../../theme';
import { Card, Columns, EmptyState, Screen } from '../../ui';

/** Held here and not in a row, which goes when another device deletes its record. */
type Editing = { kind: 'member'; member?: CrewMember } | { kind: 'watch'; turn?: Turn };

export function CrewScreen(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { crew, turns } = useSchedule();
  const nowMs = useNow(MINUTE_MS);
  const [editing, setEditing] = useState<Editing | null>(null);
  const addMember = (): void => setEditing({ kind: 'member' });
  const addWatch = (): void => setEditing({ kind: 'watch' });
  const close = (): void => setEditing(null);
  const listed = crew.length > 0;
  const scheduled = listed && turns.length > 0;

  return (
    <Screen
      wide
      title={t('crew.title')}
      onBack={navigation.goBack}
      footer={scheduled && <ShareScheduleButton />}
    >
      {scheduled && <OnWatchCard turns={turns} nowMs={nowMs} />}
      {scheduled && <WatchGrid crew={crew} turns={turns} nowMs={nowMs} />}
      {listed ? (
        <Columns minWidth={widths.sidePane}>
          <CrewList
            crew={crew}
            onAdd={addMember}
            onEdit={(member) => setEditing({ kind: 'member', member })}
          />
          {scheduled ? (
            <TurnList
              turns={turns}
              onAdd={addWatch}
              onEdit={(turn) => setEditing({ kind: 'watch', turn })}
            />
          ) : (
            <Card list>
              <EmptyState
                icon="clock-outline"
                title={t('crew.watches.empty.title')}
                text={t('crew.watches.empty.text')}
                action={{ icon: 'plus', label: t('crew.watches.add'), onPress: addWatch }}
              />
            </Card>
          )}
        </Columns>
      ) : (
        <EmptyState
          icon="account-group-outline"
          title={t('crew.members.empty.title')}
          text={t('crew.members.empty.text')}
          action={{ icon: 'plus', label: t('crew.members.add'), onPress: addMember }}
        />
      )}
      {editing?.kind === 'member' && <MemberSheet member={editing.member} onClose={close} />}
      {editing?.kind === 'watch' && <SlotSheet turn={editing.turn} onClose={close} />}
    </Screen>
  );
}
