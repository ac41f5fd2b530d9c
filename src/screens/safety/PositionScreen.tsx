import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PositionDetails } from '../../features/cockpit/PositionDetails';
import { useAccessAdvice } from '../../features/cockpit/useAccessAdvice';
import type { OriginParams } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { EmptyState, Screen } from '../../ui';

type Props = StaticScreenProps<OriginParams | undefined>;

export function PositionScreen(_: Props): ReactNode {
  const { t } = useWording();
  const { goBack } = useNavigation();
  const known = useStore(useServices().position.state, ({ fix }) => fix !== null);
  const advice = useAccessAdvice();
  return (
    <Screen title={t('common.position')} onBack={goBack}>
      {!known && advice ? (
        <EmptyState
          icon="crosshairs-question"
          title={t('cockpit.position.none')}
          text={advice.text}
          action={advice.action}
        />
      ) : (
        <PositionDetails />
      )}
    </Screen>
  );
}
