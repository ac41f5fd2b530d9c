import { useCallback, useState, type ReactNode } from 'react';

import type { Route, Waypoint } from '../../../contract/records';
import { automaticName, openDraft } from '../../lib/route/draft';
import { WaypointSheet } from '../routes/WaypointSheet';
import { useChangeWaypoint } from './useChangeWaypoint';

type Opener = { open: (waypoint: Waypoint) => void; view: ReactNode };

/** Edits one waypoint of a saved route, so that a stop or a gate is set without leaving the plan. */
export function useWaypointSheet(route: Route): Opener {
  const change = useChangeWaypoint(route);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = useCallback(({ id }: Waypoint) => setOpenId(id), []);
  const index = route.waypoints.findIndex(({ id }) => id === openId);
  return {
    open,
    view: openId && index >= 0 && (
      <WaypointSheet
        index={index}
        point={openDraft(route).current.points[index]}
        onSave={(typed) => change(openId, { ...typed, name: typed.name ?? automaticName(index) })}
        onClose={() => setOpenId(null)}
      />
    ),
  };
}
