import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '../../lib/measures';
import type { Depth, DepthMessage } from '../../lib/nmea/messages';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';

/** Spans a missed round of a sounder that sends every 2 s. */
const STALE_DEPTH_MS = 5 * SECOND_MS;

export type Sounder = {
  /** The depth is null unless it is arriving. */
  state: Readable<{ depth: Depth | null }>;
  receive(message: DepthMessage): void;
};

/** Keeps to one sender while it lasts, so that the figure does not hop between two references. */
export function createSounder({ device: { clock }, pulse }: Base): Sounder {
  const state = createStore<{ depth: DepthMessage | null }>(() => ({ depth: null }));
  let heardAt = -Infinity;

  const isStale = (): boolean => clock.monotonic() - heardAt >= STALE_DEPTH_MS;

  pulse.onBeat(() => {
    if (state.getState().depth && isStale()) state.setState({ depth: null });
  });

  return {
    state,
    receive(depth) {
      const shown = state.getState().depth;
      const sameSounder = shown?.sender === depth.sender && shown.below === depth.below;
      const addsOffset = shown?.below === 'transducer' && depth.below !== 'transducer';
      if (!sameSounder && !addsOffset && !isStale()) return;
      heardAt = clock.monotonic();
      state.setState({ depth });
    },
  };
}
