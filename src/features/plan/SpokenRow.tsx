import type { ComponentProps, ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { lightText, planWindText } from '../../presenters/planText';
import { LegRow } from '../routes/LegRow';
import { useShownPlan } from './ShownPlan';

type Props = ComponentProps<typeof LegRow> & {
  index: number;
  fuel: string | null;
  withWind: boolean;
};

/** A leg whose label also tells a screen reader the plan's columns. */
export function SpokenRow({ index, fuel, withWind, ...row }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { etaMs, light, wind } = useShownPlan({ deferred: true }).plan.rows[index];
  const spoken = joined(
    `${t('plan.eta')} ${format.time(etaMs)}`,
    light && lightText(light, wording),
    fuel,
    withWind && wind && `${t('plan.wind')} ${planWindText(wind, wording)}`,
  );
  return <LegRow {...row} spokenMore={spoken} />;
}
