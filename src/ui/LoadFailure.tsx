import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../hooks/useWording';
import type { LatePart } from '../lib/latePart';
import { Note } from './Note';

type Props = { part: LatePart<unknown>; text: string };

/** Says that a late part did not load, and offers to try again. */
export function LoadFailure({ part, text }: Props): ReactNode {
  const { t } = useWording();
  const failed = useStore(part.state, (state) => state.failed);
  const action = { label: t('common.retry'), onPress: part.retry };
  return failed && <Note tone="error" text={text} action={action} />;
}
