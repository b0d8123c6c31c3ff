import type { QrPayloads, Ticket, TicketOffer } from '@/api/schema';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { createInstant, laterEvent, pastEvent, tonightEvent } from '../fixtures';
import { Refusal, type FakeResponses } from '../types';

const STEP_SECONDS = 30;
const FAKE_MAC = 'q7Zk1mVx0cR4tYb8NwLs2A';

export const tonightTicket: Ticket = {
  id: 'ticket-tonight',
  event: tonightEvent,
  ticketTypeName: 'General admission',
  status: 'active',
  canShare: true,
  qrRevision: 'revision-1',
};

export const laterTicket: Ticket = { ...tonightTicket, id: 'ticket-later', event: laterEvent };

export const pastTicket: Ticket = {
  ...tonightTicket,
  id: 'ticket-past',
  event: pastEvent,
  status: 'used',
  usedAt: createInstant(-7 * DAY_MS),
  canShare: false,
};

export const ticketOffer: TicketOffer = {
  ticketId: 'ticket-offered',
  event: laterEvent,
  ticketTypeName: 'Early bird',
  senderName: 'Jonas Weber',
};

/** Returns one series of unsigned payloads for the 12 hours from `startMs`. */
export function createEntryPayloads(id: string, startMs = Date.now()): QrPayloads {
  return {
    serverTime: createInstant(0),
    series: [
      {
        prefix: `fake.${id}`,
        firstTimestamp: Math.floor(startMs / 1000 / STEP_SECONDS) * STEP_SECONDS,
        stepSeconds: STEP_SECONDS,
        macs: FAKE_MAC.repeat((12 * HOUR_MS) / 1000 / STEP_SECONDS),
      },
    ],
  };
}

const findTicket = (id: string) =>
  [tonightTicket, laterTicket, pastTicket].find((ticket) => ticket.id === id);

export const ticketsResponses: FakeResponses = {
  'GET /tickets': { tickets: [tonightTicket, laterTicket], offers: [ticketOffer] },
  'GET /tickets/past': { items: [pastTicket] },
  'GET /tickets/{id}': ({ id }) => findTicket(id) ?? new Refusal('NOT_FOUND', 404),
  'GET /tickets/{id}/qr-payloads': ({ id }) => createEntryPayloads(id),
  'GET /vip-bookings/{id}/qr-payloads': ({ id }) => createEntryPayloads(id),
  'POST /tickets/{id}/transfer': ({ id, body }) => ({
    ...(findTicket(id) ?? tonightTicket),
    status: 'pendingTransfer',
    transferToEmail: body.email,
    canShare: false,
  }),
  'POST /tickets/{id}/cancel': ({ id }) => findTicket(id) ?? tonightTicket,
  'POST /tickets/{id}/accept': { ...laterTicket, id: 'ticket-accepted' },
  'POST /tickets/{id}/decline': undefined,
};
