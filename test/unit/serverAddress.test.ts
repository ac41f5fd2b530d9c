import { isExposed, mayCall, readServerAddress } from '../../src/lib/serverAddress';

test.each([
  ['alidade.example.org', 'https://alidade.example.org'],
  [' Alidade. Example. org/ \n', 'https://alidade.example.org'],
  ['HTTPS://alidade.example.org:443//', 'https://alidade.example.org'],
  ['alidade.example.org.:8000', 'https://alidade.example.org:8000'],
  ['example.org/boat/?from=mail#top', 'https://example.org/boat'],
  ['http://example.org', 'http://example.org'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['192.168.1.20:8443', 'https://192.168.1.20:8443'],
  ['172.32.1.20', 'https://172.32.1.20'],
  ['10.example.org', 'https://10.example.org'],
  ['openplotter.local:3000/', 'http://openplotter.local:3000'],
  ['pi:3000', 'http://pi:3000'],
  ['[fd00::2]:3000', 'http://[fd00::2]:3000'],
  ['https://pi.local', 'https://pi.local'],
])('%j reads as %s', (typed, address) => expect(readServerAddress(typed)).toBe(address));

test.each([
  '',
  'https://',
  'https//example.org',
  'ftp://example.org',
  'example.org:99999',
  'example,org',
  '192.168.1.300',
  'skipper@example.org',
  'https://me:secret@example.org',
])('%j is no address', (typed) => expect(readServerAddress(typed)).toBeNull());

test.each([
  ['any', [true, true, true, true]],
  ['local', [true, false, true, true]],
  ['loopback', [true, false, false, true]],
  ['none', [true, false, false, false]],
])('what may be called where plain http is allowed to %s', (plainHttp, allowed) => {
  const addresses = ['https://a.org', 'http://a.org', 'http://10.0.0.2', 'http://localhost:3000'];
  expect(addresses.map((address) => mayCall(address, plainHttp))).toEqual(allowed);
});

test.each([
  ['http://192.168.1.20:3000', true],
  ['http://localhost:3000', false],
  ['https://alidade.example.org', false],
  ['', false],
])('whether others can read what goes to "%s" is %s', (address, exposed) => {
  expect(isExposed(address)).toBe(exposed);
});
