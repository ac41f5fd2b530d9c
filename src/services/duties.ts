import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Readable } from '../store/readable';
import type { Anchor } from './anchor';
import type { Base } from './base';
import { isSteering, type Helm } from './helm';
import type { Mob } from './mob';
import type { Recorder } from './recorder';

type DutyState = {
  /** Steering or an alarm depends on the fixes. */
  guarding: boolean;
  /** Something must go on with the screen locked. A track must, though it guards nothing. */
  onWatch: boolean;
};

export type Duties = Readable<DutyState>;

type Sources = { helm: Helm; recorder: Recorder; anchor: Anchor; mob: Mob };

/** The one place that knows whether anything is being watched. */
export function followDuties({ stores: { settings } }: Base, sources: Sources): Duties {
  const { helm, recorder, anchor, mob } = sources;

  function read(): DutyState {
    const guarding =
      isSteering(helm.state.getState()) ||
      anchor.state.getState().point !== null ||
      mob.state.getState().event !== null ||
      settings.state.getState().gatewayOn;
    return { guarding, onWatch: guarding || recorder.state.getState().track !== null };
  }

  const duties = createStore(read);
  for (const { state } of [settings, ...Object.values(sources)]) {
    state.subscribe(() => {
      const now = read();
      if (!shallow(now, duties.getState())) duties.setState(now);
    });
  }
  return duties;
}
