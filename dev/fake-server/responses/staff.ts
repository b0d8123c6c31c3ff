import type {
  CashierReceipt,
  CashierTransaction,
  DoorEntry,
  DoorEvent,
  EventSummary,
  ScanOutcome,
} from '@/api/schema';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { clubVenue, createInstant, getUser, laterEvent, tonightEvent } from '../fixtures';
import type { FakeResponses } from '../types';

const guestName = getUser('guest').displayName;
const admissionCounts = { admittedCount: 214, expectedCount: 680 };

export const createDoorEvent = (event: EventSummary, isTonight: boolean): DoorEvent => ({
  event,
  isTonight,
  admissionStartsAt: new Date(Date.parse(event.doorsAt) - 2 * HOUR_MS).toISOString(),
  ...admissionCounts,
});

const activeEntry: DoorEntry = {
  kind: 'ticket',
  id: 'entry-1',
  name: 'General admission',
  status: 'active',
  partySize: 1,
};

export const usedEntry: DoorEntry = {
  ...activeEntry,
  id: 'entry-2',
  status: 'used',
  usedAt: createInstant(-38 * MINUTE_MS),
  usedByName: getUser('door').displayName,
  usedByRole: 'door',
};

export const validScanOutcome: ScanOutcome = {
  result: 'valid',
  guestName,
  guestAge: 27,
  entry: usedEntry,
  vipTable: { areaName: 'Moon Booth', partySize: 5 },
};

export const chargeReceipt: CashierReceipt = {
  transactionId: 'transaction-charge',
  type: 'payment',
  guestName,
  amountCents: -1250,
  coinsDelta: 12,
  createdAt: createInstant(-5 * MINUTE_MS),
};

const charge: CashierTransaction = {
  id: chargeReceipt.transactionId,
  type: 'payment',
  guestName,
  staffName: getUser('cashier').displayName,
  amountCents: chargeReceipt.amountCents,
  coinsDelta: chargeReceipt.coinsDelta,
  venueName: clubVenue.name,
  timeZone: clubVenue.timeZone,
  description: '',
  isReversed: false,
  isReversible: true,
  createdAt: chargeReceipt.createdAt,
};

const topUp: CashierTransaction = {
  ...charge,
  id: 'transaction-top-up',
  type: 'topup',
  amountCents: 5000,
  coinsDelta: 0,
  tender: 'cash',
  isReversible: false,
  createdAt: createInstant(-HOUR_MS),
};

const createReceipt = (type: CashierReceipt['type'], amountCents: number, coinsDelta = 0) => ({
  ...chargeReceipt,
  type,
  amountCents,
  coinsDelta,
});

export const staffResponses: FakeResponses = {
  'GET /staff/events': [createDoorEvent(tonightEvent, true), createDoorEvent(laterEvent, false)],
  'GET /staff/events/{id}/admissions': admissionCounts,
  'POST /staff/scan': validScanOutcome,
  'GET /staff/events/{id}/attendees': {
    hasMore: false,
    items: [
      {
        userId: getUser('guest').id,
        displayName: guestName,
        maskedEmail: 'm•••@example.com',
        birthDate: getUser('guest').birthDate,
        age: 27,
        entries: [activeEntry, usedEntry],
      },
    ],
  },
  'POST /staff/events/{id}/check-in': validScanOutcome,
  'POST /staff/events/{id}/undo-check-in': activeEntry,
  'POST /staff/vouchers/scan': {
    result: 'valid',
    title: 'Free cloakroom',
    icon: 'cloakroom',
    guestName,
    usedAt: createInstant(0),
    usedByName: getUser('cashier').displayName,
  },
  'POST /staff/charge': ({ body }) =>
    createReceipt('payment', -body.amountCents, Math.floor(body.amountCents / 100)),
  'POST /staff/topup': ({ body }) => createReceipt('topup', body.amountCents),
  'POST /staff/payout': createReceipt('payout', -6750),
  'POST /staff/charges/{id}/reverse': createReceipt('reversal', 1250, -12),
  'POST /staff/requests/resolve': { status: 'completed', receipt: chargeReceipt },
  'GET /staff/transactions': { items: [charge, topUp] },
};
