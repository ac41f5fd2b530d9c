import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MobActions } from '../../features/safety/mob/MobActions';
import { MobFigures } from '../../features/safety/mob/MobFigures';
import { MobFrame } from '../../features/safety/mob/MobFrame';
import { MobRow } from '../../features/safety/mob/MobRow';
import { RecoverySteps } from '../../features/safety/mob/RecoverySteps';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { space, widths } from '../../theme';
import { Card, Note, Screen } from '../../ui';

export function MobScreen(): ReactNode {
  const { t } = useWording();
  const { goBack } = useNavigation();
  const { event } = useStore(useServices().mob.state);

  if (!event) {
    return (
      <Screen title={t('mob.short')} onBack={goBack}>
        <Card list>
          <MobRow />
        </Card>
        <Note text={t('mob.about')} />
        <RecoverySteps />
      </Screen>
    );
  }
  return (
    <MobFrame titled={event.acknowledged} footer={<MobActions />}>
      <View style={styles.figures}>
        <MobFigures event={event} />
      </View>
      <View style={styles.steps}>
        <RecoverySteps />
      </View>
    </MobFrame>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 4, flexShrink: 1, flexBasis: widths.sidePane, gap: space.md },
  steps: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
