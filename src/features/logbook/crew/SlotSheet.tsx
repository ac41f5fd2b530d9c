import { useState, type ReactNode } from 'react';

import { watchSlotSchema } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { nextFreeSpan } from '../../../lib/crew/cover';
import type { Turn } from '../../../lib/crew/schedule';
import { withTyped } from '../../../lib/records/edits';
import { toHHMM } from '../../../lib/timeOfDay';
import { Columns, FormSheet, Text, TimeOfDayField, useSchemaForm } from '../../../ui';
import { CrewChoice } from './CrewChoice';
import { useSchedule } from './useSchedule';

const schema = watchSlotSchema.pick({ startHHMM: true, endHHMM: true, crewIds: true });

type Props = {
  /** Without one, the sheet adds a watch. */
  turn?: Turn;
  onClose: () => void;
};

export function SlotSheet({ turn, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { watchSlots } = useServices();
  const slot = turn?.slot;
  const { crew, turns } = useSchedule();
  const [{ startMin, lengthMin }] = useState(() => turn ?? nextFreeSpan(turns));
  const form = useSchemaForm(schema, {
    startHHMM: toHHMM(startMin),
    endHHMM: toHHMM(startMin + lengthMin),
    crewIds: turn?.members.map(({ id }) => id) ?? [],
  });

  return (
    <FormSheet
      title={t(turn ? 'crew.watches.edit' : 'crew.watches.add')}
      form={form}
      onSave={(values) =>
        watchSlots.save(
          withTyped(slot && watchSlots.get(slot.id), slot, { ...values, id: slot?.id }),
        )
      }
      onClose={onClose}
    >
      <Columns>
        <TimeOfDayField
          control={form.control}
          name="startHHMM"
          daily
          label={t('crew.watches.start')}
        />
        <TimeOfDayField control={form.control} name="endHHMM" daily label={t('crew.watches.end')} />
      </Columns>
      <Text variant="caption" color="muted">
        {t('crew.watches.daily')}
      </Text>
      <CrewChoice crew={crew} control={form.control} name="crewIds" label={t('crew.watches.who')} />
    </FormSheet>
  );
}
