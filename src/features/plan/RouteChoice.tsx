import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Row, Sheet } from '../../ui';
import { RouteChoices } from '../library/RouteChoices';
import { RouteThumbnail } from '../routes/RouteThumbnail';

type Props = { route: Route; onChoose: (route: Route) => void };

export function RouteChoice({ route, onChoose }: Props): ReactNode {
  const { t } = useWording();
  const { items } = useStore(useServices().routes.state);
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
        subtitle={t('cockpit.chooseRoute')}
        leading={<RouteThumbnail waypoints={route.waypoints} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('cockpit.chooseRoute')} onClose={() => setOpen(false)}>
          <RouteChoices routes={items} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
