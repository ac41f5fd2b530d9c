import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { EmptyState, Screen } from '../../ui';
import { useRouteLinks } from './useRouteLinks';

/** Where a link leads to a route that is not there. */
export function MissingRoute(): ReactNode {
  const { t } = useWording();
  const { toLibrary } = useRouteLinks();
  return (
    <Screen title={t('routes.title')} onBack={toLibrary}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('routes.missing.title')}
        text={t('routes.missing.text')}
        action={{ label: t('routes.missing.action'), onPress: toLibrary }}
      />
    </Screen>
  );
}
