import type { ReactNode } from 'react';

import type { Tank } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { calibrate, isHardlyFull, refuel } from '../../../lib/fuel/tank';
import { isoTime } from '../../../lib/measures';
import { Card, Columns, Figure, Note, Text } from '../../../ui';
import { FACTOR_DECIMALS } from './CalibrationCard';

type Props = {
  tank: Tank;
  tankL: number;
  /** Null until a valid amount has been typed. */
  litres: number | null;
  toFull: boolean;
};

/** What a refuel would do, before it is recorded. */
export function RefuelPreview({ tank, tankL, litres, toFull }: Props): ReactNode {
  const { t, format } = useWording();
  const { clock } = useServices();
  const { skipped } = calibrate(tank, tankL, { litres: litres ?? 0, toFull });
  const after =
    litres === null ? null : refuel(tank, tankL, { litres, toFull }, isoTime(clock.now()));
  const level = format.volume(after && after.levelL);
  const factor = format.number(tank.calibrationFactor, FACTOR_DECIMALS);

  return (
    <Card>
      <Columns minWidth={120}>
        <Figure label={t('vessel.refuel.levelAfter')} value={level.value} unit={level.unit} />
        {!skipped && (
          <Figure
            label={t('vessel.refuel.newFactor')}
            value={format.number(after && after.calibrationFactor, FACTOR_DECIMALS)}
            testID="new-factor"
          />
        )}
      </Columns>
      {litres !== null && isHardlyFull(tank, tankL, { litres, toFull }) && (
        <Note
          tone="warning"
          text={t('vessel.refuel.hardlyFull', {
            volume: format.volume(tankL - tank.levelL).text,
            toFull: t('vessel.refuel.toFull'),
          })}
        />
      )}
      {skipped ? (
        <Note text={t(`vessel.refuel.skipped.${skipped}`, { factor })} />
      ) : (
        <Text variant="caption" color="muted">
          {t('vessel.refuel.basis', { volume: format.volume(tank.calculatedL).text, factor })}
        </Text>
      )}
      {!skipped && tank.addedL > 0 && (
        <Text variant="caption" color="muted">
          {t('vessel.refuel.partFills', { volume: format.volume(tank.addedL).text })}
        </Text>
      )}
    </Card>
  );
}
