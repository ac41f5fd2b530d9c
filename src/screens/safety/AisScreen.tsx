import { useFocusEffect, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AisStatusCards } from '../../features/ais/AisStatusCards';
import { AlarmCard, AlarmCardButton } from '../../features/ais/AlarmCard';
import { NoTargets } from '../../features/ais/NoTargets';
import { TargetList } from '../../features/ais/TargetList';
import { TargetPane } from '../../features/ais/TargetPane';
import { TargetSheet } from '../../features/ais/TargetSheet';
import { useTarget } from '../../features/ais/useTarget';
import { useLayout } from '../../hooks/useLayout';
import type { OriginParams } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { IconButton, Screen, Split } from '../../ui';

type Props = StaticScreenProps<(OriginParams & { target?: string }) | undefined>;

export function AisScreen({ route: { params } }: Props): ReactNode {
  const { t } = useWording();
  const { split, navigation: frame } = useLayout();
  const low = frame === 'narrowRail';
  const navigation = useNavigation();
  const { lookout } = useServices();
  const [tappedMmsi, setTappedMmsi] = useState(params?.target ?? null);
  // A notice may ask for a target while this screen is open already.
  const [answered, setAnswered] = useState(params);
  if (params !== answered) {
    setAnswered(params);
    if (params?.target) setTappedMmsi(params.target);
  }
  const tapped = useTarget(tappedMmsi);
  const gravest = useStore(lookout.state, ({ targets }) => (split ? targets.at(0) : undefined));
  const shown = tapped ?? gravest;
  const shownMmsi = shown?.mmsi ?? null;
  useFocusEffect(useCallback(() => lookout.select(shownMmsi), [lookout, shownMmsi]));

  const openSettings = (): void => navigation.navigate('Safety', { screen: 'AisSettings' });
  const noTargets = <NoTargets onOpenSettings={openSettings} />;

  return (
    <>
      <Split
        list={
          <Screen
            title={t('ais.title')}
            onBack={navigation.goBack}
            scroll={false}
            actions={
              <>
                {low && <AlarmCardButton />}
                <IconButton
                  icon="tune-variant"
                  label={t('ais.settings.title')}
                  onPress={openSettings}
                />
              </>
            }
          >
            <TargetList
              header={
                <>
                  <AisStatusCards onOpenSettings={openSettings} />
                  {!low && <AlarmCard />}
                </>
              }
              empty={!split && noTargets}
              onOpen={setTappedMmsi}
            />
          </Screen>
        }
        detail={shown ? <TargetPane target={shown} /> : noTargets}
      />
      {!split && tappedMmsi && (
        <TargetSheet mmsi={tappedMmsi} onClose={() => setTappedMmsi(null)} />
      )}
    </>
  );
}
