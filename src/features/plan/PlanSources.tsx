import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { MINUTE_MS } from '../../lib/measures';
import { sourceText } from '../../presenters/windText';
import { Text } from '../../ui';
import { useShownPlan } from './ShownPlan';

type Props = { withWind: boolean };

/** What the figures rest on, and what they leave out. */
export function PlanSources({ withWind }: Props): ReactNode {
  const { rows } = useShownPlan().plan;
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
