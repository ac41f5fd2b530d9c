import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import type { Target } from '../../lib/ais/target';
import { targetStatusOf } from '../../lib/ais/targetStatus';
import { Card, Text } from '../../ui';
import { EncounterPlot } from './EncounterPlot';
import { TargetFacts } from './TargetFacts';
import { TargetFigures } from './TargetFigures';
import { TargetNotes } from './TargetNotes';
import { targetColor } from './targetWords';

type Props = { target: Target; plotHeight: number };

export function TargetDetails({ target, plotHeight }: Props): ReactNode {
  const { t } = useWording();
  const passes = target.encounter?.passes;
  return (
    <>
      <TargetNotes target={target} />
      <Card testID="ais-details">
        <View>
          <Text variant="strong" color={targetColor(target)}>
            {t(`ais.standing.${targetStatusOf(target)}`)}
          </Text>
          {passes && <Text color="muted">{t(`ais.passes.${passes}`)}</Text>}
        </View>
        <TargetFigures target={target} />
        <EncounterPlot target={target} height={plotHeight} />
      </Card>
      <Card>
        <TargetFacts target={target} />
      </Card>
    </>
  );
}
