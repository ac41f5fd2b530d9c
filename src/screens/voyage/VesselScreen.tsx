import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { CalibrationCard } from '../../features/vessel/fuel/CalibrationCard';
import { ConsumptionCard } from '../../features/vessel/fuel/ConsumptionCard';
import { EngineSwitch } from '../../features/vessel/fuel/EngineSwitch';
import { LevelRow } from '../../features/vessel/fuel/LevelRow';
import { OfferCards } from '../../features/vessel/fuel/OfferCards';
import { RefuelList } from '../../features/vessel/fuel/RefuelList';
import { RefuelSheet } from '../../features/vessel/fuel/RefuelSheet';
import { TankCard } from '../../features/vessel/fuel/TankCard';
import { VesselCard } from '../../features/vessel/VesselCard';
import type { OriginParams } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { widths } from '../../theme';
import { Button, Card, Columns, EmptyState, IconButton, Screen } from '../../ui';

type Props = StaticScreenProps<OriginParams | undefined>;

export function VesselScreen(_: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { ownVessel, fuel } = useServices();
  const { vessel } = useStore(ownVessel.state);
  const tank = useStore(fuel.state, (state) => state.tank);
  const [refuelling, setRefuelling] = useState(false);

  const edit = (): void => navigation.navigate('Voyage', { screen: 'VesselForm' });
  const setUpFuel = (): void =>
    navigation.navigate('Voyage', { screen: 'VesselForm', params: { setUp: 'fuel' } });
  const frame = {
    title: t('vessel.title'),
    onBack: navigation.goBack,
    actions: vessel && <IconButton icon="pencil-outline" label={t('vessel.edit')} onPress={edit} />,
  };

  if (!vessel) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="sail-boat"
          title={t('vessel.none.title')}
          text={t('vessel.none.text')}
          action={{ label: t('vessel.setUp'), onPress: edit }}
        />
      </Screen>
    );
  }

  if (!vessel.fuel || !tank) {
    return (
      <Screen {...frame}>
        <VesselCard vessel={vessel} onEdit={edit} />
        <EmptyState
          icon="gas-station-outline"
          title={t('vessel.noFuel.title')}
          text={t('vessel.noFuel.text')}
          action={{ label: t('vessel.noFuel.setUp'), onPress: setUpFuel }}
        />
      </Screen>
    );
  }

  const { tankL } = vessel.fuel;
  return (
    <Screen
      {...frame}
      wide
      footer={
        <Button
          icon="gas-station"
          label={t('vessel.refuel.title')}
          onPress={() => setRefuelling(true)}
        />
      }
    >
      <Columns minWidth={widths.sidePane}>
        <>
          <OfferCards factor={tank.calibrationFactor} />
          <TankCard tank={tank} tankL={tankL} />
          <Card list>
            <EngineSwitch />
            <LevelRow tankL={tankL} />
          </Card>
          <RefuelList tankL={tankL} />
        </>
        <>
          <ConsumptionCard system={vessel.fuel} factor={tank.calibrationFactor} />
          <CalibrationCard tank={tank} />
          <VesselCard vessel={vessel} onEdit={edit} />
        </>
      </Columns>
      {refuelling && <RefuelSheet tankL={tankL} onClose={() => setRefuelling(false)} />}
    </Screen>
  );
}
