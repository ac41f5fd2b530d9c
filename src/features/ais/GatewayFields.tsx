import { useEffect, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { useWording } from '../../hooks/useWording';
import { readWrittenAddress } from '../../lib/nmea/address';
import { gatewayAddressSchema } from '../../lib/settings';
import { Card, QuantityField, Segmented, SwitchRow, TextField } from '../../ui';
import type { AisSettings } from './settingsForm';

const PROTOCOLS = gatewayAddressSchema.shape.protocol.options.map((value) => ({
  value,
  label: value.toUpperCase(),
}));

type Props = { form: UseFormReturn<AisSettings> };

export function GatewayFields({ form: { control, setValue, watch } }: Props): ReactNode {
  const { t } = useWording();
  const { field: on } = useController({ control, name: 'gatewayOn' });
  const { field: protocol } = useController({ control, name: 'gateway.protocol' });

  // Whoever enters an address means to use it, with the protocol and port that it names.
  useEffect(() => {
    const { unsubscribe } = watch(({ gateway }, { name }) => {
      const written = name === 'gateway.host' && readWrittenAddress(gateway?.host ?? '');
      if (!written) return;
      if (written.host) setValue('gatewayOn', true);
      if (written.protocol) setValue('gateway.protocol', written.protocol);
      if (written.port) setValue('gateway.port', written.port, { shouldValidate: true });
    });
    return unsubscribe;
  }, [setValue, watch]);

  return (
    <>
      <Card list>
        <SwitchRow
          title={t('ais.settings.use')}
          subtitle={t('ais.settings.useHint')}
          value={on.value}
          onChange={on.onChange}
        />
      </Card>
      <Card title={t('ais.settings.connection')}>
        <Segmented
          label={t('ais.settings.protocol')}
          options={PROTOCOLS}
          value={protocol.value}
          onChange={protocol.onChange}
        />
        <TextField
          control={control}
          name="gateway.host"
          label={t('ais.settings.host')}
          hint={t(`ais.settings.hostHint.${protocol.value}`)}
          inputMode="url"
          autoCapitalize="none"
        />
        <QuantityField
          control={control}
          name="gateway.port"
          label={t('ais.settings.port')}
          hint={t('ais.settings.portHint')}
          whole
        />
      </Card>
    </>
  );
}
