import type { ReactNode } from 'react';

import type { LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { RenameSheet } from '../../ui';
import { PlaceChooser } from '../places/PlaceChooser';
import { useAddPlace } from './useAddPlace';
import type { DraftEditing } from './useRouteDraft';
import { WaypointSheet } from './WaypointSheet';

/** Which sheet the editor has open. */
export type Task =
  { kind: 'rename' } | { kind: 'search' } | { kind: 'add' | 'change'; index: number };

type Props = {
  task: Task;
  editing: DraftEditing;
  /** A position was typed or found, which may lie outside the chart's view. */
  onPlace: (position: LatLon) => void;
  onShowChart: () => void;
  onNext: (task: Task | null) => void;
};

export function EditorSheet({ task, editing, onPlace, onShowChart, onNext }: Props): ReactNode {
  const { t } = useWording();
  const { draft, edit, insert, checkRoom } = editing;
  const addPlace = useAddPlace(editing);
  const close = (): void => onNext(null);

  if (task.kind === 'rename') {
    return (
      <RenameSheet
        title={t('routes.rename')}
        name={draft.current.name}
        onSave={(name) => edit({ type: 'rename', name })}
        onClose={close}
      />
    );
  }

  if (task.kind === 'search') {
    return (
      <PlaceChooser
        title={t('routes.editor.search')}
        onChoose={({ source, place }) => {
          if (!place) return onShowChart();
          addPlace(source, place);
          onPlace(place);
        }}
        onClose={close}
      />
    );
  }

  const { kind, index } = task;
  if (kind === 'add') {
    return (
      <WaypointSheet
        key={kind}
        index={index}
        onSave={(typed) => {
          insert(typed, index);
          onPlace(typed);
        }}
        onClose={close}
      />
    );
  }

  const point = draft.current.points[index];
  return (
    <WaypointSheet
      key={kind}
      index={index}
      point={point}
      reshape={{
        onInsertBefore: () => onNext(checkRoom() ? { kind: 'add', index } : null),
        onDelete() {
          close();
          edit({ type: 'remove', id: point.id });
        },
      }}
      onSave={(to) => {
        edit({ type: 'change', id: point.id, to });
        if (to.lat !== point.lat || to.lon !== point.lon) onPlace(to);
      }}
      onClose={close}
    />
  );
}
