import { createStore } from 'zustand/vanilla';

import type { Route, Waypoint } from '../../../contract/records';
import { isoTime } from '../../lib/measures';
import { paused, resumed } from '../../lib/route/detour';
import {
  followGoTo,
  goToPlace,
  isUnderWay,
  type ChosenGoTo,
  type GoTo,
} from '../../lib/route/goTo';
import { guide, guideGoTo, type Guidance } from '../../lib/route/guidance';
import { offersNext } from '../../lib/route/offer';
import {
  afterJump,
  follow,
  isRedrawn,
  isSamePath,
  isUnfinished,
  stepIndex,
  unjoined,
  type Passage,
} from '../../lib/route/passage';
import { createSignal, type Listen } from '../../lib/signal';
import type { Readable } from '../../store/readable';
import type { Announcement } from '../announcements';
import type { Base } from '../base';
import type { Recorder } from '../logbook/recorder';
import type { Position } from '../receivers/position';

export type HelmState = {
  passage: Passage | null;
  /** While there is one, the guidance leads to it and the passage waits. */
  goTo: GoTo | null;
  /** Null without a fresh fix, and after arriving. */
  guidance: Guidance | null;
  /** The next waypoint, offered after a cut turn. `step(1)` takes it. */
  offer: Waypoint | null;
  /** The route as another device has redrawn it. Steering stays on the passage's own copy. */
  redrawn: Route | null;
};

export type Helm = {
  state: Readable<HelmState>;
  /** Joins at the nearest leg, at once or with the first fix, and starts the track. */
  activate(route: Route): void;
  onActivate: Listen<void>;
  step(step: 1 | -1): void;
  declineOffer(): void;
  followRedrawn(): void;
  declineRedrawn(): void;
  rejoin(): void;
  stop(): void;
  /** Takes the stopped route up where it was, unless another has been activated. */
  undoStop(): void;
  /** Steers to a point until `endGoTo` or `activate`. A MOB outranks it, and only its own end ends that. */
  goTo(chosen: ChosenGoTo): void;
  /** A waiting route then rejoins at its nearest leg, and is recorded. */
  endGoTo(): void;
};

export function isSteering({ passage, goTo }: HelmState): boolean {
  return isUnderWay(goTo) || isUnfinished(passage);
}

