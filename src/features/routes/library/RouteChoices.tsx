import { useState, type ReactNode } from 'react';

import type { Route } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { Card, Note, Row, SearchField } from '../../../ui';
import { RouteThumbnail } from '../RouteThumbnail';
import { useRouteSize } from '../useRouteSize';

/** A sheet draws all its rows at once, so the rest are reached by searching. */
const MAX_CHOICES = 12;

type ChoiceProps = { route: Route; onChoose: (route: Route) => void };

function Choice({ route, onChoose }: ChoiceProps): ReactNode {
  return (
    <Row
      testID="route-choice"
      title={route.name}
      subtitle={useRouteSize(route.waypoints).line}
      leading={<RouteThumbnail waypoints={route.waypoints} />}
      onPress={() => onChoose(route)}
    />
  );
}

type Props = Pick<ChoiceProps, 'onChoose'> & { routes: readonly Route[] };

export function RouteChoices({ routes, onChoose }: Props): ReactNode {
  const { t, matches } = useWording();
  const [query, setQuery] = useState('');
  const found = routes.filter(({ name }) => matches(name, query));
  return (
    <>
      {routes.length > MAX_CHOICES && (
        <SearchField label={t('library.search')} onChangeText={setQuery} />
      )}
      {found.length === 0 ? (
        <Note text={t('library.noMatch')} />
      ) : (
        <Card list>
          {found.slice(0, MAX_CHOICES).map((route) => (
            <Choice key={route.id} route={route} onChoose={onChoose} />
          ))}
        </Card>
      )}
      {found.length > MAX_CHOICES && <Note text={t('library.join.more')} />}
    </>
  );
}
