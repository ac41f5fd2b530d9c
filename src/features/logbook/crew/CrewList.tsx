import type { ReactNode } from 'react';

import type { CrewMember } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { Card, Row, type IconName } from '../../../ui';
import { RecordRow } from './RecordRow';

const ROLE_ICONS: Record<CrewMember['role'], IconName> = {
  skipper: 'ship-wheel',
  mate: 'compass-outline',
  watchLeader: 'binoculars',
  hand: 'account-outline',
  guest: 'bag-personal-outline',
};

type Props = { crew: CrewMember[]; onAdd: () => void; onEdit: (member: CrewMember) => void };

export function CrewList({ crew, onAdd, onEdit }: Props): ReactNode {
  const { t } = useWording();
  const records = useServices().crew;
  return (
    <Card list title={t('crew.members.title')}>
      {crew.map((member) => (
        <RecordRow
          key={member.id}
          id={member.id}
          records={records}
          testID="crew-member"
          icon={ROLE_ICONS[member.role]}
          title={member.name}
          subtitle={t(`crew.roles.${member.role}`)}
          deletedText={t('crew.members.deleted', { name: member.name })}
          onEdit={() => onEdit(member)}
        />
      ))}
      <Row icon="plus" color="accent" title={t('crew.members.add')} onPress={onAdd} />
    </Card>
  );
}
