import { createStore } from 'zustand/vanilla';

import type { Vessel } from '../../../contract/records';
import type { Draft } from '../../store/collection';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';

const VESSEL_ID = 'vessel';

/** The one boat that this device and those it syncs with are aboard. */
export type OwnVessel = {
  state: Readable<{ vessel: Vessel | null }>;
  save(vessel: Draft<Vessel>): void;
};

export function createOwnVessel({ stores: { vessels } }: Base): OwnVessel {
  const read = (): { vessel: Vessel | null } => ({ vessel: vessels.get(VESSEL_ID) ?? null });
  const state = createStore(read);
  vessels.state.subscribe(() => state.setState(read()));
  return { state, save: (draft) => void vessels.save({ ...draft, id: VESSEL_ID }) };
}
