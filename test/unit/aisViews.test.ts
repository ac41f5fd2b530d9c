import { aisSettingsSchema } from '../../src/features/ais/settingsForm';
import { shipKindOf, statusOf } from '../../src/lib/ais/codes';
import { isLyingStill } from '../../src/lib/ais/targetStatus';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';

test('names ship types and statuses by their codes', () => {
  const kinds = [null, 36, 49, 52, 74, 99, 255].map((shipType) => shipKindOf({ shipType }));
  expect(kinds).toEqual([null, 'sailing', 'highSpeed', 'tug', 'cargo', 'other', 'other']);
  const statuses = [null, 0, 5, 8, 15].map((navStatus) => statusOf({ navStatus }));
  expect(statuses).toEqual([null, 'engine', 'moored', 'sailing', null]);
});

test('does not believe "moored" of a ship under way', () => {
  expect(isLyingStill({ navStatus: 5, sogKn: 0.1 })).toBe(true);
  expect(isLyingStill({ navStatus: 5, sogKn: 12 })).toBe(false);
});

test.each([
  [true, 'tcp', ' tcp://192.168.1.1:10110 ', '192.168.1.1'],
  [true, 'tcp', '', undefined],
  [false, 'tcp', '', ''],
  [false, 'tcp', '192.168.1', undefined],
  [true, 'udp', '', ''],
])('with the gateway on: %s, %s at "%s" is saved as %p', (gatewayOn, protocol, host, saved) => {
  const typed = { ...DEFAULT_SETTINGS, gatewayOn, gateway: { protocol, host, port: 10110 } };
  expect(aisSettingsSchema.safeParse(typed).data?.gateway.host).toBe(saved);
});
