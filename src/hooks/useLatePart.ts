import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LatePart, LateState } from '../lib/latePart';

/** Follows a late part. If its load has failed, each view that opens tries again. */
export function useLatePart<T>({ state, retry }: LatePart<T>): LateState<T> {
  useEffect(retry, [retry]);
  return useStore(state);
}
