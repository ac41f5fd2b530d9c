import { useState, type ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import { useRoutes } from '../../hooks/useRoutes';
import { useWording } from '../../hooks/useWording';
import { Row, Sheet } from '../../ui';
import { RouteChoices } from '../routes/library/RouteChoices';
import { RouteThumbnail } from '../routes/RouteThumbnail';
import { useRouteSize } from '../routes/useRouteSize';

type Props = { route: Route; onChoose: (route: Route) => void };

export function RouteChoice({ route, onChoose }: Props): ReactNode {
  const routes = useRoutes();
  const { t } = useWording();
  const size = useRouteSize(route.waypoints);
  const [open, setOpen] = useState(false);

  function choose(chosen: Route): void {
    setOpen(false);
    onChoose(chosen);
  }

  return (
    <>
      <Row
        testID="plan-route"
        title={route.name}
        subtitle={size.line}
        leading={<RouteThumbnail waypoints={route.waypoints} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('cockpit.chooseRoute')} onClose={() => setOpen(false)}>
          <RouteChoices routes={routes} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
