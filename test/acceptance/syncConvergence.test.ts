import fc from 'fast-check';

import { HOUR_MS } from '../../src/lib/measures';
import { breakingAfter, exchange, fleet, losingReplies, makeTrip } from '../fakes/fleet';

const IDS = ['a', 'b', 'c'];

// A tenth of a litre each second at 6 kn.
const fuel = { tankL: 1000, displacement: { speedKn: 6, lph: 360 }, planing: null };
const VESSEL = { name: 'Tern', type: 'motor', callSign: null, mmsi: null, personsOnBoard: 2, fuel };

const tankOn = (app) => app.fuel.state.getState().tank;
const lastRefuelOn = (app) =>
  app.fuel.entries.getState().items.findLast(({ event }) => event.kind === 'refuel');

const versionOn = ({ crew }, id) => crew.get(id) ?? crew.removed().find((each) => each.id === id);

async function exchangeOver(app, carry) {
  app.link.carry = carry;
  await exchange(app);
  app.link.carry = (send) => send();
}

const ACTIONS = {
  edit: (app, { id, name }) => app.crew.save({ role: 'hand', ...app.crew.get(id), id, name }),
  promote: (app, { id }) => {
    const member = app.crew.get(id);
    if (member) app.crew.save({ ...member, role: member.role === 'hand' ? 'mate' : 'hand' });
  },
  purge: (app) => app.wait(80),
  remove: (app, { id }) => app.crew.remove(id),
  restore: (app, { id }) => app.crew.restore(id),
  renameTrip: (app, { trip, name }) => app.trips.rename(trip.id, name),
  removeTrip: (app, { trip }) => app.trips.remove(trip.id),
  restoreTrip: (app, { trip }) => app.trips.restore(trip.id),
  motor(app) {
    const { lat = 50, lon = -1 } = app.position.state.getState().fix ?? {};
    app.sail(20, { lat, lon, sogKn: 6, cogDeg: 90 });
  },
  addFuel: (app) => app.fuel.refuel({ litres: 1, toFull: false }),
  fillUp: (app) => app.fuel.refuel({ litres: 3, toFull: true }),
  setLevel: (app) => app.fuel.setLevel(500),
  correctRefuel: (app) =>
    lastRefuelOn(app) && app.fuel.correct(lastRefuelOn(app), { litres: 2, toFull: false }),
  removeRefuel: (app) => lastRefuelOn(app) && app.fuel.remove(lastRefuelOn(app).id),
  idle: (app) => app.idle(2),
  exchange: (app) => exchange(app),
  loseReply: (app) => exchangeOver(app, losingReplies),
  breakOff: (app) => exchangeOver(app, breakingAfter(2)),
  repeat: (app) => exchangeOver(app, (send) => send().then(send)),
};

/** Few distinct clocks, so that equal stamps are common. */
const clockError = fc.constantFrom(-12 * HOUR_MS, 0, 12 * HOUR_MS);
const step = fc.record({
  device: fc.nat(2),
  action: fc.oneof(
    fc.constantFrom('edit', 'promote', 'exchange', 'kill', 'motor'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  id: fc.constantFrom(...IDS),
});

async function play(clockErrors, steps) {
  const { apps, onServer } = await fleet(clockErrors);
  const trip = makeTrip(apps[0]);
  const line = await apps[0].trips.readLine(trip);
  apps[0].ownVessel.save(VESSEL);
  await exchange(...apps);
  await apps[0].disk.flush();
  const edits = [];
  let countedL = 0;

  for (const [index, { device, action, id }] of steps.entries()) {
    const app = apps[device];
    const seen = versionOn(app, id);
    const stop = app.crew.onEdit((made) => edits.push({ seen, made }));
    const beforeL = tankOn(app).calculatedL;
    if (action === 'kill') apps[device] = await app.kill();
    else await ACTIONS[action](app, { id, trip, name: `Edit ${index}` });
    if (action === 'motor') countedL += tankOn(app).calculatedL - beforeL;
    stop();
    await app.disk.flush();
  }
  await exchange(...apps, ...apps, ...apps);
  // Until then, only the device that deleted a record has its contents.
  for (const app of apps) app.wait(80);
  await exchange(...apps, ...apps);

  const isEverDeleted = (id) => edits.some(({ made }) => made.id === id && made.deleted);
  for (const id of IDS) {
    const [final, ...others] = apps.map((app) => versionOn(app, id));
    expect(others).toEqual([final, final]);
    for (const { seen, made } of edits.filter((edit) => edit.made.id === id)) {
      expect(made.updatedAt > (seen?.updatedAt ?? '')).toBe(true);
      expect(final.updatedAt >= made.updatedAt).toBe(true);
      if (seen?.name && seen.name !== made.name && !final.deleted && !isEverDeleted(id)) {
        expect(final.name).not.toBe(seen.name);
      }
    }
  }
  const tank = tankOn(apps[0]);
  expect([...apps, await apps[0].kill()].map(tankOn)).toEqual([tank, tank, tank, tank]);
  expect(tank.calculatedL).toBeLessThanOrEqual(countedL + 0.001);
  const trips = apps[0].savedTrips();
  expect(await onServer('trackPart').then((parts) => parts.filter((p) => !p.deleted))).toHaveLength(
    trips.length,
  );
  for (const app of apps) {
    expect(app.syncState()).toMatchObject({ status: { phase: 'inSync' }, waitingCount: 0 });
    expect(app.savedTrips()).toEqual(trips);
    for (const each of trips) expect(await app.trips.readLine(each)).toEqual(line);
  }
}

test('three devices always end equal, and no edit loses to a version that it had seen', async () => {
  const clocks = fc.tuple(clockError, clockError, clockError);
  const steps = fc.array(step, { minLength: 10, maxLength: 50, size: 'max' });
  await fc.assert(fc.asyncProperty(clocks, steps, play), { seed: 1852, numRuns: 60 });
});
