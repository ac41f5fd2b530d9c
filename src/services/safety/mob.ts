import type { LatLon } from '../../../contract/records';
import { trackClockShift } from '../../lib/clockShift';
import { isAt } from '../../lib/emergency';
import { bestPosition, type Fall, type MobEvent } from '../../lib/mob';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { Logbook } from '../logbook/logbook';
import type { Position } from '../receivers/position';

export type Mob = {
  state: Readable<{ event: MobEvent | null }>;
  /** The time and place as they are now. Taken at touch-down, and it starts nothing. */
  pinpoint(): Fall;
  /** Never refuses, and never replaces a MOB that is running. */
  start(fall: Fall): void;
  end(): void;
};

/** The helm follows the same stored event, so the two cannot disagree after a crash. */
export function createMob(
  { device: { clock }, stores: { mob, logEntries }, pulse, alarms }: Base,
  position: Position,
  logbook: Logbook,
): Mob {
  const running = (): MobEvent | null => mob.state.getState().event;

  const takeClockShiftMs = trackClockShift(clock);
  const interrupted = running();
  if (interrupted?.acknowledged) alarms.show([{ kind: 'mob' }]);
  else if (interrupted) alarms.raise({ kind: 'mob' });

  alarms.state.subscribe((shown) => {
    const event = running();
    if (!event || event.acknowledged) return;
    if (shown.alarms.some(({ cause, acknowledged }) => cause.kind === 'mob' && acknowledged)) {
      mob.update({ event: { ...event, acknowledged: true } });
    }
  });

  function placeOf(fall: Fall): Fall['position'] {
    const { fix } = position.state.getState();
    return fix ? bestPosition(fall, fix) : fall.position;
  }

  /** The log must not go on saying that the person fell at a position that was given up. */
  function moveLoggedStart(from: LatLon, at: LatLon): void {
    const entry = logEntries.state
      .getState()
      .items.findLast(
        ({ event }) => event.type === 'mob' && event.stage === 'started' && isAt(event, from),
      );
    if (entry) logEntries.save({ ...entry, event: { type: 'mob', stage: 'started', at } });
  }

  /** When the clock is set, the fall moves with it, so that the time in the water stays true. */
  function followClock(): void {
    const [event, shiftMs] = [running(), takeClockShiftMs()];
    if (!event || shiftMs === 0) return;
    const place = event.position && { ...event.position, t: event.position.t + shiftMs };
    mob.update({ event: { ...event, t: event.t + shiftMs, position: place } });
  }

  function locate(): void {
    followClock();
    const event = running();
    const place = event && placeOf(event);
    if (!place || place === event.position) return;
    mob.update({ event: { ...event, position: place } });
    const { position: former } = event;
    if (former) logEntries.whenLoaded(() => moveLoggedStart(former, place));
    // A feed that lags improves on a stale position each second, which is not worth an entry.
    if (event.position && place.timing === 'stale') return;
    logbook.add({ type: 'mob', stage: 'located', at: place });
  }

  position.onFix(locate);
  // A phone may first hand over a fix that it took a minute ago, which is never announced.
  pulse.onBeat(locate);

  return {
    state: mob.state,
    pinpoint() {
      const t = clock.now();
      const { fix } = position.state.getState();
      const timing = position.liveFix() ? 'fresh' : 'stale';
      return { t, position: fix && { lat: fix.lat, lon: fix.lon, t: fix.t, timing } };
    },
    start(fall) {
      followClock();
      if (running()) return;
      const place = placeOf(fall);
      alarms.raise({ kind: 'mob' });
      mob.update({ event: { t: fall.t, position: place, acknowledged: false } });
      logbook.add({ type: 'mob', stage: 'started', at: place });
    },
    end() {
      const event = running();
      if (!event) return;
      mob.update({ event: null });
      alarms.dismiss({ kind: 'mob' });
      logbook.add({ type: 'mob', stage: 'ended', at: event.position });
    },
  };
}
