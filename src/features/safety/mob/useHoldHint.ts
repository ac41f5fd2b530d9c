import { useEffect, useState } from 'react';

import { useWording } from '../../../hooks/useWording';
import { SECOND_MS } from '../../../lib/measures';
import { HOLD_TO_RAISE_MS } from '../../../lib/mob';

const SHOWN_MS = 3 * SECOND_MS;

/** The words that answer a press that was too short, for a moment after it. */
export function useHoldHint(): [hint: string | null, setShown: (shown: boolean) => void] {
  const { t, format } = useWording();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  const seconds = format.number(HOLD_TO_RAISE_MS / SECOND_MS);
  return [shown ? t('mob.holdLonger', { seconds }) : null, setShown];
}
