import type { EventVipArea, Order, VipBooking } from '@/api/schema';
import { DAY_MS } from '@/utils/time';

import { createInstant, laterEvent, tonightEvent } from '../fixtures';
import type { FakeResponses } from '../types';

export const paidOrder: Order = {
  id: 'order-1',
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

const selectOrder = (method: string) => (method === 'card' ? pendingOrder : paidOrder);

export const checkoutResponses: FakeResponses = {
  'GET /card-providers': ['appStore'],
  'POST /orders': ({ body }) => ({
    ...selectOrder(body.method),
    quantity: body.quantity,
    totalCents: body.expectedTotalCents,
  }),
  'POST /wallet/topup': ({ body }) => ({
    ...pendingOrder,
    kind: 'topup',
    totalCents: body.amountCents,
    productId: `eur_${body.amountCents}`,
  }),
  'GET /orders/{id}': pendingOrder,
  'POST /orders/{id}/receipt': { outcome: 'paid', order: { ...paidOrder, method: 'card' } },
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
    order: { ...selectOrder(body.method), kind: 'vipDeposit' },
  }),
  'POST /vip-bookings/{id}/cancel': {
    ...confirmedBooking,
    status: 'cancelled',
    depositState: 'refunded',
    isCancellable: false,
  },
};
