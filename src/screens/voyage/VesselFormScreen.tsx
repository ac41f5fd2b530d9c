import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useVesselForm } from '../../features/vessel/useVesselForm';
import { VesselFields } from '../../features/vessel/VesselFields';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Button, Screen, useLeaveGuard } from '../../ui';

type Props = StaticScreenProps<{ setUp?: 'fuel' } | undefined>;

export function VesselFormScreen({ route }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const isNew = useStore(useServices().ownVessel.state, ({ vessel }) => vessel === null);
  const form = useVesselForm(route.params?.setUp === 'fuel');
  const guard = useLeaveGuard(form.unsaved);

  function leave(): void {
    guard.release();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(isNew ? 'vessel.setUp' : 'vessel.edit')}
      onBack={navigation.goBack}
      footer={<Button label={t('common.save')} onPress={() => form.save(leave)} />}
    >
      <VesselFields control={form.control} />
      {guard.question}
    </Screen>
  );
}
