import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRoutes } from '../../../hooks/useRoutes';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { isLowFuel } from '../../../lib/fuel/tank';
import { Button, Card, Note } from '../../../ui';
import { RouteRow } from '../../routes/RouteRow';
import { useActiveRouteId } from '../../routes/useActiveRouteId';
import { useRouteLinks } from '../../routes/useRouteLinks';
import { ConsumptionCard } from '../../vessel/fuel/ConsumptionCard';
import { TankCard } from '../../vessel/fuel/TankCard';
import { VESSEL_ICONS } from '../../vessel/vesselIcons';
import type { HubEntry } from './Hub';
import { HubRow } from './HubRow';
import { MARKS_ENTRY } from './marksEntry';
import { PLAN_ENTRY } from './planEntry';
import { WEATHER_ENTRY } from './weatherEntry';

const NEWEST_ROUTES = 3;

function RoutesLink(): ReactNode {
  const { t } = useWording();
  const { openRoutes } = useOpenScreen();
  const items = useRoutes();
  const activeId = useActiveRouteId();
  const name = items.find(({ id }) => id === activeId)?.name ?? null;
  const count = items.length;
  return (
    <HubRow
      icon="map-marker-path"
      title={t('routes.title')}
      subtitle={joined(
        count > 0 ? t('shell.hub.routeCount', { count }) : t('routes.empty.title'),
        name && t('shell.hub.activeRoute', { name }),
      )}
      onPress={openRoutes}
    />
  );
}

function NewestRoutes(): ReactNode {
  const { t } = useWording();
  const { toNewRoute } = useRouteLinks();
  const newest = useRoutes().slice(-NEWEST_ROUTES).reverse();
  const activeId = useActiveRouteId();
  return (
    <>
      {newest.length > 0 && (
        <Card list>
          {newest.map((route) => (
            <RouteRow key={route.id} route={route} active={route.id === activeId} />
          ))}
        </Card>
      )}
      <Button icon="plus" label={t('routes.new')} onPress={toNewRoute} />
    </>
  );
}

function VesselLink(): ReactNode {
  const { t, format } = useWording();
  const { openVessel } = useOpenScreen();
  const { state } = useServices().fuel;
  const vessel = useStore(state, (fuel) => fuel.vessel);
  const low = useStore(state, ({ share }) => isLowFuel(share));
  const volume = useStore(state, ({ tank }) => tank && format.volume(tank.levelL).text);
  return (
    <HubRow
      icon={VESSEL_ICONS[vessel?.type ?? 'sail']}
      title={t('vessel.title')}
      subtitle={joined(
        vessel?.name ?? t('vessel.none.title'),
        volume && t('shell.hub.fuelLeft', { volume }),
      )}
      troubled={low}
      onPress={openVessel}
    />
  );
}

function TankAndCurve(): ReactNode {
  const { t } = useWording();
  const { vessel, tank } = useStore(useServices().fuel.state);
  if (!vessel?.fuel || !tank) {
    return <Note text={t(vessel ? 'vessel.noFuel.text' : 'vessel.none.text')} />;
  }
  return (
    <>
      <TankCard tank={tank} tankL={vessel.fuel.tankL} />
      <ConsumptionCard system={vessel.fuel} factor={tank.calibrationFactor} />
    </>
  );
}

/** Each list is a column, to which further entries are added. */
export const VOYAGE_ENTRIES: HubEntry[][] = [
  [{ Link: RoutesLink, Glimpse: NewestRoutes }, PLAN_ENTRY, MARKS_ENTRY],
  [WEATHER_ENTRY, { Link: VesselLink, Glimpse: TankAndCurve }],
];
