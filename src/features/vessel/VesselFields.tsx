import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { vesselSchema } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { Card, Columns, QuantityField, Segmented, SwitchField, Text, TextField } from '../../ui';
import { FuelSystemFields } from './FuelSystemFields';
import type { VesselValues } from './vesselForm';
import { VESSEL_ICONS } from './vesselIcons';

/** Licences print both in groups, with spaces, dots or hyphens. */
function cleanRadioId(text: string): string {
  return text.replace(/[\s.-]/g, '').toUpperCase();
}

type Props = { control: Control<VesselValues> };

export function VesselFields({ control }: Props): ReactNode {
  const { t } = useWording();
  const { field: type } = useController({ control, name: 'type' });
  const countsFuel = useWatch({ control, name: 'fuel.on' });
  const types = vesselSchema.shape.type.options.map((value) => ({
    value,
    label: t(`vessel.types.${value}`),
    icon: VESSEL_ICONS[value],
  }));

  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('vessel.form.name')}
          autoCapitalize="words"
        />
        <Segmented
          label={t('vessel.form.type')}
          options={types}
          value={type.value}
          onChange={type.onChange}
        />
      </Card>
      <Card title={t('vessel.form.radio')}>
        <Text variant="caption" color="muted">
          {t('vessel.form.radioHint')}
        </Text>
        <Columns>
          <TextField
            control={control}
            name="callSign"
            label={t('vessel.callSign')}
            optional
            clean={cleanRadioId}
            patternError={t('vessel.form.callSignPattern')}
            autoCapitalize="characters"
          />
          <TextField
            control={control}
            name="mmsi"
            label={t('vessel.mmsi')}
            optional
            clean={cleanRadioId}
            patternError={t('vessel.form.mmsiPattern')}
            inputMode="numeric"
          />
          <QuantityField
            control={control}
            name="personsOnBoard"
            label={t('vessel.persons')}
            whole
          />
        </Columns>
      </Card>
      <SwitchField
        control={control}
        name="fuel.on"
        label={t('vessel.form.countFuel')}
        hint={t('vessel.form.countFuelHint')}
      />
      {countsFuel && <FuelSystemFields control={control} />}
    </>
  );
}
