import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { SECOND_MS } from '../../../lib/measures';
import { HOLD_TO_RAISE_MS } from '../../../lib/mob';
import { Row } from '../../../ui';
import { MobButton } from './MobButton';
import { useHoldHint } from './useHoldHint';

/** The hold button, with how it is used or since when it has been running. */
export function MobRow(): ReactNode {
  const { t, format } = useWording();
  const { event } = useStore(useServices().mob.state);
  const [hint, setHinting] = useHoldHint();
  return (
    <Row
      title={hint && !event ? hint : t('mob.title')}
      subtitle={
        event
          ? t('mob.since', { time: format.time(event.t) })
          : t('mob.hold', { seconds: format.number(HOLD_TO_RAISE_MS / SECOND_MS) })
      }
      color={event || hint ? 'port' : undefined}
      leading={<MobButton large onTooShort={() => setHinting(true)} testID="mob-hold-safety" />}
    />
  );
}
