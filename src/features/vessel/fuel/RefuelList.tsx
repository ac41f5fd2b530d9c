import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FuelEntry } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { Card, Row, useToast } from '../../../ui';
import { RefuelSheet } from './RefuelSheet';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

type Props = { tankL: number };

const isListed = ({ event }: FuelEntry): boolean =>
  event.kind === 'refuel' || event.kind === 'level';

function EntryRow({ entry, onEdit }: { entry: FuelEntry; onEdit: () => void }): ReactNode {
  const { t, format } = useWording();
  const { fuel } = useServices();
  const toast = useToast();
  const { id, event } = entry;
  if (event.kind !== 'refuel' && event.kind !== 'level') return null;
  const refuel = event.kind === 'refuel';
  const kind = refuel ? (event.toFull ? 'full' : 'part') : 'level';
  const volume = format.exact(refuel ? event.litres : event.levelL, 'volume').text;
  const madeMs = Date.parse(entry.time);

  function remove(): void {
    fuel.remove(id);
    toast({ text: t('vessel.refuels.deleted'), onUndo: () => fuel.restore(id) });
  }

  return (
    <Row
      icon={refuel ? 'gas-station-outline' : 'gauge'}
      title={t(`vessel.refuels.${kind}`, { volume })}
      subtitle={joined(format.date(madeMs), format.time(madeMs))}
      onPress={refuel ? onEdit : undefined}
      menu={[
        ...(refuel
          ? [{ label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit } as const]
          : []),
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}

/** The refuels and the levels set by hand, newest first. */
export function RefuelList({ tankL }: Props): ReactNode {
  const { t } = useWording();
  const { items } = useStore(useServices().fuel.entries);
  const entries = useMemo(() => items.filter(isListed).sort((a, b) => b.at - a.at), [items]);
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const [edited, setEdited] = useState<FuelEntry | null>(null);

  return (
    <>
      {entries.length > 0 && (
        <Card list title={t('vessel.refuels.title')}>
          {entries.slice(0, shownCount).map((entry) => (
            <EntryRow key={entry.id} entry={entry} onEdit={() => setEdited(entry)} />
          ))}
          {entries.length > shownCount && (
            <Row
              icon="history"
              title={t('vessel.refuels.earlier')}
              onPress={() => setShownCount(shownCount + MORE_SHOWN)}
            />
          )}
        </Card>
      )}
      {edited && <RefuelSheet entry={edited} tankL={tankL} onClose={() => setEdited(null)} />}
    </>
  );
}
