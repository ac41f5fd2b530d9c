import type { z } from 'zod';

import type { PlainKey } from '../../i18n/keys';
import { isUsableAddress, readWrittenAddress } from '../../lib/nmea/address';
import { settingsSchema } from '../../lib/settings';

const fields = settingsSchema.pick({ gatewayOn: true, gateway: true, aisLimits: true });

export type AisSettings = z.infer<typeof fields>;

function withBareHost(values: AisSettings): AisSettings {
  const host = readWrittenAddress(values.gateway.host)?.host ?? '';
  return { ...values, gateway: { ...values.gateway, host } };
}

function hasFittingHost(values: AisSettings): boolean {
  const leftEmpty = !values.gatewayOn && values.gateway.host.trim() === '';
  return leftEmpty || isUsableAddress(withBareHost(values).gateway);
}

/** The host field holds what was typed or pasted. What comes out is the bare host. */
export const aisSettingsSchema = fields
  .refine(hasFittingHost, {
    path: ['gateway', 'host'],
    error: 'ais.settings.hostError' satisfies PlainKey,
  })
  .transform(withBareHost);
