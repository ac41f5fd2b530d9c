import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Mark } from '../../contract/records';
import { useServices } from './useServices';

/** The latest to be added comes first. A beacon's further reports do not move it. */
export function useDistressMarks(): Mark[] {
  const { items } = useStore(useServices().marks.state);
  return useMemo(() => items.filter(({ kind }) => kind === 'distress').reverse(), [items]);
}
