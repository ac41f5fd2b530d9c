import { createStore } from 'zustand/vanilla';

import type { Route, Waypoint } from '../../contract/records';
import { isoTime } from '../lib/measures';
import { guide, type Guidance } from '../lib/route/guidance';
import { follow, stepIndex, type Passage } from '../lib/route/passage';
import type { Readable } from '../store/readable';
import type { Base } from './base';
import type { Position } from './position';
import type { Recorder } from './recorder';

export type HelmState = {
  passage: Passage | null;
  /** Null without a fresh fix, and after arriving. */
  guidance: Guidance | null;
  /** The next waypoint, offered after a cut turn. `step(1)` takes it. */
  offer: Waypoint | null;
};

export type Helm = {
  state: Readable<HelmState>;
  /** Joins at the nearest leg, at once or with the first fix, and starts the track. */
  activate(route: Route): void;
  step(step: 1 | -1): void;
  declineOffer(): void;
  rejoin(): void;
  stop(): void;
};

export function createHelm(
  { device, stores, announcements }: Base,
  position: Position,
  recorder: Recorder,
): Helm {
  const state = createStore<HelmState>(() => ({
    ...stores.navigation.state.getState(),
    guidance: null,
    offer: null,
  }));
  let declinedOn: Passage | null = null;

  /** Holds a passage up against the boat's position, and saves and shows the outcome. */
  function steer(wanted: Passage | null): Passage | null {
    const fix = position.liveFix();
    const passage = wanted && fix ? follow(wanted, fix) : wanted;
    if (passage !== state.getState().passage) stores.navigation.update({ passage });

    const guidance = fix && passage?.stage === 'steering' ? guide(passage, fix) : null;
    const offered =
      passage && guidance?.cutsTurn && passage !== declinedOn ? stepIndex(passage, 1) : null;
    state.setState({
      passage,
      guidance,
      offer: passage && offered !== null ? passage.waypoints[offered] : null,
    });
    return passage;
  }

  function announce({ stage, waypoints, toIndex }: Passage): void {
    device.sound.playOnce('waypoint');
    announcements.emit({
      kind: stage === 'arrived' ? 'arrived' : 'waypoint',
      name: waypoints[toIndex].name,
    });
  }

  function change(edit: (passage: Passage) => Passage): void {
    const before = state.getState().passage;
    const after = before && steer(edit(before));
    if (!before || !after || after.stage === 'joining') return;
    const switched =
      before.stage === 'joining' ||
      after.waypoints[after.toIndex].id !== before.waypoints[before.toIndex].id;
    if (switched || (after.stage === 'arrived' && before.stage !== 'arrived')) announce(after);
  }

  const refresh = (): void => change((passage) => passage);
  position.onFix(refresh);
  position.onStale(refresh);

  stores.routes.onEdit(({ id, name, waypoints, deleted }) =>
    change((passage) => {
      if (deleted || id !== passage.routeId || passage.stage === 'arrived') return passage;
      const renamed = { ...passage, name, waypoints };
      return isSamePath(waypoints, passage.waypoints) ? renamed : unjoined(renamed);
    }),
  );

  return {
    state,
    activate({ id, name, waypoints }) {
      steer(unjoined({ routeId: id, name, waypoints, startedAt: isoTime(device.clock.now()) }));
      recorder.start();
    },
    step: (step) =>
      change((passage) => {
        const toIndex = stepIndex(passage, step);
        return toIndex === null
          ? passage
          : { ...passage, stage: 'chosen', toIndex, directFrom: null };
      }),
    declineOffer() {
      declinedOn = state.getState().passage;
      refresh();
    },
    rejoin: () => change(unjoined),
    stop: () => void steer(null),
  };
}

function unjoined(route: Omit<Passage, 'stage' | 'toIndex' | 'directFrom'>): Passage {
  return { ...route, stage: 'joining', toIndex: 0, directFrom: null };
}

function isSamePath(a: readonly Waypoint[], b: readonly Waypoint[]): boolean {
  return (
    a.length === b.length && a.every(({ lat, lon }, i) => lat === b[i].lat && lon === b[i].lon)
  );
}
