import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MobActions } from '../../features/safety/mob/MobActions';
import { MobFigures } from '../../features/safety/mob/MobFigures';
import { MobFrame } from '../../features/safety/mob/MobFrame';
import { MobRow } from '../../features/safety/mob/MobRow';
import { RecoverySteps } from '../../features/safety/mob/RecoverySteps';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Card, Note, Screen } from '../../ui';

export function MobScreen(): ReactNode {
  const { t } = useWording();
  const { goBack } = useNavigation();
  const { event } = useStore(useServices().mob.state);

  if (!event) {
    return (
      <Screen title={t('mob.short')} onBack={goBack}>
        <Card list>
          <MobRow />
        </Card>
        <Note text={t('mob.about')} />
        <RecoverySteps />
      </Screen>
    );
  }
  return (
    <MobFrame
      titled={event.acknowledged}
      figures={<MobFigures event={event} />}
      steps={<RecoverySteps />}
      footer={<MobActions />}
    />
  );
}
