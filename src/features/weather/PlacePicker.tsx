import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Place } from '../../lib/route/goTo';
import type { ChartCamera } from '../../map/camera';
import { ChartView } from '../../map/ChartView';
import { useDismissKey } from '../../ui';
import { ChartControls } from '../chart/ChartControls';
import { ChartPrompt } from '../chart/ChartPrompt';
import { homeWaters } from '../chart/homeWaters';
import { positionChoice } from '../places/choice';
import { useAim } from '../places/useAim';

type Props = { near: LatLon | null; onPick: (place: Place) => void; onCancel: () => void };

/** A chart on which to tap the place. */
export function PlacePicker({ near, onPick, onCancel }: Props): ReactNode {
  const services = useServices();
  const { t, format } = useWording();
  const camera = useRef<ChartCamera>(null);
  const { choice, setChoice, overlay, draggable } = useAim();
  const place = choice?.place;
  useDismissKey(useIsFocused(), onCancel);

  return (
    <View style={styles.fill}>
      <ChartView
        ref={camera}
        withHarbours
        overlays={[overlay]}
        initialPoints={near ? [near] : homeWaters(services)}
        draggable={draggable}
        onPress={({ position }) => setChoice(positionChoice(position))}
      >
        <ChartControls camera={camera} buttons={[]} />
      </ChartView>
      <ChartPrompt
        title={place ? format.position(place) : t('marks.onChart')}
        text={t('tides.place.tap')}
        main={{ label: t('common.done'), disabled: !place, onPress: () => place && onPick(place) }}
        other={{ label: t('common.cancel'), onPress: onCancel }}
        testID="weather-aim"
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
