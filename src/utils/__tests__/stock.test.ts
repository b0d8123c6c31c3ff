import type { TicketType } from '@/api/schema';
import { laterEvent } from '@dev/fake-server/fixtures';
import { createEventDetail } from '@dev/fake-server/responses/club';

import { applyStock } from '../stock';

const NOW_MS = Date.parse('2030-06-01T12:00:00Z');

const generalType: TicketType = {
  id: 'general',
  name: 'General admission',
  priceCents: 1800,
  remainingCount: 5,
  maxPerOrder: 10,
  saleState: 'onSale',
};
const fastLaneType = { ...generalType, id: 'fast-lane', priceCents: 2600 };

/** Sets the count of the type `general`. */
const applyCount = (ticketTypes: TicketType[], remaining: number) =>
  applyStock(
    { ...createEventDetail(laterEvent), ticketTypes },
    [{ ticketTypeId: 'general', remaining }],
    NOW_MS,
  );

it('sums the types that are on sale', () => {
  expect(applyCount([generalType, fastLaneType], 2).sale).toEqual({
    state: 'onSale',
    remainingCount: 7,
    lowestPriceCents: 1800,
    hasSeveralPrices: true,
  });
});

it('raises the lowest price when the cheapest type sells out', () => {
  expect(applyCount([generalType, fastLaneType], 0).sale).toMatchObject({
    lowestPriceCents: 2600,
    hasSeveralPrices: false,
  });
});

it.each<[string, Partial<TicketType>, number, string]>([
  ['the last ticket is sold', {}, 0, 'soldOut'],
  ['stock returns', { saleState: 'soldOut' }, 1, 'onSale'],
  ['the sale has ended', { saleState: 'ended' }, 1, 'ended'],
  ['the sale’s end has passed', { saleEndsAt: '2030-06-01T12:00:00Z' }, 1, 'ended'],
  [
    'the sale starts later',
    { saleState: 'notStarted', saleStartsAt: '2030-06-01T12:00:01Z' },
    1,
    'notStarted',
  ],
  [
    'the sale’s start has passed',
    { saleState: 'notStarted', saleStartsAt: '2030-06-01T12:00:00Z' },
    1,
    'onSale',
  ],
])('derives the state when %s', (_description, changes, remaining, expectedState) => {
  expect(applyCount([{ ...generalType, ...changes }], remaining).sale.state).toBe(expectedState);
});
