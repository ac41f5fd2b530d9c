import { useRef, useState, type ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import { useCommand, useOwnUndo } from '../../hooks/useCommand';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { withTyped } from '../../lib/records/edits';
import { canSave, hasChanges, namedWaypoints } from '../../lib/route/draft';
import type { ChartCamera } from '../../map/camera';
import type { Draft } from '../../store/collection';
import { IconButton, Note, useLeaveGuard } from '../../ui';
import { useRuler } from '../chart/ruler/useRuler';
import { EditorChart } from './EditorChart';
import { EditorFooter } from './EditorFooter';
import { EditorSheet, type Task } from './EditorSheet';
import { LegTable } from './LegTable';
import { PlanningFrame } from './PlanningFrame';
import { RouteFigures } from './RouteFigures';
import { useActiveRouteId } from './useActiveRouteId';
import { usePlanningLayout } from './usePlanningLayout';
import { usePulledChange } from './usePulledChange';
import { useRouteDraft } from './useRouteDraft';

type Props = {
  /** What the editor opens with. Without an id, saving makes a new route. */
  route: Draft<Route>;
  onLeave: () => void;
};

export function RouteEditor({ route, onLeave }: Props): ReactNode {
  const { routes, newId } = useServices();
  const { t } = useWording();
  const layout = usePlanningLayout();
  const wide = layout === 'wide';
  const active = useActiveRouteId() === route.id;
  const editing = useRouteDraft(route);
  const { draft, waypoints } = editing;
  const guard = useLeaveGuard(hasChanges(draft));
  const ruler = useRuler();
  const camera = useRef<ChartCamera>(null);
  // Chosen now, so that a double tap on Save cannot make two routes.
  const [routeId] = useState(() => route.id ?? newId());
  const pulled = usePulledChange(routeId);
  const [task, setTask] = useState<Task | null>(null);
  const [listWanted, setListWanted] = useState(false);
  useOwnUndo();
  useCommand('saveRoute', canSave(draft) && save);
  useCommand('renameRoute', () => setTask({ kind: 'rename' }));
  useCommand('reverseRoute', canSave(draft) && (() => editing.edit({ type: 'reverse' })));

  function save(): void {
    const opened = { name: draft.opened.name, waypoints: namedWaypoints(draft.opened.points) };
    const typed = withTyped(routes.get(routeId), opened, { name: draft.current.name, waypoints });
    routes.save({ ...route, ...typed, id: routeId });
    guard.release();
    onLeave();
  }

  function openWaypoint(id: string): void {
    editing.select(id);
    setTask({ kind: 'change', index: waypoints.findIndex((waypoint) => waypoint.id === id) });
  }

  function addByCoordinates(): void {
    if (editing.checkRoom()) setTask({ kind: 'add', index: waypoints.length });
  }

  const search = {
    icon: 'magnify',
    label: t('routes.editor.search'),
    onPress: () => editing.checkRoom() && setTask({ kind: 'search' }),
  } as const;

  // Above a list the chart would be too small to draw on, so only one of the two is shown.
  const listShown = listWanted && waypoints.length > 0;

  return (
    <>
      <PlanningFrame
        title={draft.current.name}
        onBack={onLeave}
        actions={
          <>
            {layout === 'stacked' && <IconButton {...search} />}
            <IconButton
              icon="pencil-outline"
              label={t('routes.rename')}
              onPress={() => setTask({ kind: 'rename' })}
            />
          </>
        }
        chart={
          <EditorChart
            camera={camera}
            editing={editing}
            ruler={ruler}
            onOpenWaypoint={openWaypoint}
          />
        }
        only={listShown ? 'inspector' : 'chart'}
        footer={
          <>
            {pulled && <Note tone="warning" text={t(`sync.editor.${pulled}`)} />}
            <EditorFooter
              editing={editing}
              active={active}
              listShown={listShown}
              onToggleList={() => setListWanted(!listShown)}
              search={search}
              onAdd={addByCoordinates}
              onSave={save}
            />
          </>
        }
      >
        {wide && <RouteFigures waypoints={waypoints} active={active} />}
        {wide && active && <Note text={t('routes.editor.rejoins')} />}
        {waypoints.length > 0 ? (
          <LegTable
            waypoints={waypoints}
            selectedId={editing.selectedId}
            onPress={({ id }) => openWaypoint(id)}
            onMove={({ id }, index) => {
              editing.edit({ type: 'move', id, index });
              editing.select(id);
            }}
          />
        ) : (
          <Note text={t('routes.editor.howTo')} />
        )}
      </PlanningFrame>
      {task && (
        <EditorSheet
          task={task}
          editing={editing}
          onPlace={(position) => camera.current?.centre(position)}
          onShowChart={() => setListWanted(false)}
          onNext={setTask}
        />
      )}
      {guard.question}
    </>
  );
}
