import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Card, Columns, Note, QuantityField, SwitchField, Text } from '../../ui';
import type { VesselValues } from './vesselForm';

type Props = { control: Control<VesselValues> };

function PointFields({ control, point }: Props & { point: 'displacement' | 'planing' }): ReactNode {
  const { t } = useWording();
  return (
    <Card title={t(`vessel.${point}.title`)}>
      <Text variant="caption" color="muted">
        {t(`vessel.${point}.hint`)}
      </Text>
      <Columns>
        <QuantityField
          control={control}
          name={`fuel.${point}.speedKn`}
          label={t('vessel.form.speed')}
          measure="speed"
          affects="fuel.planing.speedKn"
        />
        <QuantityField
          control={control}
          name={`fuel.${point}.lph`}
          label={t('vessel.fuelUse')}
          measure="fuelRate"
          affects="fuel.planing.lph"
        />
      </Columns>
    </Card>
  );
}

export function FuelSystemFields({ control }: Props): ReactNode {
  const { t } = useWording();
  const { state } = useServices().fuel;
  const factor = useStore(state, ({ tank }) => tank?.calibrationFactor);
  const [planes, full] = useWatch({ control, name: ['fuel.planing.on', 'fuel.level.full'] });
  // A tank that has been counted keeps its level.
  const newTank = useStore(state, ({ tank, vessel }) => !tank && !vessel?.keptFuel);

  return (
    <>
      <PointFields control={control} point="displacement" />
      <SwitchField
        control={control}
        name="fuel.planing.on"
        label={t('vessel.form.planes')}
        hint={t('vessel.form.planesHint')}
      />
      {planes && <PointFields control={control} point="planing" />}
      {!newTank && factor !== 1 && <Note text={t('vessel.form.resetsFactor')} />}
      <Card title={t('vessel.tank.title')}>
        <Columns>
          <QuantityField
            control={control}
            name="fuel.tankL"
            label={t('vessel.form.capacity')}
            measure="volume"
            affects="fuel.level.levelL"
          />
          {!full && (
            <QuantityField
              control={control}
              name="fuel.level.levelL"
              label={t('vessel.level.now')}
              measure="volume"
            />
          )}
        </Columns>
      </Card>
      {newTank && (
        <SwitchField
          control={control}
          name="fuel.level.full"
          label={t('vessel.form.fullNow')}
          hint={t('vessel.form.fullNowHint')}
        />
      )}
    </>
  );
}
