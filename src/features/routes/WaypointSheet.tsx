import type { ReactNode } from 'react';
import { z } from 'zod';

import { latLonSchema, nameSchema, type LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { automaticName, type DraftPoint } from '../../lib/route/draft';
import { Card, FormSheet, PositionField, Row, TextField, useSchemaForm } from '../../ui';

const schema = z.object({ name: nameSchema.nullable(), position: latLonSchema });

type TypedPoint = LatLon & Pick<DraftPoint, 'name'>;

type Props = {
  /** The waypoint's place in the route. */
  index: number;
  /** Left out for a waypoint that is still to be added. */
  existing?: { point: DraftPoint; onInsertBefore: () => void; onDelete: () => void };
  onSave: (point: TypedPoint) => void;
  onClose: () => void;
};

/** A waypoint's name and position as text, so that a route can be made without the chart. */
export function WaypointSheet({ index, existing, onSave, onClose }: Props): ReactNode {
  const { t } = useWording();
  const point = existing?.point;
  const form = useSchemaForm(schema, {
    name: point?.name ?? null,
    position: point && { lat: point.lat, lon: point.lon },
  });
  const save = ({ name, position }: z.infer<typeof schema>): void => onSave({ ...position, name });

  const saveAndInsert = form.handleSubmit((values) => {
    save(values);
    existing?.onInsertBefore();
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
      {existing && (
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
            onPress={existing.onDelete}
          />
        </Card>
      )}
    </FormSheet>
  );
}
