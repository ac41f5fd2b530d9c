import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { GatewayFields } from '../../features/ais/GatewayFields';
import { LimitFields } from '../../features/ais/LimitFields';
import { aisSettingsSchema } from '../../features/ais/settingsForm';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Button, Note, Screen, useLeaveGuard, useSchemaForm } from '../../ui';
import { SubmitForm } from '../../ui/forms/Input';

export function AisSettingsScreen(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const services = useServices();
  const supported = useStore(services.gateway.state, ({ status }) => status !== 'unsupported');
  const { gatewayOn, gateway, aisLimits } = useStore(services.settings.state);
  const form = useSchemaForm(aisSettingsSchema, { gatewayOn, gateway, aisLimits });
  const guard = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit((values) => {
    services.settings.update(values);
    guard.release();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('ais.settings.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <SubmitForm value={save}>
        <LimitFields control={form.control} />
        {supported ? (
          <GatewayFields form={form} />
        ) : (
          <Note text={t('ais.empty.unsupported.text')} />
        )}
      </SubmitForm>
      {guard.question}
    </Screen>
  );
}
