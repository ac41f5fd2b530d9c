import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isOwnMark, type OwnMark } from '../lib/marks';
import { useServices } from './useServices';

/** The skipper's marks and harbour entries. A drifting beacon does not make the list anew. */
export function useOwnMarks(): OwnMark[] {
  return useStore(
    useServices().marks.state,
    useShallow(({ items }) => items.filter(isOwnMark)),
  );
}
