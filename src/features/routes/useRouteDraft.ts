import { useMemo, useState } from 'react';

import { MAX_WAYPOINTS, type LatLon, type Route, type Waypoint } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import {
  applyEdit,
  isFull,
  namedWaypoints,
  openDraft,
  undoEdit,
  type PointDetails,
  type RouteDraft,
  type RouteEdit,
} from '../../lib/route/draft';
import { useToast } from '../../ui';

export type DraftEditing = {
  draft: RouteDraft;
  /** As they would be saved. */
  waypoints: Waypoint[];
  /** The waypoint that was last added or handled. */
  selectedId: string | null;
  select(id: string): void;
  edit(edit: RouteEdit): void;
  /** Whether one more waypoint fits. If not, the user is told the limit. */
  checkRoom(): boolean;
  /** At the end, unless an index is given. */
  insert(at: LatLon & Partial<PointDetails>, index?: number): void;
  undo(): void;
};

export function useRouteDraft(route: Pick<Route, 'name' | 'waypoints'>): DraftEditing {
  const { newId } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const [draft, setDraft] = useState(() => openDraft(route));
  const [selectedId, select] = useState<string | null>(null);
  const { points } = draft.current;
  const waypoints = useMemo(() => namedWaypoints(points), [points]);

  const edit = (change: RouteEdit): void => setDraft((before) => applyEdit(before, change));

  function checkRoom(): boolean {
    if (!isFull(draft)) return true;
    toast({ text: t('routes.editor.full', { count: MAX_WAYPOINTS }) });
    return false;
  }

  return {
    draft,
    waypoints,
    selectedId,
    select,
    edit,
    checkRoom,
    insert({ lat, lon, name = null, gate, stopHours, speedKn, note }, index) {
      if (!checkRoom()) return;
      const id = newId();
      edit({
        type: 'insert',
        index,
        point: { id, name, lat, lon, gate, stopHours, speedKn, note },
      });
      select(id);
    },
    undo: () => setDraft(undoEdit),
  };
}
