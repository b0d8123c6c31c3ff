import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import type { NightReport } from '@/api/schema';

/** The API takes no earlier date. */
export const EARLIEST_NIGHT_DATE = '2000-01-01';

export const WALLET_MOVEMENTS = [
  'topupCents',
  'chargeCents',
  'orderPaymentCents',
  'refundCents',
  'reversalCents',
  'payoutCents',
  'chargebackCents',
  'forfeitCents',
] as const;

/** Formats the date "2027-06-12" as "12 Jun". */
export const formatNightDate = (date: string): string =>
  formatInTimeZone(`${date}T12:00:00Z`, 'UTC', 'd MMM');

export function hasActivity({ events, ticketSales, wallets }: NightReport): boolean {
  const { card, complimentaryCount, wallet } = ticketSales;
  const ticketCount = card.soldCount + card.refundedCount + wallet.soldCount + wallet.refundedCount;
  return (
    events.length > 0 ||
    ticketCount + complimentaryCount > 0 ||
    WALLET_MOVEMENTS.some((movement) => wallets[movement] !== 0)
  );
}

/** Returns each amount's fraction of the sum of the positive ones. A negative amount has no share. */
export function calculateShares(amounts: readonly number[]): number[] {
  const positiveAmounts = amounts.map((amount) => Math.max(0, amount));
  const total = positiveAmounts.reduce((sum, amount) => sum + amount, 0);
  return positiveAmounts.map((amount) => (total === 0 ? 0 : amount / total));
}

const MINIMUM_BAR_HEIGHT = 2;

/**
 * Scales `values` into a plot of `plotHeight`. Offsets count down from its top, and a negative value
 * hangs below `baselineOffset`. Zero keeps a thin bar, so that its column stays visible.
 */
export function layOutBars(values: readonly number[], plotHeight: number) {
  const maximum = Math.max(0, ...values);
  const range = maximum - Math.min(0, ...values);
  const scale = range === 0 ? 0 : plotHeight / range;
  const baselineOffset = range === 0 ? plotHeight : maximum * scale;
  const bars = values.map((value) => {
    const height = Math.max(MINIMUM_BAR_HEIGHT, Math.abs(value) * scale);
    return { height, offset: value < 0 ? baselineOffset : baselineOffset - height };
  });
  return { baselineOffset, bars };
}
