import { useState, type ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import { Button, Columns, DiscardSheet, Text } from '../../../ui';
import type { VesselForm } from '../../vessel/useVesselForm';
import { VesselFields } from '../../vessel/VesselFields';
import { Step, type StepProps } from './Step';

type Props = StepProps & { form: VesselForm };

export function VesselStep({ form, onNext, ...step }: Props): ReactNode {
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  return (
    <Step
      {...step}
      title={t('firstRun.vessel.title')}
      footer={
        <Columns>
          <Button
            label={t('common.skip')}
            variant="secondary"
            onPress={form.unsaved ? () => setAsking(true) : onNext}
          />
          <Button label={t('common.save')} onPress={() => form.save(onNext)} />
        </Columns>
      }
    >
      <Text color="muted">{t('firstRun.vessel.later')}</Text>
      <VesselFields control={form.control} />
      {asking && <DiscardSheet onDiscard={onNext} onClose={() => setAsking(false)} />}
    </Step>
  );
}
