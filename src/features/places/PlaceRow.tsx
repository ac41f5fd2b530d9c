import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LatLon, Mark } from '../../../contract/records';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { distanceNm } from '../../lib/geo/sphere';
import type { Harbour } from '../../lib/harbour';
import { symbolOf, type OwnMark } from '../../lib/marks';
import { GLYPHS } from '../../map/icons/glyphs';
import { distressAge, distressName, markName } from '../../presenters/placeNames';
import { radius, space, useTheme, type ColorName } from '../../theme';
import { Icon, Row, Text, type IconName } from '../../ui';

type Handling = Pick<ComponentProps<typeof Row>, 'onPress' | 'menu' | 'selected'>;
type Props = Handling & {
  title: string;
  subtitle: string;
  icon: IconName;
  at: LatLon;
  ink?: ColorName;
  testID?: string;
};

/** A place in a list, with its distance from the boat while there is a fix. */
function PlaceRow({ icon, at, ink = 'muted', testID = 'place-row', ...row }: Props): ReactNode {
  const { colors } = useTheme();
  const { format } = useWording();
  const away = useStore(useServices().position.state, ({ fix, live }) =>
    live && fix ? format.distance(distanceNm(fix, at), 1).text : undefined,
  );
  return (
    <Row
      {...row}
      testID={testID}
      leading={
        <View style={[styles.badge, { backgroundColor: colors.raised }]}>
          <Icon name={icon} size="sm" color={ink} />
        </View>
      }
      trailing={
        away && (
          <Text variant="captionStrong" color="muted" style={styles.away}>
            {away}
          </Text>
        )
      }
    />
  );
}

export function MarkRow({ mark, ...handling }: Handling & { mark: OwnMark }): ReactNode {
  const wording = useWording();
  const symbol = symbolOf(mark);
  return (
    <PlaceRow
      {...handling}
      ink="accent"
      testID="mark-row"
      at={mark}
      icon={GLYPHS[symbol]}
      title={markName(mark, wording)}
      subtitle={wording.t(`marks.symbols.${symbol}`)}
    />
  );
}

export function DistressRow({ mark, ...handling }: Handling & { mark: Mark }): ReactNode {
  const wording = useWording();
  const now = useNow();
  return (
    <PlaceRow
      {...handling}
      ink={mark.beacon?.test ? 'muted' : 'port'}
      testID="distress-row"
      at={mark}
      icon="map-marker-alert-outline"
      title={distressName(mark, wording)}
      subtitle={distressAge(mark, now, wording)}
    />
  );
}

export function HarbourRow({ harbour, ...handling }: Handling & { harbour: Harbour }): ReactNode {
  const { t } = useWording();
  const { name, type, country } = harbour;
  return (
    <PlaceRow
      {...handling}
      at={harbour}
      icon={GLYPHS[type]}
      title={name}
      subtitle={joined(t(`marks.harbours.${type}`), country)}
    />
  );
}

export function PositionRow({ position, ...handling }: Handling & { position: LatLon }): ReactNode {
  const { t, format } = useWording();
  return (
    <PlaceRow
      {...handling}
      at={position}
      icon="crosshairs"
      title={format.position(position)}
      subtitle={t('common.position')}
    />
  );
}

const styles = StyleSheet.create({
  badge: { padding: space.sm, borderRadius: radius.round },
  away: { fontVariant: ['tabular-nums'] },
});
