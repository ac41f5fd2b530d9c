import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { useWording } from '../../hooks/useWording';
import { Card, Columns, QuantityField, Text } from '../../ui';
import type { AisSettings } from './settingsForm';

type Props = { control: Control<AisSettings> };

export function LimitFields({ control }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Card title={t('ais.settings.alarm')}>
      <Text variant="caption" color="muted">
        {t('ais.settings.alarmHint')}
      </Text>
      <Columns>
        <QuantityField
          control={control}
          name="aisLimits.cpaNm"
          label={t('ais.settings.cpa')}
          measure="distance"
        />
        <QuantityField
          control={control}
          name="aisLimits.tcpaMin"
          label={t('ais.settings.tcpa')}
          measure="minutes"
        />
      </Columns>
    </Card>
  );
}
