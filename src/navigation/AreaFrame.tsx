import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { NavigationHelpers, ParamListBase } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ExportSheet } from '../features/files/gpx/ExportSheet';
import { ImportSheet } from '../features/files/gpx/ImportSheet';
import { AlarmFrame } from '../features/frame/alarms/AlarmFrame';
import { NoticeBar } from '../features/frame/alarms/NoticeBar';
import { MenuBar } from '../features/frame/desktop/MenuBar';
import { WindowCommands } from '../features/frame/desktop/WindowCommands';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { InsetsTaken } from '../ui';
import type { Area } from './areas';
import { Rail } from './Rail';
import { TabBar } from './TabBar';

type Props = {
  state: BottomTabBarProps['state'];
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
};

/** The rail or the tab bar, and beside it the alarms above the screens and their sheets. */
export function AreaFrame({ state, navigation, children }: Props): ReactNode {
  const layout = useLayout();
  const railed = layout.navigation !== 'tabBar';
  const { name, key } = state.routes[state.index];
  const current = name as Area;
  // The GPX sheets belong to no screen, so they would stay open over the MOB's figures.
  const rescuing =
    useStore(useServices().mob.state, ({ event }) => event !== null) && current === 'Safety';

  function keptFree(): 'title' | 'top' | 'foot' | undefined {
    // A MOB's figures fill the top of a narrow screen. A wide one has its position at the foot.
    if (rescuing) return layout.split ? 'foot' : 'top';
    return current === 'Chart' ? undefined : 'title';
  }

  function choose(area: Area): void {
    if (area !== current) return navigation.navigate(area);
    // On this event the area's stack returns to its first screen.
    const tabs = navigation as BottomTabBarProps['navigation'];
    tabs.emit({ type: 'tabPress', target: key, canPreventDefault: true });
  }

  return (
    <View style={styles.frame}>
      {layout.desktop && <MenuBar />}
      <View style={[styles.frame, railed && styles.railed]}>
        {railed && <Rail current={current} onChoose={choose} />}
        <InsetsTaken left={railed} bottom={!railed}>
          <AlarmFrame
            keptFree={keptFree()}
            underBanner={<NoticeBar onWatch={current === 'Chart' || current === 'Safety'} />}
          >
            {children}
            <WindowCommands />
            {!rescuing && <ImportSheet />}
            {!rescuing && <ExportSheet />}
          </AlarmFrame>
        </InsetsTaken>
        {!railed && <TabBar current={current} onChoose={choose} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  railed: { flexDirection: 'row' },
});
