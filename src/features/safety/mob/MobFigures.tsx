import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { pointerTo, type MobEvent } from '../../../lib/mob';
import { figureStyles, space } from '../../../theme';
import { Card, Figure, Fitted, Note, Text } from '../../../ui';
import { PointerDial } from './PointerDial';
import { TimingNote } from './TimingNote';
import { useElapsed } from './useElapsed';

const LESSER_FIGURES = { rail: 'xxl', narrowRail: 'xl', tabBar: 'lg' } as const;

type Props = { event: MobEvent };

/** Where the person is, for how long, and how far those figures can be trusted. */
export function MobFigures({ event }: Props): ReactNode {
  const { t, format } = useWording();
  const { helm, position } = useServices();
  const { navigation } = useLayout();
  const large = navigation === 'rail';
  const guidance = useStore(helm.state, (state) => state.guidance);
  const boat = useStore(position.state, (state) => state.fix);
  const elapsed = useElapsed(event.t);
  const place = event.position;
  const bearingDeg = guidance && guidance.bearingDeg;
  const lesser = LESSER_FIGURES[navigation];

  return (
    <>
      <Card style={[styles.way, large && styles.roomy]}>
        <PointerDial pointer={boat && bearingDeg !== null ? pointerTo(bearingDeg, boat) : null} />
        <View style={[styles.figures, navigation === 'narrowRail' && styles.abreast]}>
          <Figure
            size={large ? 'giant' : 'xl'}
            label={t('cockpit.distance')}
            {...format.shortDistance(guidance && guidance.toWaypoint.distanceNm)}
            testID="mob-distance"
          />
          <Figure
            size={lesser}
            label="BRG"
            spokenLabel={t('settings.help.terms.brg.name')}
            {...format.bearing(bearingDeg)}
            testID="mob-bearing"
          />
          <Figure size={lesser} label={t('mob.elapsed')} value={elapsed} testID="mob-elapsed" />
        </View>
      </Card>
      {!guidance && <Note tone="error" text={t(place ? 'mob.boatUnknown' : 'mob.awaitingFix')} />}
      <Card
        title={joined(t('mob.place'), `${format.time(event.t)}\u00a0${format.utcOffset(event.t)}`)}
        style={styles.place}
      >
        <Fitted testID="mob-position">
          <Text style={figureStyles[large ? 'lg' : 'sm']}>{format.position(place)}</Text>
        </Fitted>
        <TimingNote />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  way: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  roomy: { gap: space.xxl },
  figures: { flex: 1, gap: space.xs },
  abreast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.lg,
  },
  place: { gap: space.xs, paddingVertical: space.md },
});
