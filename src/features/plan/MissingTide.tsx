import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MAX_GATE_HOURS } from '../../../contract/records';
import { useNow } from '../../hooks/useNow';
import { useServerRemedy } from '../../hooks/useServer';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/measures';
import { targetKey, type TideTarget } from '../../lib/tide/stored';
import { backendText } from '../../presenters/backendText';
import { TIDE_REACH_DAYS } from '../../services/weather/tides';
import { Note } from '../../ui';

type Props = { target: TideTarget; atMs: number };

/** Why a gate has no tide at that time, with a retry where one can help. */
export function MissingTide({ target, atMs }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { tides } = useServices();
  const nowMs = useNow(MINUTE_MS);
  const attempt = useStore(tides.attempts, (attempts) => attempts[targetKey(target)]);
  const remedy = useServerRemedy(attempt?.problem, () =>
    tides.retry({ ...target, untilMs: atMs + DAY_MS }),
  );

  if (atMs < nowMs) return <Note text={t('plan.gate.past')} />;
  if (atMs + MAX_GATE_HOURS * HOUR_MS > nowMs + TIDE_REACH_DAYS * DAY_MS) {
    return <Note text={t('plan.gate.tooFar', { days: TIDE_REACH_DAYS })} />;
  }
  if (!attempt?.problem) return <Note text={t('tides.loading')} />;
  return <Note tone="warning" text={backendText(attempt.problem, wording)} action={remedy} />;
}
