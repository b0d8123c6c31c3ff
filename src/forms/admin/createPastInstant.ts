import { getServerTimeMs } from '@/stores/serverClock';

/** Exceeds the error of the app's estimate of the server's clock. */
const CLOCK_MARGIN_MS = 5000;

/** Returns an instant that has just passed on the server, and is later than `startsAt`. */
export function createPastInstant(startsAt?: string): string {
  const earliestMs = startsAt ? Date.parse(startsAt) + 1000 : 0;
  return new Date(Math.max(getServerTimeMs() - CLOCK_MARGIN_MS, earliestMs)).toISOString();
}
