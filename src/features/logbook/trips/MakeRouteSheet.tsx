import type { ReactNode } from 'react';

import type { Track } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { ConfirmSheet, useToast } from '../../../ui';
import { useRouteLinks } from '../../routes/useRouteLinks';

type Props = { trip: Track; name: string; onClose: () => void };

export function MakeRouteSheet({ trip, name, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { trips } = useServices();
  const { toRoute } = useRouteLinks();
  const toast = useToast();

  async function make(): Promise<void> {
    const route = await trips.makeRoute(trip, name);
    if (route) toRoute(route.id);
    else toast({ text: t('gpx.toRoute.tooShort') });
  }

  return (
    <ConfirmSheet
      title={t('gpx.toRoute.title')}
      text={t('gpx.toRoute.text')}
      confirmLabel={t('gpx.toRoute.confirm')}
      onConfirm={make}
      onClose={onClose}
    />
  );
}
