import type { z } from 'zod';

import type { PlainKey } from '../../i18n/keys';
import { isUsableAddress, readWrittenAddress } from '../../lib/nmea/address';
import { settingsSchema } from '../../lib/settings';

const fields = settingsSchema.pick({ gatewayOn: true, gateway: true, aisLimits: true });

export type AisSettings = z.infer<typeof fields>;

/** The host field holds what was typed or pasted. What comes out is the bare host. */
export const aisSettingsSchema = fields.transform((values, context): AisSettings => {
  const written = readWrittenAddress(values.gateway.host);
  const gateway = { ...values.gateway, host: written?.host ?? '' };
  if (!isUsableAddress(gateway) && (values.gatewayOn || !written)) {
    const message: PlainKey = 'ais.settings.hostError';
    context.addIssue({ code: 'custom', path: ['gateway', 'host'], message });
  }
  return { ...values, gateway };
});
