import type { TFunction } from 'i18next';

import type { EventSale, TicketType } from '@/api/schema';

import { formatCents, formatCount } from './money';

const LOW_STOCK_COUNT = 20;

export const isStockLow = (remainingCount: number): boolean => remainingCount <= LOW_STOCK_COUNT;

export function formatPrice(t: TFunction, priceCents: number): string {
  return priceCents === 0 ? t('events.sale.free') : formatCents(priceCents);
}

/** Returns "From €18.00", "€16.00" or "Free", and undefined for an event without a price. */
export function formatLowestPrice(t: TFunction, sale: EventSale): string | undefined {
  if (sale.lowestPriceCents === undefined) return undefined;
  return sale.hasSeveralPrices
    ? t('events.sale.from', { price: formatCents(sale.lowestPriceCents) })
    : formatPrice(t, sale.lowestPriceCents);
}

export type Availability = Pick<EventSale, 'state' | 'remainingCount'>;

/** Returns "52 left", or the reason why nothing can be bought. */
export function formatAvailability(t: TFunction, { state, remainingCount }: Availability): string {
  return state === 'onSale'
    ? t('events.sale.remaining', { remainingCount: formatCount(remainingCount) })
    : t(`events.sale.${state}`);
}

/** Whether the sale window has opened or closed since the server reported `saleState`. */
export function isSaleStateOutdated(ticketType: TicketType, nowMs: number): boolean {
  const { saleState, saleStartsAt, saleEndsAt } = ticketType;
  if (saleState === 'ended') return false;
  const nextChangeAt = saleState === 'notStarted' ? saleStartsAt : saleEndsAt;
  return nextChangeAt !== undefined && Date.parse(nextChangeAt) <= nowMs;
}
