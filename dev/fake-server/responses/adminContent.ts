import type {
  AdminCodeRound,
  AdminEvent,
  AdminTicketType,
  EventSummary,
  VipArea,
} from '@/api/schema';
import { DAY_MS } from '@/utils/time';

import { clubVenue, createInstant, laterEvent, pastEvent, tonightEvent } from '../fixtures';
import { Refusal, type FakeResponses } from '../types';
import { createEventDetail, djs, faqEntries, posts } from './club';
import { rewards } from './wallet';

export const generalAdmission: AdminTicketType = {
  id: 'type-general',
  version: 1,
  name: 'General admission',
  priceCents: 1800,
  stock: 400,
  sold: 360,
  maxPerOrder: 10,
};

export function createAdminEvent(event: EventSummary): AdminEvent {
  const { description, dressCode, slots } = createEventDetail(event);
  const hasSales = event.status !== 'draft';
  const ticketTypes = [{ ...generalAdmission, sold: hasSales ? generalAdmission.sold : 0 }];
  return { event, version: 1, description, dressCode, hasSales, ticketTypes, slots };
}

export const draftEvent = createAdminEvent({
  ...laterEvent,
  id: 'event-draft',
  title: 'Moth Hours',
  status: 'draft',
});

const upcomingEvents = [createAdminEvent(tonightEvent), createAdminEvent(laterEvent), draftEvent];
const pastEvents = [createAdminEvent(pastEvent)];

const balcony: VipArea = {
  id: 'area-balcony',
  version: 1,
  venueId: clubVenue.id,
  name: 'Balcony',
  capacity: 6,
  minSpendCents: 40_000,
  depositCents: 10_000,
  isActive: true,
};

const round: AdminCodeRound = {
  id: 'round-open',
  version: 1,
  status: 'open',
  prizeCoins: 250,
  startsAt: createInstant(-DAY_MS),
  endsAt: createInstant(2 * DAY_MS),
  guessCount: 84,
  playerCount: 19,
};

const findEvent = ({ id }: { id: string }) =>
  [...upcomingEvents, ...pastEvents].find(({ event }) => event.id === id) ??
  new Refusal('NOT_FOUND', 404);

export const adminContentResponses: FakeResponses = {
  'POST /admin/venues': clubVenue,
  'PUT /admin/venues/{id}': clubVenue,
  'DELETE /admin/venues/{id}': new Refusal('VENUE_IN_USE'),
  'GET /admin/events': ({ query: { period, search = '' } }) => ({
    items: (period === 'past' ? pastEvents : upcomingEvents)
      .filter(({ event }) => event.title.toLowerCase().includes(search.toLowerCase()))
      .map(({ event, hasSales }) => ({
        event,
        sold: hasSales ? generalAdmission.sold : 0,
        stock: generalAdmission.stock,
      })),
  }),
  'GET /admin/events/{id}': findEvent,
  'POST /admin/events': draftEvent,
  'PUT /admin/events/{id}': findEvent,
  'DELETE /admin/events/{id}': undefined,
  'POST /admin/events/{id}/duplicate': draftEvent,
  'POST /admin/ticket-types': generalAdmission,
  'PUT /admin/ticket-types/{id}': generalAdmission,
  'DELETE /admin/ticket-types/{id}': new Refusal('TICKET_TYPE_HAS_SALES'),
  'POST /admin/slots': draftEvent.slots[0],
  'PUT /admin/slots/{id}': draftEvent.slots[0],
  'DELETE /admin/slots/{id}': undefined,
  'POST /admin/djs': djs[0],
  'PUT /admin/djs/{id}': djs[0],
  'DELETE /admin/djs/{id}': new Refusal('DJ_HAS_UPCOMING_SETS'),
  'GET /admin/posts': { items: posts },
  'GET /admin/posts/{id}': posts[0],
  'POST /admin/posts': posts[0],
  'PUT /admin/posts/{id}': posts[0],
  'DELETE /admin/posts/{id}': undefined,
  'POST /admin/faq': faqEntries[0],
  'POST /admin/faq/reorder': faqEntries,
  'PUT /admin/faq/{id}': faqEntries[0],
  'DELETE /admin/faq/{id}': undefined,
  'GET /admin/vip-areas': [balcony],
  'POST /admin/vip-areas': balcony,
  'PUT /admin/vip-areas/{id}': balcony,
  'DELETE /admin/vip-areas/{id}': new Refusal('VIP_AREA_IN_USE'),
  'GET /admin/rewards': rewards,
  'POST /admin/rewards': rewards[0],
  'PUT /admin/rewards/{id}': rewards[0],
  'DELETE /admin/rewards/{id}': new Refusal('REWARD_IN_USE'),
  'GET /admin/rounds': { items: [round] },
  'POST /admin/rounds': round,
  'PUT /admin/rounds/{id}': round,
  'DELETE /admin/rounds/{id}': new Refusal('ROUND_HAS_GUESSES'),
};
