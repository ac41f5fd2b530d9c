import { createStore } from 'zustand/vanilla';

import type { Vessel } from '../../../contract/records';
import { createSignal, type Listen } from '../../lib/signal';
import type { Draft } from '../../store/collection';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';

const VESSEL_ID = 'vessel';

type Saved = { before: Vessel | null; after: Vessel };

/** The one boat that this device and those it syncs with are aboard. */
export type OwnVessel = {
  state: Readable<{ vessel: Vessel | null }>;
  /** Without a fuel system, it keeps the last one as `keptFuel`. */
  save(vessel: Draft<Vessel>): void;
  onSave: Listen<Saved>;
};

export function createOwnVessel({ stores: { vessels } }: Base): OwnVessel {
  const read = (): { vessel: Vessel | null } => ({ vessel: vessels.get(VESSEL_ID) ?? null });
  const state = createStore(read);
  vessels.state.subscribe(() => state.setState(read()));
  const saves = createSignal<Saved>();
  return {
    state,
    save(draft) {
      const before = state.getState().vessel;
      const keptFuel = draft.fuel ? undefined : (before?.fuel ?? before?.keptFuel);
      saves.emit({ before, after: vessels.save({ ...draft, keptFuel, id: VESSEL_ID }) });
    },
    onSave: saves.listen,
  };
}
