import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { useUnloadGuard } from './useUnloadGuard';

type LeaveGuard = {
  /** To be rendered anywhere in the screen. */
  question: ReactNode;
  /** Lets the screen go without asking. Call it after saving, before navigating. */
  release: () => void;
};

/** Asks before a screen with unsaved changes is left, whether by a button, a gesture or a link. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  useUnloadGuard(unsaved);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    released.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    question: held && (
      <DiscardSheet onDiscard={() => navigation.dispatch(held)} onClose={() => setHeld(null)} />
    ),
    release: () => {
      released.current = true;
    },
  };
}
