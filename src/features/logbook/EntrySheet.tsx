import { useState, type ReactNode } from 'react';

import type { LogEntry, LogEvent, Track } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { spanOfTrack } from '../../lib/log/times';
import { isoTime } from '../../lib/measures';
import { eventTitle } from '../../presenters/entryText';
import {
  Card,
  Columns,
  FormSheet,
  PositionField,
  QuantityField,
  Row,
  Text,
  TextField,
  TimeOfDayField,
  useSchemaForm,
  useToast,
} from '../../ui';
import { splitNames } from './crew/watchChangeForm';
import { DayField } from './DayField';
import { entrySchema, momentOf, type EntryValues } from './entryForm';
import { ManoeuvreChoice } from './ManoeuvreChoice';

/** The entry to correct, or what happened in one that was forgotten. */
export type EntrySubject =
  { entry: LogEntry; event?: undefined } | { entry?: undefined; event: LogEvent };

type Props = { track: Track; subject: EntrySubject; onClose: () => void };

export function EntrySheet({ track, subject, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { logbook, clock } = useServices();
  const toast = useToast();
  const { entry } = subject;
  const event = subject.event ?? subject.entry.event;
  const [times] = useState(() => {
    const trip = spanOfTrack(track, clock.now());
    return { trip, oldMs: entry ? Date.parse(entry.t) : trip.toMs };
  });
  const form = useSchemaForm(entrySchema(times, clock.now), {
    event,
    names: event.type === 'watchChange' ? event.names.join(', ') : '',
    text: entry?.text ?? '',
    position: entry?.position ?? null,
    sogKn: entry?.sogKn ?? null,
    cogDeg: entry?.cogDeg ?? null,
    time: entry ? format.time(times.oldMs) : '',
    days: null,
  });
  const {
    control,
    formState: { isDirty, dirtyFields },
  } = form;

  function save({ time, days, names, ...values }: EntryValues): void {
    const typed = { ...values, t: isoTime(momentOf({ time, days }, times)) };
    if (dirtyFields.names) typed.event = { type: 'watchChange', names: splitNames(names) };
    if (!entry) logbook.addLater(track.id, typed);
    else if (isDirty) logbook.correct(entry, typed);
  }

  function remove({ id }: LogEntry): void {
    logbook.remove(id);
    onClose();
    toast({ text: t('logbook.entry.deleted'), onUndo: () => logbook.restore(id) });
  }

  return (
    <FormSheet
      title={t(entry ? 'logbook.entry.correct' : 'logbook.entry.add')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Text color="muted">{eventTitle(event, wording)}</Text>
      {event.type === 'watchChange' && (
        <TextField
          control={control}
          name="names"
          label={t('crew.change.who')}
          hint={t('crew.change.commas')}
          autoCapitalize="words"
        />
      )}
      <Columns minWidth={200}>
        <TimeOfDayField control={control} name="time" label={t('logbook.entry.time')} />
        <DayField control={control} times={times} />
      </Columns>
      <TextField control={control} name="text" label={t('logbook.entry.remark')} multiline />
      <Text variant="caption" color="muted">
        {t('logbook.entry.fromTrack')}
      </Text>
      <PositionField control={control} name="position" label={t('common.position')} />
      <Columns minWidth={88}>
        <QuantityField control={control} name="sogKn" label="SOG" measure="speed" />
        <QuantityField control={control} name="cogDeg" label="COG" />
      </Columns>
      {entry && <ManoeuvreChoice control={control} />}
      {entry && (
        <Card list>
          <Row
            icon="trash-can-outline"
            color="port"
            title={t('logbook.entry.delete')}
            trailing={false}
            onPress={() => remove(entry)}
          />
        </Card>
      )}
    </FormSheet>
  );
}
