import { useMemo, useState, type ReactNode, type RefObject } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import { canSave, canUndo } from '../../lib/route/draft';
import type { ChartCamera } from '../../map/camera';
import type { ChartPress } from '../../map/ChartView';
import { Pill } from '../../ui';
import type { Ruler } from '../chart/ruler/useRuler';
import { legHandles } from './legHandles';
import { RouteChart } from './RouteChart';
import type { DraftEditing } from './useRouteDraft';

type Props = {
  camera: RefObject<ChartCamera | null>;
  editing: DraftEditing;
  ruler: Ruler;
  onOpenWaypoint: (id: string) => void;
};

/** Turns presses and drags on the chart into edits. */
export function EditorChart({ camera, editing, ruler, onOpenWaypoint }: Props): ReactNode {
  const { t } = useWording();
  const { desktop } = useLayout();
  const { draft, waypoints, selectedId, select, edit, insert, undo } = editing;
  const [hasDragged, setHasDragged] = useState(false);
  const handles = useMemo(() => legHandles(waypoints), [waypoints]);
  const howToAdd = desktop ? 'routes.editor.clickToAdd' : 'routes.editor.tapToAdd';

  const append = ({ position }: ChartPress): void => insert(position);

  function tap(press: ChartPress): void {
    const { position, hit } = press;
    if (!hit) return append(press);
    if (hit.kind === 'waypoint') return onOpenWaypoint(hit.id);
    const legEndIndex = waypoints.findIndex(({ id }) => id === hit.id);
    insert(position, legEndIndex);
  }

  return (
    <RouteChart
      camera={camera}
      waypoints={waypoints}
      selectedId={selectedId}
      ruler={ruler}
      onPress={tap}
      // Also on top of a leg, so that a route can come back the way it went.
      onLongPress={append}
      draggable={{
        points: waypoints,
        between: { handles, onDrop: insert },
        onDrop(id, to) {
          edit({ type: 'change', id, to });
          select(id);
          setHasDragged(true);
        },
      }}
      undo={{ disabled: !canUndo(draft), onPress: undo }}
    >
      {!canSave(draft) && <Pill icon="gesture-tap" label={t(howToAdd)} />}
      {canSave(draft) && !hasDragged && (
        <Pill icon="cursor-move" label={t('routes.editor.dragToMove')} />
      )}
    </RouteChart>
  );
}
