import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import { Card, Row } from '../../../ui';

const CAUTIONS = [
  'emergency.radioFirst',
  'firstRun.disclaimer.charts',
  'firstRun.disclaimer.skipper',
] as const;

export function Cautions(): ReactNode {
  const { t } = useWording();
  return (
    <Card list>
      {CAUTIONS.map((caution) => (
        <Row key={caution} title={t(`${caution}.title`)} subtitle={t(`${caution}.text`)} />
      ))}
    </Card>
  );
}
