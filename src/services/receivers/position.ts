import { createStore } from 'zustand/vanilla';

import { reviveFix, STALE_FIX_MS, type Fix } from '../../lib/fix';
import type { AisMessage, FixMessage, VelocityMessage } from '../../lib/nmea/messages';
import type { Access, PositionSource, Reading } from '../../lib/ports';
import { createFixFilter } from '../../lib/position/fixFilter';
import type { Report } from '../../lib/position/receiver';
import { createSignal, type Listen } from '../../lib/signal';
import type { Readable } from '../../store/readable';
import type { Guard } from '../alarms/faults';
import type { Base } from '../base';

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
  fromGateway(message: FixMessage | VelocityMessage): void;
  fromTransponder(message: AisMessage): void;
  /** Each fresh, believed fix. It comes again, with the same `at`, if a later sentence completes it. */
  onFix: Listen<Fix>;
  /** The fixes have stopped. */
  onStale: Listen<void>;
  /** Starts reading the device's GPS, once every listener is in place. */
  start(): void;
};

export function createPosition({ device, stores, pulse }: Base, guard: Guard): Position {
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
  const filter = createFixFilter(clock, savedFix);

  const isFresh = (fix: Fix): boolean => clock.monotonic() - fix.at < STALE_FIX_MS;

  function liveFix(): Fix | null {
    const { fix, live } = state.getState();
    return fix && live && isFresh(fix) ? fix : null;
  }

  function publish(): void {
    const fix = filter.next();
    if (!fix) return;
    if (!isFresh(fix)) return state.setState({ fix });
    state.setState({ fix, live: true });
    fixes.emit(fix);
  }

  const hearUntimed = guard((reading: Reading, from: Report['source'], ageMs: number) => {
    const at = clock.monotonic() - ageMs;
    filter.hear({ ...reading, source: from, talker: from, type: from, timeOfDayMs: null, at });
    publish();
  });

  function save(): void {
    const { fix } = state.getState();
    if (fix !== savedFix) stores.lastFix.update({ fix: (savedFix = fix) });
  }

  pulse.onBeat(() => {
    if (!state.getState().live || liveFix()) return;
    // Another receiver takes over without a blank second.
    publish();
    if (liveFix()) return;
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
    fromGateway: guard((message) => {
      if (message.kind === 'velocity') filter.hearVtg(message);
      else filter.hear({ ...message, source: 'gateway', at: clock.monotonic() });
      publish();
    }),
    fromTransponder({ lat, lon, sogKn, cogDeg, unmeasured }) {
      if (lat === null || lon === null || unmeasured) return;
      hearUntimed({ lat, lon, sogKn, cogDeg, accuracyM: null }, 'transponder', 0);
    },
    onFix: fixes.listen,
    onStale: stale.listen,
    start() {
      source.subscribe({
        onAccess: (access) => state.setState({ access }),
        onReading(reading, ageMs) {
          hearUntimed(reading, 'device', Math.max(0, ageMs));
          pulse.beat();
        },
      });
    },
  };
}
