import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import { Button } from '../../../ui';
import { LanguageChoice } from '../LanguageChoice';
import { BrandPanel } from './BrandPanel';
import { Step, type StepProps } from './Step';

type Props = StepProps & { showsBrand: boolean };

export function LanguageStep({ showsBrand, onNext, ...step }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Step
      {...step}
      title={t('firstRun.language.title')}
      footer={<Button label={t('common.next')} onPress={onNext} />}
    >
      {showsBrand && <BrandPanel />}
      <LanguageChoice />
    </Step>
  );
}
