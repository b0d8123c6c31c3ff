import type { TicketType } from '@/api/schema';

import { toWallClock } from './time';

const MINIMUM_AGE = 18;

export const TOP_UP_RANGE_CENTS = { minimum: 1000, maximum: 50_000 };
export const TOP_UP_PRESETS_CENTS = [1000, 2000, 3000, 5000, 10_000, 20_000];
const DEFAULT_TOP_UP_CENTS = 2000;

/** Returns the store product that the server names in an order with this unit price. */
export const formatProductId = (unitPriceCents: number): string => `eur_${unitPriceCents}`;

/** Whether someone born on `birthDate` (yyyy-MM-dd) is 18 on today's date in `timeZone`. */
export function isAdult(birthDate: string, nowMs: number, timeZone: string): boolean {
  const firstAdultDate = `${Number(birthDate.slice(0, 4)) + MINIMUM_AGE}${birthDate.slice(4)}`;
  return firstAdultDate <= toWallClock(nowMs, timeZone).slice(0, 10);
}

export const isOnSale = (ticketType: TicketType): boolean => ticketType.saleState === 'onSale';

export const getMaximumQuantity = (ticketType: TicketType): number =>
  Math.min(ticketType.maxPerOrder, ticketType.remainingCount);

/** Returns the smallest preset that covers `missingCents`, or the maximum when none does. */
export function suggestTopUpCents(missingCents = DEFAULT_TOP_UP_CENTS): number {
  return TOP_UP_PRESETS_CENTS.find((cents) => cents >= missingCents) ?? TOP_UP_RANGE_CENTS.maximum;
}
