import { destination } from '../../src/lib/geo/sphere';
import { startServices } from '../../src/services/startServices';
import { fakeDevice } from './device';

/** Lets all that is waiting on a promise run. */
export const settle = () => new Promise(setImmediate);

/** The real services on a fake device, with a boat that the test steers. */
export async function launch(device = fakeDevice()) {
  const services = await startServices(device);
  const raised = [];
  const announced = [];
  services.alarms.onRaise(({ cause }) => raised.push(cause));
  services.announcements.listen((announcement) => announced.push(announcement));
  let boat = { lat: 0, lon: 0, sogKn: 0, cogDeg: null, accuracyM: 5 };

  /** One reading from the device's GPS. What is not given stays as it was. */
  function fix(change = {}) {
    boat = { ...boat, ...change };
    device.position.deliver(boat);
  }

  return {
    ...services,
    device,
    raised,
    announced,
    fix,
    /** Holds a course and speed, with a fix each second. */
    sail(seconds, change = {}) {
      fix(change);
      for (let second = 0; second < seconds; second++) {
        device.clock.advance(1000);
        fix(destination(boat, boat.cogDeg ?? 0, boat.sogKn / 3600));
      }
    },
    /** Puts the boat somewhere far off, with the five fixes that it takes to be believed. */
    jump(change) {
      fix(change);
      for (let second = 0; second < 4; second++) {
        device.clock.advance(1000);
        fix();
      }
    },
    /** Time passes without a fix. */
    wait: (seconds) => device.clock.advance(seconds * 1000),
    filesIn: (folder) =>
      [...device.files.texts.keys()].filter((path) => path.startsWith(`${folder}/`)),
    shownAlarms: () => services.alarms.state.getState().alarms,
    acknowledgeAll: () =>
      services.alarms.state
        .getState()
        .alarms.forEach(({ key }) => services.alarms.acknowledge(key)),
    /** Waypoints are named 1, 2, 3… */
    saveRoute: (points, name = 'Passage') =>
      services.routes.save({
        name,
        waypoints: points.map(([lat, lon], index) => ({
          id: `w${index}`,
          name: `${index + 1}`,
          lat,
          lon,
        })),
      }),
    /** New services over the same files, once they have read them. */
    async restart(afterSeconds = 1) {
      await services.disk.flush();
      const now = device.clock.now() + afterSeconds * 1000;
      const stored = new Map(device.tileStore.stored);
      const keychain = { ...device.secrets.keychain };
      const app = await launch(
        fakeDevice({ texts: new Map(device.files.texts), stored, keychain, now }),
      );
      while (app.reading.getState().loading) await settle();
      return app;
    },
  };
}
