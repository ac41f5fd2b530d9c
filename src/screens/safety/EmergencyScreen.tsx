import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { KeepAwake } from '../../features/chart/KeepAwake';
import { CallCard } from '../../features/emergency/CallCard';
import { Cautions } from '../../features/emergency/Cautions';
import { ChannelCard } from '../../features/emergency/ChannelCard';
import { HeldPositionCard } from '../../features/emergency/HeldPositionCard';
import { NatureChoice } from '../../features/emergency/NatureChoice';
import { NumbersCard } from '../../features/emergency/NumbersCard';
import { useHeldPosition } from '../../features/emergency/useHeldPosition';
import { useServices } from '../../hooks/useServices';
import { useShortcuts, type ShortcutParams } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import { callWordings } from '../../i18n/mayday';
import { NATURES_OF_DISTRESS, type NatureOfDistress } from '../../lib/emergency';
import { Columns, Note, Screen } from '../../ui';

/** Two columns fit a wide screen, and three never do. */
const COLUMN_WIDTH = 350;

type Props = StaticScreenProps<
  (ShortcutParams & { nature?: NatureOfDistress | 'none' }) | undefined
>;

export function EmergencyScreen({ route: { params } }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { goBack, dispatch } = useNavigation();
  const { openVessel } = useShortcuts();
  const { fuel, mob } = useServices();
  const vessel = useStore(fuel.state, (state) => state.vessel);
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
