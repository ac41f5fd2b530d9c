import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// The libraries' own JavaScript runs. Only their native halves are replaced.
const methods = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));
const tcp = methods('connect', 'destroy', 'addListener', 'removeListeners');
const udp = methods('createSocket', 'bind', 'addMembership', 'close');
Object.assign(NativeModules, { TcpSockets: tcp, UdpSockets: udp });
const { gateway } = jest.requireActual('../../src/device/gateway');

const listener = methods('onData', 'onClose');
const host = '127.0.0.1';

beforeEach(() => {
  jest.clearAllMocks();
  // The UDP library logs every step.
  jest.spyOn(console, 'log').mockImplementation(() => {});
});

test('TCP connects over WiFi with a time limit, hands on bytes and reports a failure once', () => {
  gateway.open({ protocol: 'tcp', host, port: 10110 }, listener);
  const [id, ...call] = tcp.connect.mock.calls[0];
  expect(call).toMatchObject([host, 10110, { interface: 'wifi', connectTimeout: 4000 }]);

  DeviceEventEmitter.emit('data', { id, data: btoa('$GP\xff') });
  expect(listener.onData).toHaveBeenCalledWith('$GP\xff');

  DeviceEventEmitter.emit('error', { id, error: 'Connection reset' });
  DeviceEventEmitter.emit('close', { id });
  expect(listener.onClose).toHaveBeenCalledTimes(1);
  expect(tcp.destroy).toHaveBeenCalledTimes(1);
});

test('UDP listens on the port, with the multicast lock on Android', () => {
  const stop = gateway.open({ protocol: 'udp', host, port: 2000 }, listener);
  const [id, port, address, , bound] = udp.bind.mock.calls[0];
  bound(null, { address, port });
  expect(port).toBe(2000);
  expect(udp.addMembership).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

  DeviceEventEmitter.emit(`udp-${id}-data`, { data: btoa('!AIVDM') });
  expect(listener.onData).toHaveBeenCalledWith('!AIVDM');

  stop();
  expect(udp.close).toHaveBeenCalledTimes(1);
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('UDP reports a port that it cannot have', () => {
  gateway.open({ protocol: 'udp', host, port: 2000 }, listener);
  udp.bind.mock.calls[0].at(-1)('Address already in use');
  expect(listener.onClose).toHaveBeenCalledTimes(1);
  expect(udp.addMembership).not.toHaveBeenCalled();
});
