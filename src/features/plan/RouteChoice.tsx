import { useState, type ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import { useRoutes } from '../../hooks/useRoutes';
import { useWording } from '../../hooks/useWording';
import { Row, Sheet } from '../../ui';
import { RouteChoices } from '../routes/library/RouteChoices';
import { RouteThumbnail } from '../routes/RouteThumbnail';

type Props = Pick<Route, 'name' | 'waypoints'> & { onChoose: (route: Route) => void };

function AllRoutes({ onChoose }: Pick<Props, 'onChoose'>): ReactNode {
  return <RouteChoices routes={useRoutes()} onChoose={onChoose} />;
}

export function RouteChoice({ name, waypoints, onChoose }: Props): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);

  function choose(chosen: Route): void {
    setOpen(false);
    onChoose(chosen);
  }

  return (
    <>
      <Row
        testID="plan-route"
        title={name}
        subtitle={t('cockpit.chooseRoute')}
        leading={<RouteThumbnail waypoints={waypoints} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('cockpit.chooseRoute')} onClose={() => setOpen(false)}>
          <AllRoutes onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
