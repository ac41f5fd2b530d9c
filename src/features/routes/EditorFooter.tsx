import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { canSave } from '../../lib/route/draft';
import { Text } from '../../ui';
import { PlanningButtons, type PlanningAction } from './PlanningButtons';
import { RouteFigures } from './RouteFigures';
import { usePlanningLayout } from './usePlanningLayout';
import type { DraftEditing } from './useRouteDraft';

type Props = {
  editing: DraftEditing;
  /** The route is being followed. */
  active: boolean;
  listShown: boolean;
  onToggleList: () => void;
  /** Left to the title bar where the list's switch needs its room. */
  search: PlanningAction;
  onAdd: () => void;
  onSave: () => void;
};

export function EditorFooter({
  editing: { draft, waypoints },
  active,
  listShown,
  onToggleList,
  search,
  onAdd,
  onSave,
}: Props): ReactNode {
  const { t } = useWording();
  const layout = usePlanningLayout();
  const ready = canSave(draft);
  const add = {
    icon: 'map-marker-plus-outline',
    label: t('routes.editor.byCoordinates'),
    onPress: onAdd,
  } as const;
  const toggle = {
    icon: listShown ? 'map-outline' : 'format-list-numbered',
    label: t(listShown ? 'routes.editor.showChart' : 'routes.editor.showList'),
    disabled: waypoints.length === 0,
    onPress: onToggleList,
  } as const;

  return (
    <>
      {!ready && <Text color="muted">{t('routes.editor.needsTwo')}</Text>}
      {ready && layout !== 'wide' && <RouteFigures waypoints={waypoints} active={active} />}
      <PlanningButtons
        primary={{
          icon: 'check',
          label: t('routes.editor.save'),
          disabled: !ready,
          onPress: onSave,
        }}
        others={layout === 'stacked' ? [toggle, add] : [search, add]}
      />
    </>
  );
}
