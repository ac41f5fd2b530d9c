import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import type { Target } from '../../lib/ais/target';
import { Note } from '../../ui';

type Props = { target: Target };

export function TargetNotes({
  target: { lost, silentMs, position, safetyText },
}: Props): ReactNode {
  const { t, format } = useWording();
  const now = useNow();
  return (
    <>
      {silentMs !== null ? (
        <Note tone="warning" text={t('ais.silentNote', { age: format.age(silentMs) })} />
      ) : (
        lost && <Note tone="warning" text={t('ais.lostNote')} />
      )}
      {!position && <Note tone="warning" text={t('ais.noBeaconFix')} />}
      {safetyText && (
        <Note
          tone="warning"
          text={t('ais.safetyText', {
            text: safetyText.text,
            age: format.age(now - safetyText.receivedAt),
          })}
        />
      )}
    </>
  );
}
