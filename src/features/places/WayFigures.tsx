import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { guideTo } from '../../lib/route/guidance';
import { Columns, Figure } from '../../ui';

type Props = { to: LatLon };

/** Distance, bearing and time from the boat to a place. */
export function WayFigures({ to }: Props): ReactNode {
  const { t, format } = useWording();
  const { position } = useServices();
  const boat = useStore(position.state, ({ fix, live }) => (live ? fix : null));
  const way = boat && guideTo(to, boat);
  return (
    <Columns minWidth={88}>
      <Figure
        size="sm"
        label={t('cockpit.distance')}
        {...format.shortDistance(way && way.toWaypoint.distanceNm)}
      />
      <Figure
        size="sm"
        label="BRG"
        spokenLabel={t('settings.help.terms.brg.name')}
        {...format.bearing(way && way.bearingDeg)}
      />
      <Figure
        size="sm"
        label="TTG"
        spokenLabel={t('settings.help.terms.ttg.name')}
        {...format.duration(way && way.toWaypoint.ttgMs)}
      />
    </Columns>
  );
}
