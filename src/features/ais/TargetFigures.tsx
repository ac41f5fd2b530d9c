import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import type { Target } from '../../lib/ais/target';
import { space } from '../../theme';
import { Figure } from '../../ui';
import { targetColor } from './targetWords';

type Props = { target: Target };

export function TargetFigures({ target }: Props): ReactNode {
  const { t, format } = useWording();
  const color = targetColor(target);
  const figures = [
    ['cpa', format.distance(target.cpaNm), color],
    ['range', format.shortDistance(target.rangeNm)],
    ['sog', format.speed(target.sogKn)],
    ['tcpa', format.minutes(target.tcpaMin), color],
    ['bearing', format.bearing(target.bearingDeg)],
    ['cog', format.bearing(target.cogDeg)],
  ] as const;
  const hasApproach = target.kind !== 'aircraft';
  const shown = figures.filter(([name]) => hasApproach || (name !== 'cpa' && name !== 'tcpa'));

  return (
    <View style={styles.figures}>
      {shown.map(([name, { value, unit }, ink]) => (
        <Figure
          key={name}
          label={t(`ais.figure.${name}.label`)}
          spokenLabel={
            name === 'cpa' || name === 'tcpa'
              ? t(`settings.help.terms.${name}.name`)
              : t(`ais.figure.${name}.spoken`)
          }
          value={value}
          unit={unit}
          color={ink}
          style={hasApproach ? styles.third : styles.half}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  third: { width: '33.3%' },
  half: { width: '50%' },
});
