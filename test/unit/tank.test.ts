import { fullTank, isHardlyFull, levelPercent } from '../../src/lib/fuel/tank';

test.each([
  [0.1499, 14],
  [0.15, 15],
  [0.136, 14],
  [0.999, 100],
  [0, 0],
])('a share of %f reads %i per cent', (share, percent) => {
  expect(levelPercent(share)).toBe(percent);
});

test.each([
  ['100 L into room for 340 L is doubted', 60, 100, true, true],
  ['the same as a part fill is not', 60, 100, false, false],
  ['an engine that uses half of the curve is not', 60, 170, true, false],
  ['topping up a nearly full tank is not', 385, 2, true, false],
])('filling to full: %s', (_, levelL, litres, toFull, doubted) => {
  const tank = { ...fullTank(400, 1, '2027-01-01T00:00:00.000Z'), levelL };
  expect(isHardlyFull(tank, 400, { litres, toFull })).toBe(doubted);
});
