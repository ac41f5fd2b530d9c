import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { MINUTE_MS } from '../../lib/measures';
import type { Plan } from '../../lib/plan/plan';
import { windSourceTexts } from '../../presenters/planText';
import { Text } from '../../ui';

type Props = { plan: Plan; withWind: boolean };

/** Names the sources of tide and wind, and says that tidal streams are left out. */
export function PlanSources({ plan, withWind }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const nowMs = useNow(MINUTE_MS);
  const winds = withWind ? windSourceTexts(plan, nowMs, wording) : [];
  const lines = [
    t('plan.noStreams'),
    ...(plan.fuel ? [t('plan.fuel.addsUp')] : []),
    ...(plan.rows.some(({ gate }) => gate?.tide) ? [t('plan.gate.predicted')] : []),
    ...winds.map((source) => joined(t('plan.wind'), source)),
  ];
  return (
    <Text variant="caption" color="muted">
      {lines.join('\n')}
    </Text>
  );
}
