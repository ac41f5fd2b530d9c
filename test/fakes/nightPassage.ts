import { destination } from '../../src/lib/geo/sphere';
import { HOUR_MS, isoTime } from '../../src/lib/measures';
import { entryText } from '../../src/presenters/entryText';
import { launch } from './app';
import { fakeDevice } from './device';

export const EVENING = Date.parse('2027-06-01T21:30Z');
export const BERTH = { lat: 50.5, lon: -1.5 };
const FUEL = { tankL: 100, displacement: { speedKn: 6, lph: 3 }, planing: null };
export const after = (hours) => isoTime(EVENING + hours * HOUR_MS);

export async function aboard(type = 'sail') {
  const app = await launch(fakeDevice({ now: EVENING }));
  app.ownVessel.save({
    name: 'Tern',
    type,
    callSign: null,
    mmsi: null,
    personsOnBoard: 2,
    fuel: FUEL,
  });
  let boat = BERTH;
  app.fix(boat);
  /** North, with a fix each 20 s. */
  function run(hours, sogKn = 6) {
    app.fix({ sogKn, cogDeg: 0 });
    for (let step = 0; step < hours * 180; step++) {
      app.device.clock.skip(20_000);
      app.fix((boat = destination(boat, 0, sogKn / 180)));
    }
  }
  return { ...app, run };
}

export const entriesOf = (app) => app.logbook.state.getState().items;
export const titlesOf = (app) =>
  entriesOf(app).map((entry) => entryText(entry, app.wording.state.getState()).title);
export const running = (app) => app.recorder.state.getState().track;
export const lastTrip = (app) => app.trips.state.getState().saved[0];
export const switchedOn = (app) => app.fuel.state.getState().engineSwitch;
export const manoeuvre = (name) => ({ type: 'manoeuvre', manoeuvre: name });
export const forgotten = (hours, event) => ({
  t: after(hours),
  event,
  text: '',
  position: null,
  sogKn: null,
  cogDeg: null,
});

export async function engineHours(app) {
  await app.logbook.settled();
  return +(app.recorder.totals(running(app) ?? lastTrip(app)).engineMs / HOUR_MS).toFixed(2);
}
