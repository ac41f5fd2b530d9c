import { useMemo } from 'react';

import { useOwnMarks } from '../../hooks/useOwnMarks';
import { useWording } from '../../hooks/useWording';
import type { OwnMark } from '../../lib/marks';
import type { Overlay } from '../../map/overlay';
import { marksOverlay } from '../../map/overlays/places';
import { markName } from '../../presenters/placeNames';

export function useMarksOverlay(pressable?: (mark: OwnMark) => boolean): Overlay {
  const marks = useOwnMarks();
  const wording = useWording();
  return useMemo(
    () => marksOverlay(marks, (mark) => markName(mark, wording), pressable),
    [marks, pressable, wording],
  );
}
