import { useMemo, useState, type ReactNode } from 'react';

import {
  MAX_NAME_LENGTH,
  MAX_WAYPOINTS,
  routeSchema,
  type Waypoint,
} from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { shortened } from '../../../lib/names';
import { combine, type Pair, type Part } from '../../../lib/route/combine';
import { Card, FormSheet, IconButton, Note, Row, TextField, useSchemaForm } from '../../../ui';
import { JoinPreview, PartNumber } from './JoinPreview';
import { useAddBeside } from './useAddBeside';

const schema = routeSchema.pick({ name: true });

function nameFor(pair: Pair): string {
  return shortened(pair.map(({ route }) => route.name).join(' + '), MAX_NAME_LENGTH);
}

function endsOf(stretch: Waypoint[]): { from: string; to: string } {
  return { from: stretch[0].name, to: stretch[stretch.length - 1].name };
}

type Props = { proposed: Pair; onClose: () => void };

export function JoinForm({ proposed, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const addBeside = useAddBeside();
  const [pair, setPair] = useState(proposed);
  const form = useSchemaForm(schema, { name: nameFor(proposed) });
  const combination = useMemo(() => combine(pair), [pair]);
  const { waypoints, stretches, linkNm } = combination;
  const ends = stretches.map(endsOf);
  const tooLong = waypoints.length > MAX_WAYPOINTS;

  function swap(): void {
    const swapped: Pair = [pair[1], pair[0]];
    if (form.getValues('name') === nameFor(pair)) form.reset({ name: nameFor(swapped) });
    setPair(swapped);
  }

  function turn(turned: Part): void {
    const after = (part: Part): Part =>
      part === turned ? { ...part, reversed: !part.reversed } : part;
    setPair([after(pair[0]), after(pair[1])]);
  }

  function remark(): ReactNode {
    if (tooLong)
      return <Note tone="error" text={t('library.join.tooLong', { count: MAX_WAYPOINTS })} />;
    if (linkNm === 0)
      return <Note tone="success" text={t('library.join.shared', { name: ends[0].to })} />;
    const link = { distance: format.distance(linkNm).text, from: ends[0].to, to: ends[1].from };
    return <Note tone="warning" text={t('library.join.linked', link)} />;
  }

  return (
    <FormSheet
      title={t('library.join.title')}
      form={form}
      saveLabel={t('library.join.save')}
      blocked={tooLong}
      onSave={({ name }) => addBeside(pair[0].route, { name, waypoints })}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('common.name')} />
      <JoinPreview combination={combination} onSwap={swap} />
      {remark()}
      <Card list>
        {pair.map((part, index) => (
          <Row
            key={part.route.id}
            testID="join-part"
            title={part.route.name}
            subtitle={t('library.join.ends', ends[index])}
            leading={<PartNumber index={index} />}
            trailing={
              <IconButton
                floating
                icon="swap-horizontal"
                label={t('library.join.turn', { name: part.route.name })}
                checked={part.reversed}
                onPress={() => turn(part)}
              />
            }
          />
        ))}
      </Card>
    </FormSheet>
  );
}
