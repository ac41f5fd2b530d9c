import { useMemo, useState, type ReactNode, type RefObject } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { canSave, canUndo, type DraftPoint } from '../../lib/route/draft';
import type { ChartCamera } from '../../map/camera';
import type { ChartPress } from '../../map/ChartView';
import { Pill } from '../../ui';
import type { Ruler } from '../chart/ruler/useRuler';
import { legHandles } from './legHandles';
import { RouteChart } from './RouteChart';
import { useAddPlace } from './useAddPlace';
import type { DraftEditing } from './useRouteDraft';

type Props = {
  camera: RefObject<ChartCamera | null>;
  editing: DraftEditing;
  ruler: Ruler;
  onOpenWaypoint: (id: string) => void;
};

/** Turns presses and drags on the chart into edits. */
export function EditorChart({ camera, editing, ruler, onOpenWaypoint }: Props): ReactNode {
  const { marks, harbours } = useServices();
  const { t } = useWording();
  const addPlace = useAddPlace(editing);
  const { desktop } = useLayout();
  const { draft, waypoints, selectedId, select, edit, insert, undo } = editing;
  const [hasDragged, setHasDragged] = useState(false);
  const handles = useMemo(() => legHandles(waypoints), [waypoints]);
  const howToAdd = desktop ? 'routes.editor.clickToAdd' : 'routes.editor.tapToAdd';

  const { points } = draft.current;
  const indexOf = (id: string): number => points.findIndex((point) => point.id === id);
  const returnTo = ({ lat, lon, name }: DraftPoint): void => insert({ lat, lon, name });
  const [start, end] = [points[0], points[points.length - 1]];
  const canClose = canSave(draft) && (start.lat !== end.lat || start.lon !== end.lon);

  function tap({ position, hit }: ChartPress): void {
    const mark = hit?.kind === 'mark' && marks.get(hit.id);
    const harbour = hit?.kind === 'harbour' && harbours.state.getState().value?.get(hit.id);
    if (mark) addPlace('mark', mark);
    else if (harbour) addPlace(harbour.type, { ...harbour, id: null });
    else if (hit?.kind === 'waypoint') onOpenWaypoint(hit.id);
    else insert(position, hit?.kind === 'leg' ? indexOf(hit.id) : undefined);
  }

  // Also on a leg or a waypoint, so that a route can come back the way it went.
  function hold({ position, hit }: ChartPress): void {
    if (hit?.kind === 'waypoint' && hit.id !== end.id) returnTo(points[indexOf(hit.id)]);
    else insert(position);
  }

  return (
    <RouteChart
      camera={camera}
      waypoints={waypoints}
      selectedId={selectedId}
      ruler={ruler}
      onPress={tap}
      onLongPress={hold}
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
      {canClose && (
        <Pill
          icon="arrow-u-left-top"
          color="accent"
          label={t('routes.editor.backToStart')}
          onPress={() => returnTo(start)}
        />
      )}
      {canSave(draft) && !hasDragged && (
        <Pill icon="cursor-move" label={t('routes.editor.dragToMove')} />
      )}
    </RouteChart>
  );
}
