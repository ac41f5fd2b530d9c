import { createStore } from 'zustand/vanilla';

import { reviveFix, STALE_FIX_MS, type Fix } from '../lib/fix';
import type { Access, PositionSource, Reading } from '../lib/ports';
import { createSignal, type Listen } from '../lib/signal';
import type { Readable } from '../store/readable';
import type { Base } from './base';

const SAVE_FIX_MS = 30_000;

type PositionState = {
  /** The last known fix, however old. */
  fix: Fix | null;
  /** Whether figures may be derived from it. */
  live: boolean;
  access: Access;
};

export type Position = Pick<PositionSource, 'request' | 'openSettings'> & {
  state: Readable<PositionState>;
  liveFix(): Fix | null;
  fromGateway(reading: Reading): void;
  /** Each fresh fix from the source in use. */
  onFix: Listen<Fix>;
  /** The fixes have stopped. */
  onStale: Listen<void>;
  /** Starts reading the device's GPS, once every listener is in place. */
  start(): void;
};

export function createPosition({ device, stores, pulse }: Base): Position {
  const { clock, position: source } = device;
  const saved = stores.lastFix.state.getState().fix;
  let savedFix = saved && reviveFix(saved, clock);
  const state = createStore<PositionState>(() => ({
    fix: savedFix,
    live: false,
    access: 'unasked',
  }));
  const fixes = createSignal<Fix>();
  const stale = createSignal();
  // Kept while the gateway leads, to take over without a blank second.
  let reserve: Fix | null = null;

  const isFresh = (fix: Fix): boolean => clock.monotonic() - fix.at < STALE_FIX_MS;

  function liveFix(): Fix | null {
    const { fix, live } = state.getState();
    return fix && live && isFresh(fix) ? fix : null;
  }

  function stamp(
    { lat, lon, sogKn, cogDeg, accuracyM }: Reading,
    from: Fix['source'],
    ageMs: number,
  ): Fix {
    return {
      lat,
      lon,
      sogKn,
      cogDeg,
      accuracyM,
      source: from,
      t: clock.now() - ageMs,
      at: clock.monotonic() - ageMs,
    };
  }

  function accept(fix: Fix): void {
    const known = state.getState().fix;
    if (known && fix.at < known.at) return;
    if (!isFresh(fix)) return state.setState({ fix });
    state.setState({ fix, live: true });
    fixes.emit(fix);
  }

  function save(): void {
    const { fix } = state.getState();
    if (fix !== savedFix) stores.lastFix.update({ fix: (savedFix = fix) });
  }

  pulse.onBeat(() => {
    if (!state.getState().live || liveFix()) return;
    if (reserve && isFresh(reserve)) return accept(reserve);
    state.setState({ live: false });
    stale.emit();
    save();
  });
  pulse.every(SAVE_FIX_MS, save);

  return {
    state,
    liveFix,
    request: () => source.request(),
    openSettings: source.openSettings,
    fromGateway: (reading) => accept(stamp(reading, 'gateway', 0)),
    onFix: fixes.listen,
    onStale: stale.listen,
    start() {
      source.watch({
        onAccess: (access) => state.setState({ access }),
        onReading(reading, ageMs) {
          reserve = stamp(reading, 'device', Math.max(0, ageMs));
          if (liveFix()?.source !== 'gateway') accept(reserve);
          pulse.beat();
        },
      });
    },
  };
}
