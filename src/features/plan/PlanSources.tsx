import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { MINUTE_MS } from '../../lib/measures';
import type { Plan } from '../../lib/plan/plan';
import { sourceText } from '../../presenters/windText';
import { Text } from '../../ui';

type Props = { plan: Plan; withWind: boolean };

/** Names the sources of tide and wind, and says that tidal streams are left out. */
export function PlanSources({ plan: { rows }, withWind }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const nowMs = useNow(MINUTE_MS);
  const grids = new Set(withWind ? rows.flatMap(({ wind }) => wind?.grid ?? []) : []);
  const lines = [
    t('plan.noStreams'),
    ...(rows.some(({ gate }) => gate?.tide) ? [t('plan.gate.predicted')] : []),
    ...[...grids].map((grid) => joined(t('plan.wind'), sourceText(grid, nowMs, wording))),
  ];
  return (
    <Text variant="caption" color="muted">
      {lines.join('\n')}
    </Text>
  );
}
