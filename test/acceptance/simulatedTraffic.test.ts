import { createWorld } from '../../dev/simulator/world';
import { launch } from '../fakes/app';

async function setSail() {
  const app = await launch();
  const world = createWorld();
  app.settings.update({ gatewayOn: true, gateway: { protocol: 'tcp', host: 'boat', port: 10110 } });
  function sail(seconds) {
    for (let second = 0; second < seconds; second++) {
      app.device.gateway.send(world.nextSecond(app.clock.now()));
      app.wait(1);
    }
  }
  return { app, world, sail, targets: () => app.lookout.state.getState().targets };
}

test('the fleet raises no alarm in the first half hour', async () => {
  const { app, sail, targets } = await setSail();
  sail(30 * 60);
  expect(targets().filter(({ kind }) => kind === 'ship')).toHaveLength(12);
  expect(app.raised).toEqual([]);
});

test.each([6.4, 0])('at %d kn the collision course has CPA 0.2 and TCPA 8', async (sogKn) => {
  const { app, world, sail, targets } = await setSail();
  world.obey({ type: 'speed', sogKn });
  sail(10);
  world.obey({ type: 'collision' });
  // The damped course settles on the held helm.
  sail(9);
  expect(targets()[0]).toMatchObject({
    name: 'BALTIC TRADER',
    cpaNm: expect.closeTo(0.2, 2),
    tcpaMin: expect.closeTo(8 - 9 / 60, 1),
  });
  expect(app.raised).toMatchObject([{ kind: 'collision' }]);
});

test('each beacon raises a distress alarm of its own', async () => {
  const { app, world, sail } = await setSail();
  world.obey({ type: 'beacon' });
  sail(10);
  world.obey({ type: 'beacon' });
  sail(10);
  expect(app.raised).toMatchObject([{ kind: 'distress' }, { kind: 'distress' }]);
});
