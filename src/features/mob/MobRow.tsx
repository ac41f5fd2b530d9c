import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { SECOND_MS } from '../../lib/measures';
import { MOB_HOLD_MS } from '../../lib/mob';
import { Row } from '../../ui';
import { MobButton } from './MobButton';

/** The hold button, with how it is used or since when it has been running. */
export function MobRow(): ReactNode {
  const { t, format } = useWording();
  const { event } = useStore(useServices().mob.state);
  return (
    <Row
      title={t('mob.title')}
      subtitle={
        event
          ? t('mob.since', { time: format.time(event.t) })
          : t('mob.hold', { seconds: format.number(MOB_HOLD_MS / SECOND_MS) })
      }
      color={event ? 'port' : undefined}
      leading={<MobButton large testID="mob-hold-safety" />}
    />
  );
}
