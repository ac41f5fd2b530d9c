import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import { Button, Card } from '../../../ui';
import { Point } from './Point';
import { Step, type StepProps } from './Step';

const POINTS = [
  ['charts', 'map-outline'],
  ['aid', 'alert-outline'],
  ['skipper', 'ship-wheel'],
] as const;

export function DisclaimerStep({ onNext, ...step }: StepProps): ReactNode {
  const { t } = useWording();
  return (
    <Step
      {...step}
      title={t('firstRun.disclaimer.title')}
      footer={<Button label={t('firstRun.disclaimer.accept')} onPress={onNext} />}
    >
      <Card list>
        {POINTS.map(([point, icon]) => (
          <Point
            key={point}
            icon={icon}
            title={t(`firstRun.disclaimer.${point}.title`)}
            text={t(`firstRun.disclaimer.${point}.text`)}
          />
        ))}
      </Card>
    </Step>
  );
}
