import { useState, type ReactNode } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { likelyRelief } from '../../../lib/crew/schedule';
import { minuteOfDay } from '../../../lib/timeOfDay';
import { crewNames } from '../../../presenters/scheduleText';
import { FormSheet, Note, TextField, useSchemaForm } from '../../../ui';
import { CrewChoice } from './CrewChoice';
import { useSchedule } from './useSchedule';
import { splitNames, watchChangeSchema, type WatchChange } from './watchChangeForm';

type Props = { onClose: () => void };

/** Logs who takes over. Those whom the schedule has next are ticked already. */
export function WatchChangeSheet({ onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const { clock, logbook } = useServices();
  // As it was on opening, so that someone who is deleted on another device stays ticked.
  const [{ crew, turns }] = useState(useSchedule());
  const [tapped] = useState(logbook.stamp);
  const [relief] = useState(() => likelyRelief(turns, minuteOfDay(clock.now())));
  const form = useSchemaForm(watchChangeSchema, {
    crewIds: relief?.members.map(({ id }) => id) ?? [],
    others: '',
  });
  const listed = crew.length > 0;

  function log({ crewIds, others }: WatchChange): void {
    const ticked = crew.filter(({ id }) => crewIds.includes(id)).map(({ name }) => name);
    logbook.add({ type: 'watchChange', names: [...ticked, ...splitNames(others)] }, '', tapped);
  }

  return (
    <FormSheet
      title={t('crew.change.title')}
      form={form}
      saveLabel={t('crew.change.log')}
      onSave={log}
      onClose={onClose}
    >
      {relief && (
        <Note
          text={t('crew.change.scheduled', {
            time: format.timeOfDay(relief.startMin),
            names: crewNames(t, relief.members),
          })}
        />
      )}
      {listed && (
        <CrewChoice
          crew={crew}
          control={form.control}
          name="crewIds"
          affects="others"
          label={t('crew.change.who')}
        />
      )}
      <TextField
        control={form.control}
        name="others"
        label={t(listed ? 'crew.change.others' : 'crew.change.who')}
        hint={t('crew.change.commas')}
        autoCapitalize="words"
        autoFocus={!listed}
      />
    </FormSheet>
  );
}
