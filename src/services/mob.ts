import type { Fix } from '../lib/fix';
import type { MobEvent } from '../lib/mob';
import type { Readable } from '../store/readable';
import type { Base } from './base';
import type { Logbook } from './logbook';
import type { Position } from './position';

type Fall = Pick<MobEvent, 't' | 'position'>;

export type Mob = {
  state: Readable<{ event: MobEvent | null }>;
  /** The time and place as they are now. Taken at touch-down, and it starts nothing. */
  pinpoint(): Fall;
  /** Never refuses, and never replaces a MOB that is running. */
  start(fall: Fall): void;
  end(): void;
};

type Place = NonNullable<MobEvent['position']>;

function placeOf({ lat, lon, t }: Fix, timing: Place['timing']): Place {
  return { lat, lon, t, timing };
}

/** The helm follows the same stored event, so the two cannot disagree after a crash. */
export function createMob(
  { device: { clock }, stores: { mob }, alarms }: Base,
  position: Position,
  logbook: Logbook,
): Mob {
  const running = (): MobEvent | null => mob.state.getState().event;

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

  position.onFix((fix) => {
    const event = running();
    if (!event || event.position) return;
    mob.update({ event: { ...event, position: placeOf(fix, 'late') } });
    logbook.add({ type: 'mob', stage: 'located', at: fix });
  });

  return {
    state: mob.state,
    pinpoint() {
      const { fix } = position.state.getState();
      const timing = position.liveFix() ? 'fresh' : 'stale';
      return { t: clock.now(), position: fix && placeOf(fix, timing) };
    },
    start(fall) {
      if (running()) return;
      // A fix that came during the hold is nearer the truth than an old one, or none.
      const duringHold = fall.position?.timing === 'fresh' ? null : position.liveFix();
      const place = duringHold ? placeOf(duringHold, 'late') : fall.position;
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
