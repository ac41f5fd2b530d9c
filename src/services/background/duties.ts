import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { Recorder } from '../logbook/recorder';
import type { Anchor } from '../safety/anchor';
import type { Mob } from '../safety/mob';
import { isSteering, type Helm } from '../steering/helm';
import type { Fuel } from '../vessel/fuel';

type DutyState = {
  /** Steering or an alarm depends on the fixes. */
  guarding: boolean;
  /** Something must run with the screen locked. So must a track, and a motor boat's fuel count. */
  needsBackground: boolean;
};

export type Duties = Readable<DutyState>;

type Sources = { helm: Helm; recorder: Recorder; anchor: Anchor; mob: Mob; fuel: Fuel };

/** The one place that decides whether anything depends on the fixes. */
export function followDuties({ stores: { settings } }: Base, sources: Sources): Duties {
  const { helm, recorder, anchor, mob, fuel } = sources;

  function read(): DutyState {
    const guarding =
      isSteering(helm.state.getState()) ||
      anchor.state.getState().point !== null ||
      mob.state.getState().event !== null ||
      settings.state.getState().gatewayOn;
    const counting = recorder.state.getState().track !== null || fuel.state.getState().motoring;
    return { guarding, needsBackground: guarding || counting };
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
