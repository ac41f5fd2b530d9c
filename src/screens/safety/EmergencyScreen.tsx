import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { KeepAwake } from '../../features/chart/KeepAwake';
import { CallCard } from '../../features/safety/emergency/CallCard';
import { Cautions } from '../../features/safety/emergency/Cautions';
import { ChannelCard } from '../../features/safety/emergency/ChannelCard';
import { HeldPositionCard } from '../../features/safety/emergency/HeldPositionCard';
import { NatureChoice } from '../../features/safety/emergency/NatureChoice';
import { NumbersCard } from '../../features/safety/emergency/NumbersCard';
import { useHeldPosition } from '../../features/safety/emergency/useHeldPosition';
import { useOpenScreen, type OriginParams } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { NATURES_OF_DISTRESS, type NatureOfDistress } from '../../lib/emergency';
import { callWordings } from '../../presenters/mayday';
import { Columns, Note, Screen } from '../../ui';

/** Two columns fit a wide screen, and three never do. */
const COLUMN_WIDTH = 350;

type Props = StaticScreenProps<(OriginParams & { nature?: NatureOfDistress | 'none' }) | undefined>;

export function EmergencyScreen({ route: { params } }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { goBack, dispatch } = useNavigation();
  const { openVessel } = useOpenScreen();
  const { ownVessel, mob } = useServices();
  const { vessel } = useStore(ownVessel.state);
  const fall = useStore(mob.state, ({ event }) => event);
  const { held, refresh } = useHeldPosition();
  const wordings = useMemo(() => callWordings(wording), [wording]);
  const asked = params?.nature ?? (fall ? 'mob' : 'none');
  // On the web it comes from the address bar, so it can be anything.
  const nature = NATURES_OF_DISTRESS.find((each) => each === asked) ?? null;
  const complete = vessel?.callSign && vessel.mmsi && vessel.personsOnBoard;

  return (
    <Screen title={t('emergency.title')} onBack={goBack} wide>
      <KeepAwake />
      <Columns minWidth={COLUMN_WIDTH}>
        <ChannelCard />
        <HeldPositionCard position={held} onRefresh={refresh} />
      </Columns>
      <NatureChoice
        value={nature}
        onChange={(chosen) => dispatch(CommonActions.setParams({ nature: chosen ?? 'none' }))}
      />
      <Columns minWidth={COLUMN_WIDTH}>
        {wordings.map((each) => (
          <CallCard
            key={each.language}
            facts={{ vessel, position: held, nature, fall }}
            wording={each}
          />
        ))}
        <NumbersCard />
        <>
          <Cautions />
          {!complete && (
            <Note
              text={t('emergency.vesselMissing')}
              action={{ label: t('vessel.title'), onPress: openVessel }}
            />
          )}
        </>
      </Columns>
    </Screen>
  );
}
