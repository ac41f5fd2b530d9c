import { useState, type ReactNode } from 'react';

import type { LatLon } from '../../../contract/records';
import { useOwnMarks } from '../../hooks/useOwnMarks';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { MARK_SYMBOLS, type OwnKind, type OwnMark } from '../../lib/marks';
import { markName } from '../../presenters/placeNames';
import { useToast, type MenuItem } from '../../ui';
import { MarkForm, type MarkDraft } from './MarkForm';
import { MarkSheet } from './MarkSheet';
import { usePlaceLinks } from './usePlaceLinks';

export type MarkActions = {
  open(id: string): void;
  create(kind: OwnKind, position: LatLon | null): void;
  menuFor(mark: OwnMark): MenuItem[];
  /** The sheets that those open. */
  sheets: ReactNode;
};

/** On the cockpit's chart a mark is in view already, and a toast must leave the instruments free. */
export function useMarkActions(where: 'cockpit' | 'list'): MarkActions {
  const { marks } = useServices();
  const wording = useWording();
  const { t } = wording;
  const toast = useToast();
  const { goTo, showMark } = usePlaceLinks();
  const [openId, open] = useState<string | null>(null);
  const [draft, setDraft] = useState<MarkDraft | null>(null);
  const shown = useOwnMarks().find(({ id }) => id === openId);

  function remove(mark: OwnMark): void {
    marks.remove(mark.id);
    toast({
      text: t('marks.deleted', { name: markName(mark, wording) }),
      onUndo: () => marks.restore(mark.id),
      atTop: where === 'cockpit',
    });
  }

  function menuFor(mark: OwnMark): MenuItem[] {
    const show: MenuItem = {
      label: t('ais.showOnChart'),
      icon: 'map-outline',
      onPress: () => showMark(mark.id),
    };
    return [
      { label: t('marks.goHere'), icon: 'navigation-variant-outline', onPress: () => goTo(mark) },
      ...(where === 'list' ? [show] : []),
      {
        label: t('common.edit'),
        icon: 'pencil-outline',
        onPress: () => setDraft({ ...mark, position: mark }),
      },
      {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        destructive: true,
        onPress: () => remove(mark),
      },
    ];
  }

  return {
    open,
    menuFor,
    create: (kind, position) =>
      setDraft({ kind, position, name: null, symbol: MARK_SYMBOLS[kind][0], note: '' }),
    sheets: (
      <>
        {shown && <MarkSheet mark={shown} actions={menuFor(shown)} onClose={() => open(null)} />}
        {draft && <MarkForm draft={draft} onClose={() => setDraft(null)} />}
      </>
    ),
  };
}
