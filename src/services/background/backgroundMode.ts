import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Access, BackgroundLimit } from '../../lib/ports';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import type { CurrentWording } from '../wording';
import type { Duties } from './duties';

type Limit = BackgroundLimit | 'notifications';

type State = {
  /** What background mode lacks. Empty while it is off, and in a browser. */
  limits: Limit[];
  /** An alarm depends on a watch that may stop if the screen locks. */
  needsScreen: boolean;
};

export type BackgroundMode = {
  /** False in a browser. */
  worksLocked: boolean;
  state: Readable<State>;
  /** Shows the system's prompt while it still has one, and its settings after that. */
  lift(limit: Limit): void;
  /** Puts away a limit that no setting lifts, until the next watch. */
  accept(limit: Limit): void;
};

/** Keeps the app running with the screen locked for as long as something needs it. */
export function startBackgroundMode(
  { device }: Base,
  position: Position,
  duties: Duties,
  wording: CurrentWording,
): BackgroundMode {
  const { notifications } = device;
  const { background } = device.position;
  const state = createStore<State>(() => ({ limits: [], needsScreen: false }));
  const asked = new Set<Limit>();
  let accepted: Limit | null = null;
  let backgroundLimit: BackgroundLimit | null = null;
  let notificationAccess: Access = 'granted';
  let prompts = Promise.resolve();

  function promptFor(limit: Limit): (() => Promise<void>) | null {
    if (limit === 'notifications') {
      return notificationAccess === 'unasked' ? notifications.request : null;
    }
    return position.state.getState().access === 'unasked' ? position.request : null;
  }

  function ask(limit: Limit): void {
    asked.add(limit);
    // Android drops a prompt that comes while another shows. The banner outlasts one that fails.
    prompts = prompts.then(() => promptFor(limit)?.()).catch(console.warn);
  }

  function review(): void {
    const limits: Limit[] = [];
    const { guarding, needsBackground } = duties.getState();
    if (background && needsBackground) {
      if (backgroundLimit && backgroundLimit !== accepted) limits.push(backgroundLimit);
      if (notificationAccess !== 'granted') limits.push('notifications');
    }
    if (!shallow(limits, state.getState().limits)) state.setState({ limits });
    const needsScreen = guarding && backgroundLimit !== null;
    if (needsScreen !== state.getState().needsScreen) state.setState({ needsScreen });
    limits.filter((limit) => !asked.has(limit)).forEach(ask);
  }

  function keep(): void {
    const { t } = wording.state.getState();
    const text = { title: t('watch.running.title'), body: t('watch.running.body') };
    const { needsBackground } = duties.getState();
    if (!needsBackground) accepted = null;
    background?.keepRunning(needsBackground ? text : null);
    review();
  }

  background?.onLimit((limit) => {
    backgroundLimit = limit;
    review();
  });
  notifications.onAccess((access) => {
    notificationAccess = access;
    review();
  });
  duties.subscribe(keep);
  wording.state.subscribe(keep);
  keep();

  return {
    worksLocked: background !== null,
    state,
    lift: (limit) => (promptFor(limit) ? ask(limit) : position.openSettings?.()),
    accept(limit) {
      accepted = limit;
      review();
    },
  };
}
