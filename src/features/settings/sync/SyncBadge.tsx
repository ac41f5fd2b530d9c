import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { space } from '../../../theme';
import { Icon, Text, Touchable } from '../../../ui';
import { useSyncSummary } from './useSyncSummary';

/** Stands at the far end of the menu bar while sync is on. */
export function SyncBadge(): ReactNode {
  const on = useStore(useServices().sync.state, ({ key }) => key !== null);
  const { icon, color, label } = useSyncSummary();
  const { openSyncSettings } = useOpenScreen();
  if (!on) return null;
  return (
    <Touchable
      aria-label={label}
      onPress={openSyncSettings}
      testID="sync-badge"
      style={styles.badge}
    >
      <Icon name={icon} size="sm" color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginLeft: 'auto',
    paddingHorizontal: space.lg,
  },
});
