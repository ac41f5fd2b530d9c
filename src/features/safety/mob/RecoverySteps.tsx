import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { figureStyles, space } from '../../../theme';
import { Card, Segmented, Text } from '../../../ui';

const STEPS = {
  sail: ['shout', 'point', 'mayday', 'tack', 'circle', 'recover'],
  motor: ['shout', 'point', 'mayday', 'turn', 'approach', 'recover'],
} as const;

export function RecoverySteps(): ReactNode {
  const { t, format } = useWording();
  const { fuel } = useServices();
  const large = useLayout().navigation === 'rail';
  // Chosen once, so that the steps do not change under the reader when the engine stops.
  const [drive, setDrive] = useState<keyof typeof STEPS>(() => {
    const { engineRunning, vessel } = fuel.state.getState();
    return engineRunning || vessel?.type === 'motor' ? 'motor' : 'sail';
  });
  return (
    <Card style={[styles.card, large && styles.roomy]}>
      <Segmented
        label={t('mob.manoeuvre.title')}
        options={[
          { value: 'sail', label: t('mob.manoeuvre.sail') },
          { value: 'motor', label: t('mob.manoeuvre.motor') },
        ]}
        value={drive}
        onChange={setDrive}
      />
      {STEPS[drive].map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text color="accent" style={figureStyles[large ? 'sm' : 'xs']}>
            {format.number(index + 1)}
          </Text>
          <Text variant={large ? 'heading' : 'body'} style={styles.words}>
            {t(`mob.steps.${step}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  roomy: { gap: space.xl },
  step: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