export function createHelm(
  { device, stores, announcements }: Base,
  position: Position,
  recorder: Recorder,
): Helm {
  const state = createStore<HelmState>(() => ({
    ...stores.navigation.state.getState(),
    goTo: foremostGoTo(),
    guidance: null,
    offer: null,
    redrawn: null,
  }));
  const activations = createSignal();
  /** The passage's route as the library last had it. */
  let stored: Route | undefined;
  let declinedOn: Passage | null = null;
  let jumps = 0;
  let stopped: Passage | null = null;

  function foremostGoTo(): GoTo | null {
    const { event } = stores.mob.state.getState();
    return event ? { kind: 'mob', to: event.position } : stores.goTo.state.getState().chosen;
  }

  /** Advances a passage to the boat's position, then saves and shows it. */
  function steer(wanted: Passage | null): Passage | null {
    const fix = position.liveFix();
    const goTo = foremostGoTo();
    const before = state.getState();
    const passage = wanted && (goTo ? paused(wanted) : fix ? follow(wanted, fix) : wanted);
    if (passage !== before.passage) stores.navigation.update({ passage });

    const alongRoute = fix && passage?.stage === 'steering' ? guide(passage, fix) : null;
    const guidance = fix && goTo ? guideGoTo(goTo, fix) : alongRoute;
    const standing = before.offer !== null && passage === before.passage;
    const offering = fix && guidance && offersNext(guidance, fix, standing);
    const offered = passage && offering && passage !== declinedOn ? stepIndex(passage, 1) : null;
    state.setState({
      passage,
      goTo,
      guidance,
      offer: passage && offered !== null ? passage.waypoints[offered] : null,
      ...(!isUnfinished(passage) && { redrawn: null }),
    });
    return passage;
  }

  function announce(news: Announcement): void {
    device.sound.playOnce('waypoint');
    announcements.emit(news);
  }

  function change(edit: (passage: Passage) => Passage): void {
    const before = state.getState().passage;
    const after = steer(before && edit(before));
    if (!before || !after || after.stage === 'joining') return;
    const switched =
      before.stage === 'joining' ||
      after.waypoints[after.toIndex].id !== before.waypoints[before.toIndex].id;
    const arrived = after.stage === 'arrived';
    if (switched || (arrived && before.stage !== 'arrived')) {
      announce({
        kind: arrived ? 'arrived' : 'waypoint',
        name: after.waypoints[after.toIndex].name,
      });
    }
  }

  /** Begins a plain go-to's leg at its first fix, and ends it on arrival. */
  function advanceGoTo(): void {
    const fix = position.liveFix();
    const before = foremostGoTo();
    if (!fix || before?.kind !== 'place') return;
    const chosen = followGoTo(before, fix);
    if (chosen === before) return;
    stores.goTo.update({ chosen });
    if (chosen.arrived) announce({ kind: 'arrived', name: chosen.to.name });
  }

  /** The passage as it goes on from the go-to or MOB that it has been waiting for, if any. */
  function afterDetour(passage: Passage): Passage {
    const { goTo } = state.getState();
    return goTo ? resumed(passage, goTo, position.state.getState().fix) : passage;
  }

  function refresh(): void {
    advanceGoTo();
    const { goTo, passage } = state.getState();
    const resumes = goTo !== null && foremostGoTo() === null && isUnfinished(passage);
    change(resumes ? afterDetour : (same) => same);
    if (resumes) recorder.start();
  }

  position.onFix((fix) => {
    if (fix.jumps !== jumps) change((passage) => afterJump(passage, fix));
    jumps = fix.jumps;
    refresh();
  });
  position.onStale(refresh);
  stores.mob.state.subscribe(refresh);
  stores.goTo.state.subscribe(refresh);

  stores.marks.onEdit((mark) => {
    const { chosen } = stores.goTo.state.getState();
    if (chosen?.to.id !== mark.id) return;
    if (chosen.kind === 'distress') {
      // A beacon's mark drifts with it. Only a deletion made on this device ends the steering.
      stores.goTo.update({ chosen: mark.deleted ? null : { ...chosen, to: mark } });
    } else if (!chosen.arrived) {
      const anew = goToPlace(mark);
      stores.goTo.update({
        chosen: isSamePath([mark], [chosen.to]) ? { ...chosen, to: anew.to } : anew,
      });
    }
  });

  function endGoTo(): void {
    if (stores.goTo.state.getState().chosen) stores.goTo.update({ chosen: null });
  }

  function offerRedrawn(): void {
    const { passage } = state.getState();
    const route = passage ? stores.routes.get(passage.routeId) : undefined;
    stored = route ?? stored;
    state.setState({ redrawn: passage && route && isRedrawn(passage, route) ? route : null });
  }

  function takeChange(route: Route, rejoins: boolean): void {
    if (route.id !== state.getState().passage?.routeId) return;
    const { name, waypoints, deleted } = route;
    change((passage) => {
      if (deleted || passage.stage === 'arrived') return passage;
      if (isSamePath(waypoints, passage.waypoints)) return { ...passage, name, waypoints };
      return rejoins
        ? unjoined({ ...passage, name, waypoints, declinedPath: undefined })
        : { ...passage, name };
    });
    offerRedrawn();
  }

  // Renaming or moving the route here must not adopt a path that another device drew.
  stores.routes.onEdit((route) =>
    takeChange(route, !isSamePath(route.waypoints, stored?.waypoints ?? [])),
  );
  stores.routes.onPull((route) => takeChange(route, false));
  offerRedrawn();

  /** A restart just after activating can keep the route and lose its track, which is saved later. */
  function startLostTrack(): void {
    const { passage } = state.getState();
    if (!passage || !isUnfinished(passage) || recorder.state.getState().track) return;
    // A track that the skipper has ended or deleted since then stays so.
    const tracks = [...stores.tracks.versions().values()];
    const activatedMs = Date.parse(passage.startedAt);
    if (tracks.every(({ updatedAt }) => Date.parse(updatedAt) < activatedMs)) recorder.start();
  }
  stores.tracks.whenLoaded(startLostTrack);

  return {
    state,
    activate({ id, name, waypoints }) {
      // A route that was waiting must not resume in between.
      if (state.getState().goTo) steer(null);
      endGoTo();
      steer(unjoined({ routeId: id, name, waypoints, startedAt: isoTime(device.clock.now()) }));
      offerRedrawn();
      recorder.start();
      activations.emit();
    },
    onActivate: activations.listen,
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
    followRedrawn() {
      const { redrawn } = state.getState();
      if (redrawn) takeChange(redrawn, true);
    },
    declineRedrawn() {
      const { redrawn } = state.getState();
      if (redrawn) change((passage) => ({ ...passage, declinedPath: redrawn.waypoints }));
      offerRedrawn();
    },
    rejoin: () => change(unjoined),
    stop() {
      const { passage } = state.getState();
      if (passage) stopped = afterDetour(passage);
      steer(null);
    },
    undoStop() {
      if (!stopped || state.getState().passage) return;
      steer(stopped);
      offerRedrawn();
    },
    goTo(chosen) {
      stores.goTo.update({ chosen });
      recorder.start();
    },
    endGoTo,
  };
}
