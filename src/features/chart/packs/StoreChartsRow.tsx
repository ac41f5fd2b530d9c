import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import type { PackRoute } from '../../../lib/charts/pack';
import { Row } from '../../../ui';
import { usePack } from './usePack';

type Props = { route: PackRoute; onPress: () => void };

export function StoreChartsRow({ route, onPress }: Props): ReactNode {
  const { t } = useWording();
  const { standing } = usePack(route);
  return (
    <Row
      icon="tray-arrow-down"
      title={t('packs.title')}
      subtitle={`${route.name}\n${standing}`}
      onPress={onPress}
    />
  );
}
