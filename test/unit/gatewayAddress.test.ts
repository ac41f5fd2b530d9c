import { readWrittenAddress } from '../../src/lib/nmea/address';

const host = '192.168.1.10';

test.each([
  [' 192.168.1.10 ', { host }],
  ['192,168,1,10', { host }],
  ['192.168.001.010', { host }],
  ['192.168.1.10:2000', { host, port: 2000 }],
  ['192.168.1.10 : 2000', { host, port: 2000 }],
  ['TCP 192.168.1.10 2000', { protocol: 'tcp', host, port: 2000 }],
  ['tcp://Boat.local:10110', { protocol: 'tcp', host: 'boat.local', port: 10110 }],
  ['udp://:2000', { protocol: 'udp', host: '', port: 2000 }],
  ['http://192.168.1.10/', { host }],
])('reads "%s"', (text, address) => {
  expect(readWrittenAddress(text)).toEqual(address);
});

test.each(['192.168.1', '192.168.1.256', '192.168..1', 'my boat', 'ftp://boat', 'a'.repeat(254)])(
  'refuses "%s"',
  (text) => expect(readWrittenAddress(text)).toBeNull(),
);
