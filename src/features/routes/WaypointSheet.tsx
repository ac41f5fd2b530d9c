import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useWording } from '../../hooks/useWording';
import { automaticName, type DraftPoint } from '../../lib/route/draft';
import {
  Card,
  Columns,
  FormSheet,
  PositionField,
  QuantityField,
  Row,
  SwitchRow,
  Text,
  TextField,
  useSchemaForm,
} from '../../ui';
import { GateFields } from './GateFields';
import { StopField } from './StopField';
import { NEW_GATE } from './gateForm';
import { waypointFormSchema, type WaypointValues } from './waypointForm';

type TypedPoint = Omit<DraftPoint, 'id'>;

type Props = {
  /** The waypoint's place in the route. */
  index: number;
  /** Left out for a waypoint that is still to be added. */
  point?: DraftPoint;
  /** Left out where the route's shape is not being edited. */
  reshape?: { onInsertBefore: () => void; onDelete: () => void };
  onSave: (point: TypedPoint) => void;
  onClose: () => void;
};

/** A waypoint as text, so that a route can be made without the chart. */
export function WaypointSheet({ index, point, reshape, onSave, onClose }: Props): ReactNode {
  const { t } = useWording();
  const position = point && { lat: point.lat, lon: point.lon };
  const openedGate = point?.gate ?? NEW_GATE;
  const form = useSchemaForm(waypointFormSchema, {
    name: point?.name ?? null,
    position,
    stopHours: point?.stopHours ?? null,
    speedKn: point?.speedKn ?? null,
    note: point?.note ?? null,
    isGate: point?.gate !== undefined,
    gate: openedGate,
  });
  const { field: isGate } = useController({ control: form.control, name: 'isGate' });
  // Taken when the gate is switched on, so that typing does not ask for a tide at each key.
  const [gateAt, setGateAt] = useState(position);
  const save = (typed: WaypointValues): void =>
    onSave({
      ...typed.position,
      name: typed.name,
      stopHours: typed.stopHours || undefined,
      speedKn: typed.speedKn ?? undefined,
      note: typed.note ?? undefined,
      gate: typed.isGate ? typed.gate : undefined,
    });

  async function switchGate(on: boolean): Promise<void> {
    if (on) {
      if (!(await form.trigger('position', { shouldFocus: true }))) return;
      setGateAt(form.getValues('position'));
    } else {
      // An error in a hidden field would block saving.
      form.setValue('gate', openedGate, { shouldValidate: true });
    }
    isGate.onChange(on);
  }

  const saveAndInsert = form.handleSubmit((values) => {
    save(values);
    reshape?.onInsertBefore();
  });

  return (
    <FormSheet
      title={point ? (point.name ?? automaticName(index)) : t('routes.waypoint.new')}
      saveLabel={t(point ? 'common.done' : 'routes.waypoint.add')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={automaticName(index)}
        optional
        clean={(text) => text.trim()}
      />
      <PositionField
        control={form.control}
        name="position"
        label={t('common.position')}
        autoFocus={!point}
      />
      {index > 0 && (
        <>
          <Columns>
            <QuantityField
              control={form.control}
              name="speedKn"
              measure="speed"
              label={t('routes.waypoint.speed')}
            />
            <StopField control={form.control} />
          </Columns>
          <Text variant="caption" color="muted">
            {t('routes.waypoint.optional')}
          </Text>
        </>
      )}
      <TextField
        control={form.control}
        name="note"
        label={t('routes.waypoint.note')}
        multiline
        optional
        clean={(text) => text.trim()}
      />
      <Card list>
        <SwitchRow
          icon="waves"
          title={t('tides.form.gate')}
          value={isGate.value}
          onChange={switchGate}
        />
      </Card>
      {isGate.value && gateAt && <GateFields form={form} position={gateAt} />}
      {reshape && (
        <Card list>
          <Row
            icon="map-marker-plus-outline"
            title={t('routes.waypoint.insertBefore')}
            onPress={saveAndInsert}
          />
          <Row
            icon="trash-can-outline"
            color="port"
            title={t('routes.waypoint.delete')}
            trailing={false}
            onPress={reshape.onDelete}
          />
        </Card>
      )}
    </FormSheet>
  );
}
