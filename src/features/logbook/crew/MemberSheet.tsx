import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { CREW_ROLES, crewMemberSchema, type CrewMember } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { withTyped } from '../../../lib/records/edits';
import { FormSheet, RadioList, TextField, useSchemaForm } from '../../../ui';
import { useSchedule } from './useSchedule';

const schema = crewMemberSchema.pick({ name: true, role: true });

type Props = {
  /** Without one, the sheet adds a member. */
  member?: CrewMember;
  onClose: () => void;
};

export function MemberSheet({ member, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { crew } = useServices();
  const isFirst = useSchedule().crew.length === 0;
  const form = useSchemaForm(schema, member ?? { name: '', role: isFirst ? 'skipper' : 'hand' });
  const role = useController({ control: form.control, name: 'role' }).field;

  return (
    <FormSheet
      title={t(member ? 'crew.members.edit' : 'crew.members.add')}
      form={form}
      onSave={(values) =>
        crew.save(withTyped(member && crew.get(member.id), member, { ...values, id: member?.id }))
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={!member}
      />
      <RadioList
        label={t('crew.members.role')}
        options={CREW_ROLES.map((value) => ({ value, label: t(`crew.roles.${value}`) }))}
        value={role.value}
        onChange={role.onChange}
      />
    </FormSheet>
  );
}
