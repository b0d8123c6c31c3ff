import type { EventDetail, EventSale, RealtimeStock, SaleState, TicketType } from '@/api/schema';

/** Decides an event's state when its ticket types differ, as the server does. */
const SALE_STATES_BY_PRIORITY: SaleState[] = ['onSale', 'notStarted', 'soldOut', 'ended'];

/** Returns `detail` with the counts of `stock`, and the sale states that follow from them at `nowMs`. */
export function applyStock(
  detail: EventDetail,
  stock: readonly RealtimeStock[],
  nowMs: number,
): EventDetail {
  const ticketTypes = detail.ticketTypes.map((ticketType) => {
    const remainingCount =
      stock.find(({ ticketTypeId }) => ticketTypeId === ticketType.id)?.remaining ??
      ticketType.remainingCount;
    const updatedType = { ...ticketType, remainingCount };
    return { ...updatedType, saleState: computeSaleState(updatedType, nowMs) };
  });
  return { ...detail, ticketTypes, sale: summarizeSale(ticketTypes) };
}

function computeSaleState(ticketType: TicketType, nowMs: number): SaleState {
  const { saleState, saleStartsAt, saleEndsAt, remainingCount } = ticketType;
  if (saleState === 'ended' || (saleEndsAt && Date.parse(saleEndsAt) <= nowMs)) return 'ended';
  if (saleState === 'notStarted' && saleStartsAt && nowMs < Date.parse(saleStartsAt))
    return 'notStarted';
  return remainingCount > 0 ? 'onSale' : 'soldOut';
}

function summarizeSale(ticketTypes: readonly TicketType[]): EventSale {
  const state = SALE_STATES_BY_PRIORITY.find((candidate) =>
    ticketTypes.some(({ saleState }) => saleState === candidate),
  );
  if (!state) return { state: 'noTickets', remainingCount: 0, hasSeveralPrices: false };
  const matches = ticketTypes.filter(({ saleState }) => saleState === state);
  const pricesCents = matches.map(({ priceCents }) => priceCents);
  return {
    state,
    remainingCount:
      state === 'onSale' ? matches.reduce((sum, match) => sum + match.remainingCount, 0) : 0,
    lowestPriceCents: Math.min(...pricesCents),
    hasSeveralPrices: new Set(pricesCents).size > 1,
  };
}
