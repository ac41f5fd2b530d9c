import { LOST_FIX_MS } from '../../lib/fix';
import { isRunning } from '../../lib/fuel/stretch';
import type { Base } from '../base';
import type { Position } from '../receivers/position';

const SAVE_EVERY_MS = 10_000;

/** The engine's running time on the present track. It goes on through a restart. */
export type EngineMeter = {
  start(): void;
  stop(): void;
  readMs(): number;
  setMs(ms: number): void;
};

export function createEngineMeter(
  { device: { clock }, stores, pulse }: Base,
  position: Position,
  resumed: boolean,
): EngineMeter {
  const { engineMeter, fuelCount, vessels } = stores;
  const saved = engineMeter.state.getState();
  let counting = resumed;
  let ranMs = saved.ranMs;
  let countedAt = clock.monotonic() - Math.max(0, clock.now() - (saved.countedTo ?? Infinity));
  let switchedOn = fuelCount.state.getState().engineSwitch;
  let running = switchedOn;

  function readMs(): number {
    const sinceMs = clock.monotonic() - countedAt;
    // The switch also counts while the app is closed. A speed counts only while fixes arrive.
    const ran = switchedOn || (running && sinceMs <= LOST_FIX_MS);
    return ranMs + (counting && ran ? sinceMs : 0);
  }

  function count(): void {
    ranMs = readMs();
    countedAt = clock.monotonic();
    switchedOn = fuelCount.state.getState().engineSwitch;
    const type = vessels.state.getState().items.at(0)?.type ?? 'sail';
    running = isRunning({ type, switchedOn }, position.liveFix()?.sogKn ?? null);
  }

  function save(): void {
    count();
    engineMeter.update({ ranMs, countedTo: clock.now(), ended: !counting });
  }

  function setMs(ms: number): void {
    count();
    ranMs = ms;
    save();
  }

  pulse.onBeat(count);
  pulse.every(SAVE_EVERY_MS, () => {
    if (counting && ranMs !== engineMeter.state.getState().ranMs) save();
  });
  fuelCount.state.subscribe(({ engineSwitch }) => {
    if (counting && engineSwitch !== switchedOn) save();
  });

  return {
    readMs,
    setMs,
    start() {
      counting = true;
      setMs(0);
    },
    stop() {
      counting = false;
      save();
    },
  };
}
