import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LatLon } from '../../../../contract/records';
import { useNow } from '../../../hooks/useNow';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { distanceNm } from '../../../lib/geo/sphere';
import { MINUTE_MS } from '../../../lib/measures';
import { lackText, nextTurnTexts, stationText } from '../../../presenters/tideText';
import { figureStyles, radius, space, useTheme } from '../../../theme';
import { Fitted, Icon, Text, Touchable } from '../../../ui';
import { SmallCurve } from './SmallCurve';
import { useBoatPlace } from './useBoatPlace';
import { useTides } from './useTides';

const CURVE_HEIGHT = 40;
/** Of the words alone, with the warning. The curve is added where there is room. */
const WORDS_HEIGHT = 120;

function BoatTide({ boat, withCurve }: { boat: LatLon; withCurve: boolean }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { colors } = useTheme();
  const { clock } = useServices();
  const { openTideAtBoat, openServerSettings } = useOpenScreen();
  const nowMs = useNow(MINUTE_MS);
  const [{ tide, substitute, problem }] = useTides([boat]);
  const isStandIn = substitute && problem !== null;
  const button = {
    onPress:
      !tide && problem === 'noServer' ? openServerSettings : () => openTideAtBoat(clock.now()),
    style: [styles.window, { borderColor: isStandIn ? colors.warning : colors.line }],
    testID: 'tide-window',
  };

  if (!tide) {
    const lack = lackText(problem, wording);
    return (
      <Touchable {...button} aria-label={joined(t('tides.curve'), lack)}>
        <View style={styles.lack}>
          <Icon name="waves" color="muted" />
          <Text variant="small" color="muted" style={styles.centred}>
            {lack}
          </Text>
        </View>
      </Touchable>
    );
  }

  const [turn, height] = nextTurnTexts(tide, nowMs, wording);
  const spoken = joined(
    t('tides.at', { station: tide.name }),
    isStandIn ? t('tides.substitute') : undefined,
    turn,
    height,
    stationText(tide, boat, wording),
    t('tides.unofficial'),
  );
  const smallPrint = [
    joined(height, tide.datum),
    t('tides.away', { distance: format.distance(distanceNm(boat, tide), 1).text }),
    t('tides.unofficial'),
  ];
  return (
    <Touchable {...button} aria-label={spoken}>
      <View>
        {isStandIn && (
          <Fitted centred>
            <Text variant="small" color="warning">
              {t('tides.standIn')}
            </Text>
          </Fitted>
        )}
        <Text variant="small" color="muted" numberOfLines={1} style={styles.centred}>
          {tide.name}
        </Text>
      </View>
      {withCurve && <SmallCurve tide={tide} atMs={nowMs} height={CURVE_HEIGHT} />}
      <View>
        {height ? (
          <Fitted centred>
            <Text style={figureStyles.xs}>{turn}</Text>
          </Fitted>
        ) : (
          turn?.split(' ').map((word) => (
            <Fitted key={word} centred>
              <Text variant="captionStrong">{word}</Text>
            </Fitted>
          ))
        )}
        {smallPrint.map((line) => (
          <Fitted key={line} centred>
            <Text variant="small" color="muted">
              {line}
            </Text>
          </Fitted>
        ))}
      </View>
    </Touchable>
  );
}

/** Fills the rail's spare height, and shows the tide at the boat where that is enough. */
export function TideWindow(): ReactNode {
  const boat = useBoatPlace();
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const spare = room - WORDS_HEIGHT * fontScale;
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      {boat && spare >= 0 && <BoatTide boat={boat} withCurve={spare >= CURVE_HEIGHT + space.xs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  // Out of the flow, so that a long name cannot widen the rail.
  window: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  lack: { alignItems: 'center', gap: space.xs },
  centred: { textAlign: 'center' },
});
