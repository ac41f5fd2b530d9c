import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import { standingOf } from '../../lib/ais/standing';
import type { Target } from '../../lib/ais/target';
import { space } from '../../theme';
import { Card, Figure, Note, Text } from '../../ui';
import { EncounterPlot } from './EncounterPlot';
import { statusWord, targetColor, typeWord } from './targetWords';

type Props = { target: Target; plotHeight: number };

export function TargetDetails({ target, plotHeight }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const now = useNow();
  const color = targetColor(target);
  const passes = target.encounter?.passes;

  const figures = [
    ['cpa', format.distance(target.cpaNm), color],
    ['range', format.shortDistance(target.rangeNm)],
    ['sog', format.speed(target.sogKn)],
    ['tcpa', format.minutes(target.tcpaMin), color],
    ['bearing', format.bearing(target.bearingDeg)],
    ['cog', format.bearing(target.cogDeg)],
  ] as const;

  const facts = [
    ['type', typeWord(target, wording)],
    ['status', target.kind === 'ship' && statusWord(target, wording)],
    ['callSign', target.callSign],
    ['mmsi', format.mmsi(target.mmsi)],
    ['heading', target.headingDeg !== null && format.bearing(target.headingDeg).text],
    ['position', format.position(target.position)],
    ['lastReport', format.age(now - target.lastSeen)],
  ] as const;

  return (
    <>
      {target.lost && <Note tone="warning" text={t('ais.lostNote')} />}
      {!target.position && <Note tone="warning" text={t('ais.noBeaconFix')} />}
      <Card testID="ais-details">
        <View>
          <Text variant="strong" color={color}>
            {t(`ais.standing.${standingOf(target)}`)}
          </Text>
          {passes && <Text color="muted">{t(`ais.passes.${passes}`)}</Text>}
        </View>
        <View style={styles.figures}>
          {figures.map(([name, { value, unit }, ink]) => (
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
              style={styles.figure}
            />
          ))}
        </View>
        <EncounterPlot target={target} height={plotHeight} />
      </Card>
      <Card>
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <View key={name} accessible style={styles.fact}>
              <Text color="muted">{t(`ais.fact.${name}`)}</Text>
              <Text selectable variant="strong" style={styles.value}>
                {value}
              </Text>
            </View>
          ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  figure: { width: '33.3%' },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
