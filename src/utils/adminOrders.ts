import type { TFunction } from 'i18next';

import type { AdminEvent, AdminOrder, AdminTicketType, Order } from '@/api/schema';

import { hasEnded } from './event';
import { formatCents } from './money';

/** A top-up is returned by paying out the wallet instead. */
export const isRefundable = (order: Order): boolean =>
  order.status === 'paid' && order.kind !== 'topup';

export const describeOrderItems = (
  t: TFunction,
  { order, ticketTypeName = '' }: AdminOrder,
): string =>
  t(`adminOperations.orders.items.${order.kind}`, {
    quantity: order.quantity,
    name: ticketTypeName,
  });

export const getPurchaserName = (t: TFunction, adminOrder: AdminOrder): string =>
  adminOrder.purchaserName || adminOrder.purchaserEmail || t('adminOperations.deletedAccount');

/** Says where the money goes and what the refund voids. */
export function describeRefund(t: TFunction, adminOrder: AdminOrder): string {
  const { order, usedTicketCount } = adminOrder;
  const values = { amount: formatCents(order.totalCents), name: getPurchaserName(t, adminOrder) };
  const destination = order.method === 'card' ? 'refundToCard' : 'refundToWallet';
  return [
    order.totalCents > 0 && t(`adminOperations.orders.${destination}`, values),
    order.kind === 'tickets'
      ? t('adminOperations.orders.voidsTickets', { count: order.quantity })
      : t('adminOperations.orders.voidsBooking'),
    usedTicketCount > 0 && t('adminOperations.orders.usedWarning', { count: usedTicketCount }),
    t('adminOperations.orders.irreversible'),
  ]
    .filter(Boolean)
    .join(' ');
}

export const hasStock = ({ stock, sold }: AdminTicketType): boolean => sold < stock;

/** Returns the reason why the event takes no complimentary tickets, if there is one. */
export function findComplimentaryBlocker({ event, ticketTypes }: AdminEvent, nowMs: number) {
  if (event.status !== 'published') return event.status;
  if (hasEnded(event, nowMs)) return 'ended';
  if (ticketTypes.length === 0) return 'noTicketTypes';
  return ticketTypes.some(hasStock) ? undefined : 'soldOut';
}
