import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { Button, Card, Note } from '../../../ui';
import { Point } from './Point';
import { Step, type StepProps } from './Step';

const POINTS = [
  ['why', 'crosshairs-gps'],
  ['alarms', 'bell-ring-outline'],
  ['privacy', 'shield-lock-outline'],
] as const;

export function LocationStep({ onNext, ...step }: StepProps): ReactNode {
  const { t } = useWording();
  const { position, notifications } = useServices();
  const access = useStore(position.state, (state) => state.access);

  // Alarms matter without location too, as a gateway can supply the position.
  function goOn(): void {
    void notifications.request();
    onNext();
  }

  async function ask(): Promise<void> {
    await position.request();
    // After a refusal the step stays, to say what that means.
    if (position.state.getState().access !== 'denied') goOn();
  }

  const footer =
    access === 'unasked' ? (
      <>
        <Button label={t('firstRun.location.allow')} onPress={ask} />
        <Button label={t('firstRun.location.notNow')} variant="secondary" onPress={goOn} />
      </>
    ) : (
      <Button label={t('common.next')} onPress={goOn} />
    );

  return (
    <Step {...step} title={t('firstRun.location.title')} footer={footer}>
      {access !== 'unasked' && (
        <Note
          tone={access === 'granted' ? 'success' : 'warning'}
          text={t(`firstRun.location.${access}`)}
        />
      )}
      <Card list>
        {POINTS.map(([point, icon]) => (
          <Point
            key={point}
            icon={icon}
            title={t(`firstRun.location.${point}.title`)}
            text={t(`firstRun.location.${point}.text`)}
          />
        ))}
      </Card>
    </Step>
  );
}
