import type { EventVipArea, Order, OrderKind, VipBooking } from '@/api/schema';
import { formatProductId } from '@/utils/order';
import { DAY_MS } from '@/utils/time';

import { createInstant, laterEvent, tonightEvent } from '../fixtures';
import type { FakeResponses } from '../types';

export const paidOrder: Order = {
  id: 'tickets',
  kind: 'tickets',
  method: 'wallet',
  status: 'paid',
  quantity: 1,
  totalCents: 1800,
  createdAt: createInstant(0),
};

export const pendingOrder: Order = {
  ...paidOrder,
  method: 'card',
  status: 'pending',
  productId: 'eur_1800',
};

const createArea = (id: string, name: string, capacity: number, minSpendCents: number) =>
  ({
    id,
    name,
    capacity,
    minSpendCents,
    depositCents: 5000,
    isAvailable: true,
    hasOpenRequest: false,
  }) satisfies EventVipArea;

export const eventVipAreas: EventVipArea[] = [
  createArea('area-balcony', 'Balcony Table', 4, 20_000),
  createArea('area-moon', 'Moon Booth', 6, 35_000),
  createArea('area-backstage', 'Backstage Lounge', 12, 80_000),
];

export const confirmedBooking: VipBooking = {
  id: 'booking-1',
  event: laterEvent,
  areaId: 'area-moon',
  areaName: 'Moon Booth',
  partySize: 5,
  note: 'It’s Ada’s birthday.',
  status: 'confirmed',
  depositOrderId: 'order-deposit',
  depositCents: 5000,
  depositState: 'paid',
  minSpendCents: 35_000,
  remainingMinSpendCents: 30_000,
  isCancellable: true,
  cancellationRefundCents: 5000,
  refundableUntil: createInstant(5 * DAY_MS),
  qrRevision: '1',
  createdAt: createInstant(-DAY_MS),
};

/** An order's ID is its kind, so that a canned receipt result can name what was bought. */
const createOrder = (kind: OrderKind, method: string, totalCents: number, quantity = 1): Order => ({
  ...(method === 'card' ? pendingOrder : paidOrder),
  id: kind,
  kind,
  quantity,
  totalCents,
  productId: formatProductId(totalCents / quantity),
});

export const checkoutResponses: FakeResponses = {
  'GET /card-providers': ['appStore'],
  'POST /orders': ({ body }) =>
    createOrder('tickets', body.method, body.expectedTotalCents, body.quantity),
  'POST /wallet/topup': ({ body }) => createOrder('topup', 'card', body.amountCents),
  'GET /orders/{id}': pendingOrder,
  'POST /orders/{id}/receipt': ({ id }) => ({
    outcome: 'paid',
    order: { ...paidOrder, id, kind: id as OrderKind, method: 'card', totalCents: 2000 },
  }),
  'POST /orders/{id}/cancel': { ...pendingOrder, status: 'failed' },
  'GET /me/waitlist': [],
  'POST /ticket-types/{id}/waitlist': undefined,
  'DELETE /ticket-types/{id}/waitlist': undefined,
  'GET /events/{id}/vip-areas': ({ id }) => {
    const event = id === tonightEvent.id ? tonightEvent : laterEvent;
    const refundableUntil = new Date(Date.parse(event.startsAt) - 2 * DAY_MS).toISOString();
    return { event, isBookable: true, refundableUntil, areas: eventVipAreas };
  },
  'GET /vip-bookings': { items: [confirmedBooking] },
  'POST /vip-bookings': ({ body }) => ({
    booking: { ...confirmedBooking, status: 'requested' },
    order: createOrder('vipDeposit', body.method, body.expectedDepositCents),
  }),
  'POST /vip-bookings/{id}/cancel': {
    ...confirmedBooking,
    status: 'cancelled',
    depositState: 'refunded',
    isCancellable: false,
  },
};
