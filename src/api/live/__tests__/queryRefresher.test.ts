import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '../../queryCache';
import { createQueryRefresher } from '../queryRefresher';

const MESSAGE_INTERVAL_MS = 100;

/** Observes a counter on a server that reads it at once and responds after `latencyMs`. */
function observeCounter(latencyMs: number) {
  let serverValue = 0;
  const queryClient = createQueryClient();
  const queryFn = jest.fn(() => {
    const value = serverValue;
    return new Promise<number>((resolve) => setTimeout(() => resolve(value), latencyMs));
  });
  const observer = new QueryObserver(queryClient, { queryKey: ['counter'], queryFn });
  observer.subscribe(() => {});
  const refreshQuery = createQueryRefresher(queryClient);

  async function announceChanges(changeCount: number) {
    for (let index = 0; index < changeCount; index += 1) {
      serverValue += 1;
      refreshQuery(queryClient.getQueryCache().find({ queryKey: ['counter'] })!);
      await jest.advanceTimersByTimeAsync(MESSAGE_INTERVAL_MS);
    }
  }

  return { queryFn, announceChanges, getValue: () => observer.getCurrentResult().data };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends at most one request a second during a burst', async () => {
  const { queryFn, announceChanges } = observeCounter(10);
  await jest.advanceTimersByTimeAsync(10);
  queryFn.mockClear();

  await announceChanges(50);

  expect(queryFn).toHaveBeenCalledTimes(5);
});

it('delivers results while messages arrive faster than responses', async () => {
  const { announceChanges, getValue } = observeCounter(800);

  await announceChanges(50);

  expect(getValue()).toBeGreaterThan(20);
});

it('ends a burst with the latest value', async () => {
  const { announceChanges, getValue } = observeCounter(800);

  await announceChanges(50);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getValue()).toBe(50);
});

it('refetches after a change that overtakes the first request', async () => {
  const { announceChanges, getValue } = observeCounter(800);

  await announceChanges(1);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getValue()).toBe(1);
});
