import { Platform, useWindowDimensions } from 'react-native';

const RAIL_FROM_WIDTH = 600;
const SPLIT_FROM_WIDTH = 840;
const DESKTOP_FROM_WIDTH = 1280;
/** Lower than this, a landscape window is a phone on its side. */
const FULL_RAIL_FROM_HEIGHT = 520;

export type Layout = {
  navigation: 'tabBar' | 'rail' | 'narrowRail';
  /** There is room for a list beside its detail or beside the chart. */
  split: boolean;
  desktop: boolean;
};

function navigationFor(width: number, height: number): Layout['navigation'] {
  if (height >= width) return width < RAIL_FROM_WIDTH ? 'tabBar' : 'rail';
  return height < FULL_RAIL_FROM_HEIGHT ? 'narrowRail' : 'rail';
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const navigation = navigationFor(width, height);
  return {
    navigation,
    split: width >= SPLIT_FROM_WIDTH,
    desktop: Platform.OS === 'web' && navigation === 'rail' && width >= DESKTOP_FROM_WIDTH,
  };
}
