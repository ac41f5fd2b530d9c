import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import type { Target } from '../../lib/ais/target';
import { Screen } from '../../ui';
import { TargetButtons } from './TargetButtons';
import { TargetDetails } from './TargetDetails';
import { targetName } from './targetWords';

const PLOT_HEIGHT = 200;

type Props = { target: Target };

/** The details beside the list. */
export function TargetPane({ target }: Props): ReactNode {
  const wording = useWording();
  return (
    <Screen
      title={targetName(target, wording)}
      footer={target.position && <TargetButtons target={target} />}
    >
      <TargetDetails target={target} plotHeight={PLOT_HEIGHT} />
    </Screen>
  );
}
