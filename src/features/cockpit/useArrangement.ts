import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../hooks/useLayout';

const ROW_FROM_WIDTH = 800;
const LARGE_ROW_FROM_WIDTH = 1000;
const LARGE_STACK_FROM_HEIGHT = 900;

export type Arrangement = {
  /** Under the chart in one row or stacked, or beside it in a column. */
  shape: 'row' | 'stack' | 'column';
  large: boolean;
};

export function useArrangement(): Arrangement {
  const { width, height } = useWindowDimensions();
  const { navigation } = useLayout();
  if (navigation === 'narrowRail') return { shape: 'column', large: false };
  if (navigation === 'tabBar') return { shape: 'stack', large: false };
  if (width >= LARGE_ROW_FROM_WIDTH) return { shape: 'row', large: true };
  if (height >= LARGE_STACK_FROM_HEIGHT) return { shape: 'stack', large: true };
  return { shape: width >= ROW_FROM_WIDTH ? 'row' : 'stack', large: false };
}
