import type { ReactNode } from 'react';

import { MANOEUVRES, type LogEvent } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { eventTitle } from '../../presenters/entryText';
import { MenuSheet } from '../../ui';
import { iconOf } from './entryIcons';

const EVENTS: LogEvent[] = [
  { type: 'custom' },
  { type: 'watchChange', names: [] },
  ...MANOEUVRES.map((manoeuvre) => ({ type: 'manoeuvre', manoeuvre }) as const),
];

type Props = { onChoose: (event: LogEvent) => void; onClose: () => void };

/** Asks what happened, for an entry that was forgotten. */
export function AddEntryMenu({ onChoose, onClose }: Props): ReactNode {
  const wording = useWording();
  const items = EVENTS.map((event) => ({
    label: eventTitle(event, wording),
    icon: iconOf(event),
    onPress: () => onChoose(event),
  }));
  return <MenuSheet title={wording.t('logbook.entry.add')} items={items} onClose={onClose} />;
}
