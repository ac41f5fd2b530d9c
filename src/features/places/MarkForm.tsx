import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { latLonSchema, markSchema, type LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { MARK_SYMBOLS, OWN_KINDS, symbolOf, type OwnKind } from '../../lib/marks';
import { withTyped } from '../../lib/records/edits';
import { FormSheet, PositionField, Segmented, TextField, useSchemaForm } from '../../ui';
import { SymbolChoice } from './SymbolChoice';

const schema = markSchema
  .pick({ name: true, symbol: true, note: true })
  .extend({ kind: z.enum(OWN_KINDS), position: latLonSchema });
type Values = z.infer<typeof schema>;

/** Without an id it is a new mark. */
export type MarkDraft = Omit<Values, 'position'> & { id?: string; position: LatLon | null };

const AS_EDIT = { shouldDirty: true };

type Props = { draft: MarkDraft; onClose: () => void };

export function MarkForm({ draft, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { marks } = useServices();
  const { id } = draft;
  const form = useSchemaForm(schema, {
    ...draft,
    position: latLonSchema.safeParse(draft.position).data,
  });
  const { control, setValue } = form;
  const [kind, stored] = useWatch({ control, name: ['kind', 'symbol'] });
  const symbol = symbolOf({ kind, symbol: stored });

  function setKind(chosen: OwnKind): void {
    if (chosen === kind) return;
    setValue('kind', chosen, AS_EDIT);
    setValue('symbol', MARK_SYMBOLS[chosen][0], AS_EDIT);
  }

  function save({ position, ...values }: Values): void {
    const typed = { ...values, ...position, id, receivedAt: null, beacon: null };
    marks.save(withTyped(id ? marks.get(id) : null, draft, typed));
  }

  return (
    <FormSheet
      title={t(id ? `marks.${kind}.edit` : `marks.${kind}.add`)}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t(`marks.symbols.${symbol}`)}
        optional
        clean={(text) => text.trim()}
      />
      <Segmented
        label={t('marks.kind')}
        options={OWN_KINDS.map((value) => ({ value, label: t(`marks.${value}.name`) }))}
        value={kind}
        onChange={setKind}
      />
      <SymbolChoice
        symbols={MARK_SYMBOLS[kind]}
        value={symbol}
        onChange={(chosen) => setValue('symbol', chosen, AS_EDIT)}
      />
      <TextField control={control} name="note" label={t('marks.note')} multiline />
      <PositionField control={control} name="position" label={t('common.position')} />
    </FormSheet>
  );
}
