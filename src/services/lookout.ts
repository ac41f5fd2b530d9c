import { createStore } from 'zustand/vanilla';

import { motionOf, project } from '../lib/ais/approach';
import { isFromBeacon } from '../lib/ais/beacon';
import { FORGET_TARGET_MS, hear, newContact, type Contact } from '../lib/ais/contact';
import { judge, type Situation } from '../lib/ais/judge';
import { farthestHarmless, MAX_TARGETS, rankByDanger } from '../lib/ais/rank';
import type { Target } from '../lib/ais/target';
import { afterVdo, ownMmsi, type Transponder } from '../lib/ais/transponder';
import type { AlarmCause } from '../lib/alarms/alarm';
import type { AisMessage } from '../lib/nmea/messages';
import type { Readable } from '../store/readable';
import type { Base } from './base';
import { createBeaconWatch, distressCause } from './beaconWatch';
import { createCollisionWatch } from './collisionWatch';
import type { Logbook } from './logbook';
import type { Position } from './position';

type LookoutState = {
  /** Ranked by danger, and renewed once a second. */
  targets: Target[];
  selectedMmsi: string | null;
};

export type Lookout = {
  state: Readable<LookoutState>;
  receive(message: AisMessage): void;
  select(mmsi: string | null): void;
};

export function createLookout(base: Base, position: Position, logbook: Logbook): Lookout {
  const {
    device: { clock },
    stores,
    pulse,
    alarms,
  } = base;
  const state = createStore<LookoutState>(() => ({ targets: [], selectedMmsi: null }));
  const contacts = new Map<string, Contact>();
  const collisions = createCollisionWatch(alarms);
  const beacons = createBeaconWatch(base, logbook);
  let transponder: Transponder | null = null;

  const vesselMmsi = (): string | null => stores.vessels.state.getState().items[0]?.mmsi ?? null;
  const transponderMmsi = (): string | null => ownMmsi(transponder, clock.monotonic());

  function situation(): Situation {
    const at = clock.monotonic();
    const fix = position.liveFix();
    return {
      at,
      now: clock.now(),
      own: fix && project(motionOf(fix, fix.sogKn, fix.cogDeg, fix.at), at),
      limits: stores.settings.state.getState().aisLimits,
      harbourMode: stores.harbourMode.state.getState().on,
      selectedMmsi: state.getState().selectedMmsi,
    };
  }

  function forget(mmsi: string): void {
    contacts.delete(mmsi);
    collisions.forget(mmsi);
    beacons.forget(mmsi);
  }

  /** Our own echo may have been taken for a ship before its MMSI was known. */
  function disown(mmsi: string | null): void {
    if (mmsi === null || contacts.get(mmsi)?.kind !== 'ship') return;
    forget(mmsi);
    alarms.dismiss({ kind: 'collision', mmsi });
  }

  function hearVdo(vdo: AisMessage): void {
    transponder = afterVdo(transponder, vdo, position.liveFix(), clock.monotonic());
    const confirmed = transponder?.confirmed && transponder.mmsi === vdo.mmsi;
    if (confirmed || vdo.mmsi === vesselMmsi()) position.fromTransponder(vdo);
  }

  function receive(message: AisMessage): void {
    const { mmsi } = message;
    const fromBeacon = isFromBeacon(message);
    if (!fromBeacon) {
      if (message.own) hearVdo(message);
      if (mmsi === transponderMmsi() || mmsi === vesselMmsi()) return;
    }

    const present = situation();
    const contact = contacts.get(mmsi) ?? newContact(mmsi, present.at);
    contacts.set(mmsi, contact);
    hear(contact, message, present.at);
    const target = judge(contact, present);
    if (fromBeacon) beacons.hear(target);
    else collisions.review(target, present);
  }

  function sweep(): void {
    if (contacts.size === 0 && state.getState().targets.length === 0) return;
    disown(transponderMmsi());
    disown(vesselMmsi());

    const present = situation();
    const causes: AlarmCause[] = [];
    let targets: Target[] = [];
    contacts.forEach((contact) => {
      if (present.at - contact.heardAt >= FORGET_TARGET_MS) return forget(contact.mmsi);
      const target = judge(contact, present);
      const cause =
        target.kind === 'beacon' ? distressCause(target) : collisions.review(target, present);
      if (cause) causes.push(cause);
      targets.push(target);
    });
    alarms.show(causes);

    if (targets.length > MAX_TARGETS) {
      for (const { mmsi } of farthestHarmless(targets, targets.length - MAX_TARGETS)) forget(mmsi);
      targets = targets.filter(({ mmsi }) => contacts.has(mmsi));
    }
    // A ship known only by name has nothing to show yet.
    state.setState({
      targets: rankByDanger(targets.filter((t) => t.position || t.kind === 'beacon')),
    });
  }

  pulse.onBeat(sweep);

  return {
    state,
    receive,
    select(selectedMmsi) {
      state.setState({ selectedMmsi });
      sweep();
    },
  };
}
