import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { ChartLayer } from '../../../../contract/charts';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { PlainKey } from '../../../i18n/keys';
import { cleanTemplate, isTemplate } from '../../../lib/charts/address';
import { ownSourceSchema, type OwnSource } from '../../../lib/settings';
import { Button, FormSheet, TextField, useSchemaForm, useToast } from '../../../ui';

const EXAMPLE = 'https://example.org/{z}/{x}/{y}.png';

const schema = ownSourceSchema.refine(({ template }) => isTemplate(template), {
  path: ['template'],
  error: 'packs.source.addressError' satisfies PlainKey,
});

type Props = { layer: ChartLayer; onClose: () => void };

export function SourceSheet({ layer, onClose }: Props): ReactNode {
  const { settings, tiles } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const own = useStore(settings.state, ({ ownSources }) => ownSources[layer]);
  const standard = {
    template: tiles.templates[layer],
    credit: tiles.credits[layer].at(0)?.text ?? '',
  };
  const form = useSchemaForm(schema, own ?? standard);

  function choose(source: OwnSource | null): void {
    settings.update({ ownSources: { ...settings.state.getState().ownSources, [layer]: source } });
  }

  function reset(): void {
    choose(null);
    onClose();
    toast({ text: t('packs.source.wasReset'), onUndo: () => choose(own) });
  }

  return (
    <FormSheet
      title={t(`chart.layers.${layer}`)}
      form={form}
      // The standard source keeps its own credit.
      onSave={(source) => choose(source.template === standard.template ? null : source)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="template"
        label={t('packs.source.address')}
        hint={t('packs.source.addressHint', { example: EXAMPLE })}
        clean={cleanTemplate}
        inputMode="url"
        autoCapitalize="none"
      />
      <TextField
        control={form.control}
        name="credit"
        label={t('packs.source.credit')}
        hint={t('packs.source.creditHint')}
      />
      {own && (
        <Button
          label={t('packs.source.reset')}
          icon="restore"
          variant="secondary"
          onPress={reset}
        />
      )}
    </FormSheet>
  );
}
