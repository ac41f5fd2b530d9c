import type { ReactNode } from 'react';

import type { LogEntry } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { movedTo } from '../../lib/log/times';
import { isoTime } from '../../lib/measures';
import { entryText } from '../../presenters/entryText';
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
import { correctionSchema, type EntryValues } from './entryForm';
import { EventFields } from './EventFields';

type Props = { entry: LogEntry; onClose: () => void };

export function EntrySheet({ entry, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { logbook, clock } = useServices();
  const toast = useToast();
  const { event, text, position, sogKn, cogDeg } = entry;
  const madeMs = Date.parse(entry.t);
  const form = useSchemaForm(correctionSchema(entry, clock.now), {
    event,
    text,
    position,
    sogKn,
    cogDeg,
    time: format.time(madeMs),
  });
  const {
    control,
    formState: { isDirty },
  } = form;

  function save({ time, ...values }: EntryValues): void {
    if (isDirty) logbook.correct(entry, { ...values, t: isoTime(movedTo(madeMs, time)) });
  }

  function remove(): void {
    logbook.remove(entry.id);
    onClose();
    toast({ text: t('logbook.entry.deleted'), onUndo: () => logbook.restore(entry.id) });
  }

  return (
    <FormSheet title={t('logbook.entry.correct')} form={form} onSave={save} onClose={onClose}>
      <Text color="muted">{`${entryText(entry, wording).title} · ${format.date(madeMs)}`}</Text>
      <TextField control={control} name="text" label={t('logbook.entry.remark')} multiline />
      <Columns minWidth={88}>
        <TimeOfDayField control={control} name="time" label={t('logbook.entry.time')} />
        <QuantityField control={control} name="sogKn" label="SOG" measure="speed" />
        <QuantityField control={control} name="cogDeg" label="COG" />
      </Columns>
      <PositionField control={control} name="position" label={t('common.position')} />
      <EventFields control={control} />
      <Card list>
        <Row
          icon="trash-can-outline"
          color="port"
          title={t('logbook.entry.delete')}
          trailing={false}
          onPress={remove}
        />
      </Card>
    </FormSheet>
  );
}
