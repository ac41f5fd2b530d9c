import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { GatewayStatus } from '../../services/receivers/gateway';
import type { ColorName } from '../../theme';

const LIGHTS: Record<GatewayStatus, ColorName> = {
  unsupported: 'muted',
  off: 'muted',
  connecting: 'warning',
  connected: 'starboard',
  lost: 'port',
};

type AisSummary = { status: GatewayStatus; light: ColorName; count: number; summary: string };

/** The AIS status for its screen, its pill and the Safety hub. */
export function useAisSummary(): AisSummary {
  const { t, format } = useWording();
  const { gateway, lookout, settings } = useServices();
  const { status } = useStore(gateway.state);
  const count = useStore(lookout.state, ({ targets }) => targets.length);
  const { cpaNm, tcpaMin } = useStore(settings.state, ({ aisLimits }) => aisLimits);
  const summary = t('ais.summary', {
    count,
    distance: format.exact(cpaNm, 'distance').text,
    time: format.exact(tcpaMin, 'minutes').text,
  });
  return { status, light: LIGHTS[status], count, summary };
}
