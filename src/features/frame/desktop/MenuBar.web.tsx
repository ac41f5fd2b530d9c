import * as Menubar from '@radix-ui/react-menubar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MENUS } from '../../../hooks/commands';
import { useWording } from '../../../hooks/useWording';
import { space, useTheme } from '../../../theme';
import { Text } from '../../../ui';
import { SyncBadge } from '../../settings/sync/SyncBadge';
import { useSounding } from '../alarms/useSounding';
import { BarMenu } from './BarMenu';
import { MenuStyle } from './MenuStyle';

/** Wider than the rail, so that no menu drops over the MOB button. */
const NAME_WIDTH = 112;

export function MenuBar(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const [openMenu, setOpenMenu] = useState('');

  // An open menu would hide the words of an alarm that starts.
  const sounding = useSounding();
  const [wasSounding, setWasSounding] = useState(sounding);
  if (sounding !== wasSounding) {
    setWasSounding(sounding);
    if (sounding) setOpenMenu('');
  }

  return (
    <View
      role="banner"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.line }]}
    >
      <MenuStyle />
      <Text variant="heading" color="accent" style={styles.name}>
        Alidade
      </Text>
      <Menubar.Root
        loop
        aria-label={t('desktop.menuBar')}
        className="menu-bar"
        value={openMenu}
        onValueChange={setOpenMenu}
      >
        {MENUS.map((menu) => (
          <BarMenu key={menu.name} menu={menu} />
        ))}
      </Menubar.Root>
      <SyncBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, zIndex: 1 },
  name: { width: NAME_WIDTH, paddingLeft: space.lg },
});
