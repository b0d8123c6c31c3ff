import type {
  AdminOrder,
  AdminUser,
  BlockedWallet,
  EventCancellation,
  VipRequest,
} from '@/api/schema';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { createInstant, getUser, laterEvent, tonightEvent, users } from '../fixtures';
import { createNightReport, currentNightDate, tonightFigures } from '../nightReportFixture';
import type { FakeResponses } from '../types';

const guest = getUser('guest');

export const vipRequest: VipRequest = {
  guestId: guest.id,
  guestName: guest.displayName,
  guestEmail: guest.email,
  competingRequestCount: 1,
  booking: {
    id: 'booking-requested',
    event: laterEvent,
    areaId: 'area-terrace',
    areaName: 'Terrace',
    partySize: 5,
    note: 'It’s a birthday.',
    status: 'requested',
    depositOrderId: 'order-deposit',
    depositCents: 10000,
    depositState: 'paid',
    minSpendCents: 40000,
    remainingMinSpendCents: 30000,
    isCancellable: true,
    cancellationRefundCents: 10000,
    refundableUntil: createInstant(5 * DAY_MS),
    qrRevision: '1',
    createdAt: createInstant(-DAY_MS),
  },
};

export const adminOrder: AdminOrder = {
  purchaserName: guest.displayName,
  purchaserEmail: guest.email,
  event: tonightEvent,
  ticketTypeName: 'General admission',
  usedTicketCount: 0,
  order: {
    id: 'order-paid',
    kind: 'tickets',
    method: 'wallet',
    status: 'paid',
    eventId: tonightEvent.id,
    quantity: 2,
    totalCents: 3600,
    createdAt: createInstant(-DAY_MS),
  },
};

export const eventCancellation: EventCancellation = {
  ticketCount: 2,
  ticketRefundCents: 3600,
  depositCount: 1,
  depositRefundCents: 10000,
  totalRefundCents: 13600,
  remainingOrderCount: 2,
};

export const blockedWallet: BlockedWallet = {
  userId: 'user-2',
  displayName: 'Jonas Weidner',
  email: 'jonas@example.com',
  balanceCents: 1000,
  shortfallCents: 2500,
};

const adminUsers: AdminUser[] = users.map((user) => ({
  ...user,
  balanceCents: 6750,
  coinBalance: 248,
  shortfallCents: 0,
}));

const getAdminUser = (userId: string) => adminUsers.find(({ id }) => id === userId)!;

export const adminOperationsResponses: FakeResponses = {
  'GET /admin/overview': {
    date: currentNightDate,
    events: [tonightFigures],
    cashlessSalesCents: 948650,
    topupCents: 1102000,
    pendingVipRequestCount: 1,
    blockedWalletCount: 1,
  },
  'GET /admin/reports/night': ({ query }) => createNightReport(query.date),
  'GET /admin/reports/night/csv': ({ query }) => ({
    fileName: `night-report-${query.date}.csv`,
    content: '\uFEFFSection,Item,Amount\r\nCashless,Net,9486.50\r\n',
  }),
  'GET /admin/vip-bookings': ({ query }) => ({
    items: (query.status ?? 'requested') === 'requested' ? [vipRequest] : [],
  }),
  'POST /admin/vip-bookings/{id}/approve': {
    ...vipRequest,
    booking: { ...vipRequest.booking, status: 'confirmed' },
  },
  'POST /admin/vip-bookings/{id}/decline': {
    ...vipRequest,
    booking: { ...vipRequest.booking, status: 'declined', depositState: 'refunded' },
  },
  'GET /admin/orders': { items: [adminOrder] },
  'POST /admin/orders/{id}/refund': {
    ...adminOrder.order,
    status: 'refunded',
    refundedTo: 'wallet',
  },
  'POST /admin/complimentary-tickets': ({ body }) => ({
    ...adminOrder.order,
    method: 'complimentary',
    quantity: body.quantity,
    totalCents: 0,
  }),
  'GET /admin/events/{id}/cancellation': eventCancellation,
  'POST /admin/events/{id}/cancel': eventCancellation,
  'GET /admin/users': ({ query }) => ({
    items: adminUsers.filter(({ role }) => role === (query.role ?? role)),
  }),
  'GET /admin/users/{id}': ({ id }) => getAdminUser(id),
  'PUT /admin/users/{id}/role': ({ id, body }) => ({ ...getAdminUser(id), ...body }),
  'PUT /admin/users/{id}/birth-date': ({ id, body }) => ({ ...getAdminUser(id), ...body }),
  'GET /admin/wallets/blocked': { items: [blockedWallet] },
  'POST /admin/wallets/{id}/shortfall': { balanceCents: 0, coinBalance: 0, shortfallCents: 0 },
  'GET /admin/audit-entries': {
    items: [
      {
        id: 'audit-role',
        action: 'roleChanged',
        actor: { id: 'user-5', name: 'Ada Okonkwo', isDeleted: false },
        subject: { id: 'user-4', name: 'Noor Haddad', isDeleted: false },
        detail: 'From guest to cashier',
        createdAt: createInstant(-HOUR_MS),
      },
    ],
  },
};
