import { aivdm, rmc, sentence } from '../../dev/simulator/sentences';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';

const ADDRESS = { protocol: 'tcp', host: 'gateway.test', port: 10110 };
const FIX = rmc({ lat: 50.7, lon: -1.4, sogKn: 6, cogDeg: 0 });

async function launchWithGateway(device = fakeDevice()) {
  const app = await launch(device);
  app.settings.update({ gatewayOn: true, gateway: ADDRESS });
  return { ...app, ...device.gateway, status: () => app.gateway.state.getState().status };
}

const openSockets = (sockets) => sockets.filter(({ open }) => open);

function hangUp(sockets) {
  for (const socket of openSockets(sockets)) {
    socket.open = false;
    socket.listener.onClose();
  }
}

test('sentences become the position and the targets', async () => {
  const app = await launchWithGateway();
  expect(app.status()).toBe('connecting');
  app.send(FIX + aivdm({ type: 1, mmsi: '235000001', lat: 50.8, lon: -1.2 }));
  app.wait(1);
  expect(app.status()).toBe('connected');
  expect(app.position.liveFix()).toMatchObject({ source: 'gateway', lat: 50.7, sogKn: 6 });
  expect(app.lookout.state.getState().targets).toMatchObject([{ mmsi: '235000001' }]);
});

test('a void fix keeps the position', async () => {
  const app = await launchWithGateway();
  const fixes = [];
  app.position.onFix((fix) => fixes.push(fix));
  app.send(FIX + rmc({ lat: 0, lon: 0, valid: false }));
  expect(fixes).toMatchObject([{ lat: 50.7 }]);
});

test('10 s of silence sound once, and data clears the banner', async () => {
  const app = await launchWithGateway();
  const wind = sentence('$IIMWV,338,R,13.4,N,A');
  app.send(wind);
  app.wait(9);
  expect(app.status()).toBe('connected');
  app.wait(1);
  expect(app.status()).toBe('lost');
  app.wait(60);
  expect(app.raised).toEqual([{ kind: 'gatewayLost' }]);
  expect(app.device.sound.started).toEqual(['warning']);

  app.send(wind);
  expect(app.status()).toBe('connected');
  expect(app.shownAlarms()).toEqual([]);
  expect(app.announced).toEqual([{ kind: 'gatewayBack' }]);
});

test.each([[[0, 10, 20]], [[0, 6, 12]], [[0, 9, 18]], [[0, 1, 15]]])(
  'three yachts heard at seconds %j of every 30 sound once, and a real failure sounds again',
  async (slots) => {
    const app = await launchWithGateway();
    for (let second = 0; second < 3600; second++) {
      if (slots.includes(second % 30))
        app.send(aivdm({ type: 18, mmsi: `${235000000 + (second % 30)}`, lat: 50, lon: -1 }));
      app.wait(1);
    }
    expect(app.device.sound.started).toEqual(['warning']);
    expect(app.announced).toHaveLength(1);
    expect(app.shownAlarms()).toMatchObject([{ cause: { kind: 'gatewayLost' } }]);
    app.wait(120);
    expect(app.raised).toHaveLength(2);
  },
);

test('one with a GPS sounds at each loss, once it has delivered for 10 s', async () => {
  const app = await launchWithGateway();
  for (const [seconds, sounds] of [
    [1, 1],
    [5, 1],
    [11, 2],
  ]) {
    for (let second = 0; second < seconds; second++) {
      app.send(FIX);
      app.wait(1);
    }
    app.wait(10);
    expect(app.raised.filter(({ kind }) => kind === 'gatewayLost')).toHaveLength(sounds);
  }
});

test('noise is no sign of life', async () => {
  const app = await launchWithGateway();
  app.send(FIX);
  for (let second = 0; second < 10; second++) {
    app.send('\xfe\x00$GPRMC,12*00\r\n');
    app.wait(1);
  }
  expect(app.status()).toBe('lost');
});

test('a gateway that starts 30 s after the app is heard at the next retry', async () => {
  const app = await launchWithGateway();
  for (let second = 0; second < 30; second++) {
    hangUp(app.sockets);
    app.wait(1);
  }
  expect(app.sockets).toHaveLength(1 + 30 / 5);
  expect(app.shownAlarms()).toMatchObject([{ cause: { kind: 'gatewayLost' } }]);
  expect(app.device.sound.started).toEqual([]);

  app.send(FIX);
  expect(app.status()).toBe('connected');
  expect(app.shownAlarms()).toEqual([]);
});

test('one that accepts and stays silent for 60 s never has two connections', async () => {
  const device = fakeDevice();
  const { open, sockets } = device.gateway;
  const alreadyOpen = [];
  device.gateway.open = (...args) => {
    alreadyOpen.push(openSockets(sockets).length);
    return open(...args);
  };
  (await launchWithGateway(device)).wait(60);
  expect(alreadyOpen).toEqual(Array(12).fill(0));
});

test('a short break raises no alarm and joins no half lines', async () => {
  const app = await launchWithGateway();
  const elsewhere = rmc({ lat: 10, lon: 10 });
  app.send(FIX + elsewhere.slice(0, 20));
  hangUp(app.sockets);
  app.wait(5);
  app.send(elsewhere.slice(20));
  expect(app.position.liveFix().lat).toBe(50.7);
  app.send(FIX);
  app.wait(9);
  expect(app.raised).toEqual([]);
});

test('chunks keep the deadlines going while timers are paused', async () => {
  const device = fakeDevice();
  device.clock.everySecond = () => () => {};
  const app = await launchWithGateway(device);
  app.send(FIX);
  app.wait(10);
  app.send('noise');
  expect(app.status()).toBe('lost');
});

test('the connection follows the settings', async () => {
  const app = await launchWithGateway();
  app.settings.update({ night: true, gateway: { ...ADDRESS } });
  expect(app.sockets).toHaveLength(1);

  const broadcast = { protocol: 'udp', host: '', port: 2000 };
  app.settings.update({ gateway: broadcast });
  expect(openSockets(app.sockets)).toMatchObject([{ address: broadcast }]);

  app.wait(10);
  app.settings.update({ gatewayOn: false });
  app.wait(10);
  expect([app.status(), openSockets(app.sockets), app.shownAlarms()]).toEqual(['off', [], []]);
});

test('it connects again after a restart', async () => {
  const app = await (await launchWithGateway()).restart();
  expect(app.device.gateway.sockets).toMatchObject([{ address: ADDRESS, open: true }]);
});

test('TCP without a host calls nobody', async () => {
  const app = await launch();
  app.settings.update({ gatewayOn: true });
  app.wait(20);
  expect(app.device.gateway.sockets).toEqual([]);
});

test('a browser says that it has no gateway, and raises nothing', async () => {
  const app = await launchWithGateway({ ...fakeDevice(), gateway: null });
  app.wait(20);
  expect([app.status(), app.shownAlarms()]).toEqual(['unsupported', []]);
});
