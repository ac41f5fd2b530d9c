import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { markName } from '../../i18n/placeNames';
import { isOwnMark, type OwnMark } from '../../lib/marks';
import type { Overlay } from '../../map/overlay';
import { marksOverlay } from '../../map/overlays/places';

/** The skipper's marks and harbour entries. A drifting beacon does not make the list anew. */
export function useOwnMarks(): OwnMark[] {
  return useStore(
    useServices().marks.state,
    useShallow(({ items }) => items.filter(isOwnMark)),
  );
}

export function useMarksOverlay(): Overlay {
  const marks = useOwnMarks();
  const wording = useWording();
  return useMemo(() => marksOverlay(marks, (mark) => markName(mark, wording)), [marks, wording]);
}
