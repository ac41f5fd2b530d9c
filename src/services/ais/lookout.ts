import { createStore } from 'zustand/vanilla';

import type { Mark } from '../../../contract/records';
import { motionOf, project } from '../../lib/ais/approach';
import { isFromBeacon } from '../../lib/ais/beacon';
import {
  FORGET_TARGET_MS,
  hear,
  newContact,
  reviveBeacon,
  type Contact,
} from '../../lib/ais/contact';
import { judge, type Situation } from '../../lib/ais/judge';
import { farthestHarmless, inFormerOrder, MAX_TARGETS, rankByDanger } from '../../lib/ais/rank';
import { nextGap } from '../../lib/ais/rest';
import type { Target } from '../../lib/ais/target';
import { afterVdo, ownMmsi, type Transponder } from '../../lib/ais/transponder';
import type { AlarmCause } from '../../lib/alarms/alarm';
import type { AisMessage } from '../../lib/nmea/messages';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { Logbook } from '../logbook/logbook';
import type { Position } from '../receivers/position';
import { beaconMarkId, createBeaconMonitor, distressCause } from './beaconMonitor';
import { createCollisionMonitor } from './collisionMonitor';

type LookoutState = {
  /** Ranked by danger, and renewed once a second. */
  targets: Target[];
  selectedMmsi: string | null;
};

export type Lookout = {
  state: Readable<LookoutState>;
  receive(message: AisMessage): void;
  select(mmsi: string | null): void;
  /** The mark by which to steer to a beacon. It comes back if it was deleted. */
  markBeacon(mmsi: string): Mark | null;
  /** Nothing more will be heard. Only a beacon that nobody has acknowledged stays. */
  dropTargets(): void;
};

function isExpired({ heardAt }: Contact, { at }: Situation): boolean {
  return at - heardAt >= FORGET_TARGET_MS;
}

export function createLookout(base: Base, position: Position, logbook: Logbook): Lookout {
  const {
    device: { clock },
    stores,
    pulse,
    alarms,
  } = base;
  const state = createStore<LookoutState>(() => ({ targets: [], selectedMmsi: null }));
  const contacts = new Map<string, Contact>();
  const collisions = createCollisionMonitor(alarms);
  const beacons = createBeaconMonitor(base, logbook);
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

  function drop(mmsi: string): void {
    forget(mmsi);
    alarms.dismiss({ kind: 'collision', mmsi });
  }

  const isUnacknowledged = ({ mmsi }: Contact): boolean =>
    beacons.unacknowledged().some((beacon) => beacon.mmsi === mmsi);

  function look(contact: Contact, present: Situation): Target {
    if (present.own && contact.motion)
      contact.gap = nextGap(contact.gap, present.own, contact.motion);
    return judge(contact, present);
  }

  /** Our own echo may have been taken for a ship before its MMSI was known. */
  function disown(mmsi: string | null): void {
    if (mmsi !== null && contacts.get(mmsi)?.kind === 'ship') drop(mmsi);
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
    const known = contacts.get(mmsi);
    if (known && isExpired(known, present)) forget(mmsi);
    const contact = contacts.get(mmsi) ?? newContact(mmsi, present.at);
    contacts.set(mmsi, contact);
    hear(contact, message, present.at, present.now);
    const target = look(contact, present);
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
      if (isExpired(contact, present) && !isUnacknowledged(contact)) return forget(contact.mmsi);
      const target = look(contact, present);
      const cause =
        target.kind === 'beacon' ? distressCause(target) : collisions.review(target, present);
      if (cause) causes.push(cause);
      targets.push(
        cause?.kind === 'collision'
          ? { ...target, dangerous: !cause.clearing, clearing: cause.clearing }
          : target,
      );
    });
    alarms.show(causes);

    if (targets.length > MAX_TARGETS) {
      for (const { mmsi } of farthestHarmless(targets, targets.length - MAX_TARGETS)) forget(mmsi);
      targets = targets.filter(({ mmsi }) => contacts.has(mmsi));
    }
    // Without a fix there are no figures to rank by.
    if (!present.own) targets = inFormerOrder(targets, state.getState().targets);
    // A ship known only by name has nothing to show yet.
    state.setState({
      targets: rankByDanger(targets.filter((t) => t.position || t.kind === 'beacon')),
    });
  }

  for (const beacon of beacons.unacknowledged()) {
    const contact = reviveBeacon(beacon, clock);
    contacts.set(contact.mmsi, contact);
    beacons.resume(judge(contact, situation()));
  }

  pulse.onBeat(sweep);
  stores.harbourMode.state.subscribe(sweep);

  return {
    state,
    receive,
    select(selectedMmsi) {
      state.setState({ selectedMmsi });
      sweep();
    },
    markBeacon(mmsi) {
      const contact = contacts.get(mmsi);
      const renewed = contact && beacons.mark(judge(contact, situation()));
      return renewed ?? stores.marks.get(beaconMarkId(mmsi)) ?? null;
    },
    dropTargets() {
      for (const contact of contacts.values()) if (!isUnacknowledged(contact)) drop(contact.mmsi);
      sweep();
    },
  };
}
