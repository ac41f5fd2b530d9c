import { describe, expect, test } from '@jest/globals';

import { aisSettingsSchema } from '../../src/features/ais/settingsForm';
import { shipKindOf, statusOf } from '../../src/lib/ais/codes';
import { plotInBox } from '../../src/lib/ais/plot';
import { isLyingStill } from '../../src/lib/ais/standing';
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

describe('the sketch of an encounter', () => {
  const plot = (...points) =>
    plotInBox(
      points.map(([lat, lon]) => ({ lat, lon })),
      { width: 300, height: 120, margin: 10 },
    ).flatMap(({ x, y }) => [Math.round(x), Math.round(y)]);

  test('is north-up and to one scale, across 180° too', () => {
    expect(plot([0, 179.99], [0.02, -179.99])).toEqual([100, 110, 200, 10]);
  });

  test('puts two boats in one spot in the middle', () => {
    expect(plot([50, 0], [50, 0])).toEqual([150, 60, 150, 60]);
  });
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
