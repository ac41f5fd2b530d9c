import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useTheme } from '../../../theme';
import { Icon, Row, type IconName } from '../../../ui';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Something there needs the skipper's attention. */
  troubled?: boolean;
  onPress: () => void;
};

export function HubRow({ icon, troubled, ...row }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      {...row}
      leading={
        <View style={[styles.badge, { backgroundColor: colors.raised }]}>
          <Icon name={icon} color={troubled ? 'port' : 'accent'} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ badge: { padding: space.md, borderRadius: radius.sm } });
