import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { EmptyState, Screen } from '../../ui';

export function LogbookScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('logbook.title')}>
      <EmptyState
        icon="notebook-outline"
        title={t('logbook.empty.title')}
        text={t('logbook.empty.text')}
      />
    </Screen>
  );
}
