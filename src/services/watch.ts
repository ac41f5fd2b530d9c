import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Access, BackgroundLimit } from '../lib/ports';
import type { Readable } from '../store/readable';
import type { Base } from './base';
import type { Duties } from './duties';
import type { Position } from './position';
import type { CurrentWording } from './wording';

type WatchLimit = BackgroundLimit | 'notifications';

export type Watch = {
  /** False in a browser. */
  worksLocked: boolean;
  /** What a running watch lacks. Empty while nothing is watched, and in a browser. */
  state: Readable<{ limits: WatchLimit[] }>;
  /** Shows the system's prompt while it still has one, and its settings after that. */
  lift(limit: WatchLimit): void;
};

/** Has the device go on with the screen locked for as long as there is a duty. */
export function startWatch(
  { device }: Base,
  position: Position,
  duties: Duties,
  wording: CurrentWording,
): Watch {
  const { notifications } = device;
  const { background } = device.position;
  const state = createStore<{ limits: WatchLimit[] }>(() => ({ limits: [] }));
  const asked = new Set<WatchLimit>();
  let backgroundLimit: BackgroundLimit | null = null;
  let notificationAccess: Access = 'granted';
  let prompts = Promise.resolve();

  function promptFor(limit: WatchLimit): (() => Promise<void>) | null {
    if (limit === 'notifications') {
      return notificationAccess === 'unasked' ? notifications.request : null;
    }
    return position.state.getState().access === 'unasked' ? position.request : null;
  }

  function ask(limit: WatchLimit): void {
    asked.add(limit);
    // Android drops a prompt that comes while another shows. The banner outlasts one that fails.
    prompts = prompts.then(() => promptFor(limit)?.()).catch(console.warn);
  }

  function review(): void {
    const limits: WatchLimit[] = [];
    if (background && duties.getState().onWatch) {
      if (backgroundLimit) limits.push(backgroundLimit);
      if (notificationAccess !== 'granted') limits.push('notifications');
    }
    if (!shallow(limits, state.getState().limits)) state.setState({ limits });
    limits.filter((limit) => !asked.has(limit)).forEach(ask);
  }

  function keep(): void {
    const { t } = wording.state.getState();
    const text = { title: t('watch.running.title'), body: t('watch.running.body') };
    background?.keepWatch(duties.getState().onWatch ? text : null);
    review();
  }

  background?.watchLimit((limit) => {
    backgroundLimit = limit;
    review();
  });
  notifications.watchAccess((access) => {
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
  };
}
