import type { ReactNode } from 'react';

import type { Tank } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { Card, Columns, Figure, Text } from '../../../ui';

export const FACTOR_DECIMALS = 2;

type Props = { tank: Tank };

export function CalibrationCard({ tank: { calibrationFactor, lastRefuelAt } }: Props): ReactNode {
  const { t, format } = useWording();
  return (
    <Card>
      <Columns>
        <Figure
          label={t('vessel.calibration.factor')}
          value={format.number(calibrationFactor, FACTOR_DECIMALS)}
          size="sm"
          testID="calibration-factor"
        />
        {lastRefuelAt !== null && (
          <Figure
            label={t('vessel.calibration.lastRefuel')}
            value={format.date(Date.parse(lastRefuelAt))}
            size="sm"
          />
        )}
      </Columns>
      <Text variant="caption" color="muted">
        {t('vessel.calibration.how')}
      </Text>
    </Card>
  );
}
