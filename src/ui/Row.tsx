import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useTheme } from '../theme';
import { Icon } from './Icon';
import { MenuButton } from './MenuButton';
import { RowBody, type RowContent } from './RowBody';
import type { MenuItem } from './sheets/MenuSheet';

type Props = RowContent & {
  onPress?: () => void;
  /** The row's other actions. */
  menu?: MenuItem[];
  /** Marks the row whose detail is shown beside the list. */
  selected?: boolean;
};

/** A line in a list card. One that opens something ends in a chevron, unless something else is there. */
export function Row({ menu, selected, trailing, ...body }: Props): ReactNode {
  const { colors } = useTheme();
  const chevron = body.onPress && !menu && <Icon name="chevron-right" color="muted" />;
  return (
    <View
      aria-current={selected}
      style={[styles.row, menu && styles.withMenu, selected && { backgroundColor: colors.raised }]}
    >
      <View style={styles.body}>
        <RowBody {...body} trailing={trailing ?? chevron} flushEnd={Boolean(menu)} />
      </View>
      {menu && <MenuButton title={body.title} items={menu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  withMenu: { paddingRight: space.xs },
  body: { flex: 1 },
});
