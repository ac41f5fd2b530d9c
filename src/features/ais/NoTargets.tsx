import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { GatewayStatus } from '../../services/receivers/gateway';
import { EmptyState, type IconName } from '../../ui';

const ICONS: Record<GatewayStatus, IconName> = {
  unsupported: 'tablet-cellphone',
  off: 'access-point',
  connecting: 'access-point',
  connected: 'radar',
  lost: 'access-point-off',
};

type Props = { onOpenSettings: () => void };

/** Says why the list is empty, and what to do about it. */
export function NoTargets({ onOpenSettings }: Props): ReactNode {
  const { t } = useWording();
  const { status } = useStore(useServices().gateway.state);
  const mendable = status === 'off' || status === 'lost';
  return (
    <EmptyState
      icon={ICONS[status]}
      title={t(`ais.empty.${status}.title`)}
      text={t(`ais.empty.${status}.text`)}
      action={mendable ? { label: t('ais.setUp'), onPress: onOpenSettings } : undefined}
    />
  );
}
