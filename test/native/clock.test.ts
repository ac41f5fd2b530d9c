import { createClock } from '../../src/device/clock';
import { HOUR_MS } from '../../src/lib/measures';
import { moveAppTo } from './appState';

function startClock() {
  jest.useFakeTimers();
  moveAppTo('active');
  const clock = createClock();
  const start = clock.monotonic();
  return { clock, elapsedMs: () => clock.monotonic() - start };
}

const shiftWallClock = (ms: number) => jest.setSystemTime(Date.now() + ms);

test.each([HOUR_MS, -HOUR_MS])('setting the clock by %i ms leaves intervals alone', (shiftMs) => {
  const { elapsedMs } = startClock();
  shiftWallClock(shiftMs);
  jest.advanceTimersByTime(500);
  expect(elapsedMs()).toBe(500);
});

test('an hour asleep counts as an hour', () => {
  const { elapsedMs } = startClock();
  moveAppTo('background');
  shiftWallClock(HOUR_MS);
  moveAppTo('active');
  expect(elapsedMs()).toBe(HOUR_MS);
});

test('intervals never run backwards out of sight', () => {
  const { elapsedMs } = startClock();
  moveAppTo('background');
  shiftWallClock(-HOUR_MS);
  expect(elapsedMs()).toBe(0);
});

test('ticks every second until it is stopped', () => {
  const tick = jest.fn();
  const stop = startClock().clock.everySecond(tick);
  jest.advanceTimersByTime(3000);
  stop();
  jest.advanceTimersByTime(3000);
  expect(tick).toHaveBeenCalledTimes(3);
});
