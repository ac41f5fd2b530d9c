import type { ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import { HOUR_MS, MINUTE_MS } from '../../lib/measures';
import type { Plan } from '../../lib/plan/plan';
import { adviceText, momentText } from '../../presenters/planText';
import { Note } from '../../ui';
import { useChangeWaypoint } from './useChangeWaypoint';
import { useSetDeparture } from './useSetDeparture';

type Props = { route: Route; plan: Plan };

/** The plan's warnings, with a button where another departure solves one. */
export function PlanNotes({ route, plan }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const setDeparture = useSetDeparture(route);
  const changeWaypoint = useChangeWaypoint(route);
  const nowMs = useNow(MINUTE_MS);
  const { boat, departureMs, speedKn, advice } = plan;

  function leaveAt(utcMs: number): void {
    const stage = advice?.stage;
    if (!stage?.stoppedMs) return setDeparture(utcMs);
    changeWaypoint(stage.from.id, { stopHours: (utcMs - stage.stoppedMs) / HOUR_MS });
  }

  return (
    <>
      {!boat && departureMs < nowMs && (
        <Note
          tone="warning"
          text={t('plan.departure.past')}
          action={{ label: t('plan.departure.now'), onPress: () => setDeparture(null) }}
        />
      )}
      {speedKn === null && <Note text={t('plan.live.stopped')} />}
      {advice && (
        <Note
          testID="plan-advice"
          tone="warning"
          text={adviceText(advice, wording)}
          action={
            'departureMs' in advice
              ? {
                  label: t('plan.advice.apply', {
                    moment: momentText(advice.departureMs, wording),
                  }),
                  onPress: () => leaveAt(advice.departureMs),
                }
              : undefined
          }
        />
      )}
    </>
  );
}
