import { Backoff } from './backoff';
import { installFakeClock } from '../../testing/timing';

installFakeClock();

function measureDelay(backoff: Backoff, retryAfterMs?: number) {
  const startTime = Date.now();
  backoff.schedule(jest.fn(), retryAfterMs);
  jest.runAllTimers();
  return Date.now() - startTime;
}

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]],
])('with jitter %i the delay doubles up to its cap', (jitter, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const backoff = new Backoff();

  expect(expectedDelays.map(() => measureDelay(backoff))).toEqual(expectedDelays);
});

test('reset cancels the retry and restarts the delays', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const backoff = new Backoff();
  const retry = jest.fn();
  backoff.schedule(retry);

  backoff.reset();
  jest.runAllTimers();

  expect(retry).not.toHaveBeenCalled();
  expect(measureDelay(backoff)).toBe(1000);
});

test('a Retry-After of a day is capped at 15 minutes', () => {
  expect(measureDelay(new Backoff(), 86_400_000)).toBe(900_000);
});
