import type { PayCode } from '@/api/schema';

const POLL_INTERVAL_MS = 5000;
const MINIMUM_POLL_INTERVAL_MS = 1000;

export function hasWalletChanged(previous: PayCode | undefined, next: PayCode): boolean {
  return (
    previous?.latestTransaction?.id !== next.latestTransaction?.id ||
    previous?.wallet.shortfallCents !== next.wallet.shortfallCents
  );
}

/**
 * Every response has a newly signed payload. The displayed one stays until its rotation or a
 * transaction, so that polling does not redraw it during a scan.
 */
export function mergePayCode(previous: PayCode | undefined, next: PayCode): PayCode {
  if (!previous || hasWalletChanged(previous, next)) return next;
  if (Date.parse(next.serverTime) >= Date.parse(previous.rotatesAt)) return next;
  return { ...previous, serverTime: next.serverTime };
}

/** Returns the delay until the next request, which is shortened to meet `rotatesAt`. */
export function getPollIntervalMs(payCode: PayCode | undefined): number {
  if (!payCode) return POLL_INTERVAL_MS;
  const remainingMs = Date.parse(payCode.rotatesAt) - Date.parse(payCode.serverTime);
  return Math.max(MINIMUM_POLL_INTERVAL_MS, Math.min(POLL_INTERVAL_MS, remainingMs));
}
