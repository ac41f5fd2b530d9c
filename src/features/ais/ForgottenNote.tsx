import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Note } from '../../ui';
import { SteerToBeacon } from './SteerToBeacon';

type Props = { mmsi: string; onDone: () => void };

/** Shown once the lookout has dropped the target. For a beacon it links to the mark. */
export function ForgottenNote({ mmsi, onDone }: Props): ReactNode {
  const { t, format } = useWording();
  const now = useNow();
  const mark = useStore(useServices().marks.state, ({ items }) =>
    items.findLast(({ beacon }) => beacon?.mmsi === mmsi),
  );
  if (!mark) return <Note text={t('ais.forgotten')} />;

  const age = format.age(mark.receivedAt ? now - Date.parse(mark.receivedAt) : null);
  return (
    <>
      <Note
        tone="warning"
        text={t('ais.beaconForgotten', { age, position: format.position(mark) })}
      />
      <SteerToBeacon mmsi={mmsi} onDone={onDone} />
    </>
  );
}
