import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { unitsSchema } from '../../lib/settings';
import { Card, Columns, Figure, Note, Segmented } from '../../ui';

const EXAMPLE_WIDTH = 112;

export function UnitChoice(): ReactNode {
  const { t, format } = useWording();
  const { settings } = useServices();
  const { units } = useStore(settings.state);
  const examples = [
    format.speed(6.4),
    format.distance(2.49),
    format.volume(86),
    format.length(140),
  ];
  return (
    <>
      <Card>
        {unitsSchema.keyof().options.map((kind) => (
          <Segmented
            key={kind}
            label={t(`settings.units.${kind}`)}
            options={unitsSchema.shape[kind].options.map((value) => ({
              value,
              label: t(`settings.units.${value}`),
            }))}
            value={units[kind]}
            onChange={(unit) => settings.update({ units: { ...units, [kind]: unit } })}
          />
        ))}
      </Card>
      <Card title={t('settings.units.example')}>
        <Columns minWidth={EXAMPLE_WIDTH}>
          {examples.map(({ value, unit }) => (
            <Figure key={unit} value={value} unit={unit} />
          ))}
        </Columns>
      </Card>
      <Note text={t('settings.units.unchanged')} />
    </>
  );
}
