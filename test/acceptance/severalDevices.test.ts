import { createMemorySyncBackend } from '../../dev/headless/syncBackend';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';

async function exchange(...apps) {
  for (const app of [...apps, ...apps]) await app.sync.retry();
}

/** Two devices with one key. Nothing passes between them until the test awaits something. */
async function pair(prepare) {
  const backend = createMemorySyncBackend();
  const tablet = await launch({ ...fakeDevice(), backend });
  const phone = await launch({ ...fakeDevice(), backend });
  prepare(tablet);
  await tablet.sync.createKey();
  await phone.sync.join(tablet.sync.state.getState().key);
  await exchange(tablet, phone);
  return { tablet, phone, backend };
}

describe('the active route', () => {
  const helm = (app) => app.helm.state.getState();
  const routeOn = (app) => app.routes.state.getState().items[0];
  const endLat = (app) => helm(app).passage.waypoints[1].lat;

  async function redrawn() {
    const { tablet, phone } = await pair((app) => {
      app.fix({ lon: 0.1 });
      app.helm.activate(
        app.saveRoute([
          [0, 0],
          [0, 1],
        ]),
      );
    });
    async function moveEnd(lat) {
      const [start, end] = routeOn(phone).waypoints;
      phone.routes.save({ ...routeOn(phone), waypoints: [start, { ...end, lat }] });
      await exchange(phone, tablet);
    }
    await moveEnd(0.5);
    return { tablet, phone, moveEnd };
  }

  test('a new path is only offered, also after a restart, and joined when taken', async () => {
    const { tablet } = await redrawn();
    const app = await tablet.restart();
    app.fix({ lon: 0.1 });
    for (const each of [tablet, app]) {
      expect(endLat(each)).toBe(0);
      expect(helm(each).redrawn).toEqual(routeOn(each));
    }
    app.helm.followRedrawn();
    expect(endLat(app)).toBe(0.5);
    expect(helm(app)).toMatchObject({ redrawn: null, passage: { stage: 'steering' } });
  });

  test('a declined path is not offered again, but another is', async () => {
    const { tablet, moveEnd } = await redrawn();
    tablet.helm.declineRedrawn();
    await moveEnd(0.5);
    expect([helm(tablet).redrawn, helm(await tablet.restart()).redrawn]).toEqual([null, null]);
    await moveEnd(0.6);
    expect(helm(tablet).redrawn).not.toBeNull();
  });

  test('renaming the route here does not take the new path', async () => {
    const { tablet } = await redrawn();
    tablet.routes.save({ ...routeOn(tablet), name: 'Home' });
    expect([helm(tablet).passage.name, endLat(tablet)]).toEqual(['Home', 0]);
  });

  test('a deletion withdraws the offer and never ends steering', async () => {
    const { tablet, phone } = await redrawn();
    phone.routes.remove(routeOn(phone).id);
    await exchange(phone, tablet);
    expect(routeOn(tablet)).toBeUndefined();
    expect(helm(tablet)).toMatchObject({ redrawn: null, passage: { stage: 'steering' } });
  });
});
