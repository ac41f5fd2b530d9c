import { useLayout } from '../../hooks/useLayout';

/** Where the chart is: above the list, or beside it in a low window or a wide one. */
export function usePlanningLayout(): 'stacked' | 'low' | 'wide' {
  const { navigation, split } = useLayout();
  if (navigation === 'narrowRail') return 'low';
  return split ? 'wide' : 'stacked';
}
