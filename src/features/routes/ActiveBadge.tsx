import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { space } from '../../theme';
import { Dot, Text } from '../../ui';

export function ActiveBadge(): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.badge}>
      <Dot color="starboard" />
      <Text variant="captionStrong" color="starboard">
        {t('routes.active')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
