import type { Dj, EventDetail, EventSummary, FaqEntry, Post, Slot } from '@/api/schema';
import { matchesEventFilter } from '@/utils/eventFilter';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import {
  clubVenue,
  createInstant,
  laterEvent,
  pastEvent,
  rooftopVenue,
  tonightEvent,
} from '../fixtures';
import { Refusal, type FakeResponses } from '../types';

const notFound = new Refusal('NOT_FOUND', 404);

const ilka: Dj = {
  id: 'dj-ilka',
  version: 1,
  name: 'Ilka Varnay',
  bio: 'Ilka has closed the Main Floor since our first night.',
  genres: ['Techno', 'Dub techno'],
};

const nuvia: Dj = {
  id: 'dj-nuvia',
  version: 1,
  name: 'Nuvia Kess',
  bio: 'Nuvia started behind our cloakroom counter and now runs The Nest.',
  genres: ['House', 'Disco'],
};

export const djs = [ilka, nuvia];

function createSlot(event: EventSummary, dj: Dj, floor: string, offsetMs: number): Slot {
  const startMs = Date.parse(event.startsAt) + offsetMs;
  return {
    id: `slot-${event.id}-${dj.id}`,
    version: 1,
    dj: { id: dj.id, name: dj.name },
    floor,
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + 3 * HOUR_MS).toISOString(),
  };
}

export function createEventDetail(event: EventSummary): EventDetail {
  const common = { maxPerOrder: 10, saleState: 'onSale' } as const;
  return {
    event,
    description: 'Two floors, long sets and no photos.',
    dressCode: 'All black',
    venueAddress: (event.venueId === clubVenue.id ? clubVenue : rooftopVenue).address,
    hasVipAreas: true,
    sale: { state: 'onSale', remainingCount: 52, lowestPriceCents: 1800, hasSeveralPrices: true },
    ticketTypes: [
      {
        ...common,
        id: 'type-early',
        name: 'Early bird',
        priceCents: 1400,
        remainingCount: 0,
        saleState: 'soldOut',
      },
      {
        ...common,
        id: 'type-general',
        name: 'General admission',
        priceCents: 1800,
        remainingCount: 40,
      },
      { ...common, id: 'type-fast', name: 'Fast lane', priceCents: 2600, remainingCount: 12 },
    ],
    slots: [
      createSlot(event, ilka, 'Main Floor', 0),
      createSlot(event, nuvia, 'The Nest', HOUR_MS),
    ],
  };
}

const upcomingDetails = [tonightEvent, laterEvent].map(createEventDetail);
const eventDetails = [...upcomingDetails, createEventDetail(pastEvent)];

export const posts: Post[] = [
  {
    id: 'post-rooftop',
    version: 1,
    title: 'The roof is open again',
    body: 'Perch is back for the summer. Same wallet, same coins, eleven floors up.',
    event: laterEvent,
    publishedAt: createInstant(-2 * HOUR_MS),
  },
  {
    id: 'post-sound',
    version: 1,
    title: 'A new sound system',
    body: 'Four new stacks on the Main Floor, tuned over three weekends.',
    publishedAt: createInstant(-3 * DAY_MS),
  },
];

export const faqEntries: FaqEntry[] = [
  {
    id: 'faq-share',
    version: 1,
    category: 'Entry',
    question: 'Can I give my ticket to a friend?',
    answer: 'Yes. Open the ticket and tap Share before the event starts.',
  },
  {
    id: 'faq-balance',
    version: 1,
    category: 'Paying',
    question: 'Where can I spend my balance?',
    answer: 'At every bar in the club, and at the rooftop café.',
  },
];

export const clubResponses: FakeResponses = {
  'GET /events': ({ query }) => ({
    items: upcomingDetails
      .map(({ event, sale }) => ({ event, sale }))
      .filter((item) =>
        matchesEventFilter(item, { ...query, hasTickets: query.hasTickets === 'true' }),
      ),
  }),
  'GET /events/{id}': ({ id }) => eventDetails.find(({ event }) => event.id === id) ?? notFound,
  'GET /posts': { items: posts },
  'GET /posts/{id}': ({ id }) => posts.find((post) => post.id === id) ?? notFound,
  'GET /djs': djs,
  'GET /djs/{id}': ({ id }) => {
    const dj = djs.find((candidate) => candidate.id === id);
    const upcomingSets = upcomingDetails.flatMap(({ event, slots }) =>
      slots
        .filter((slot) => slot.dj.id === id)
        .map(({ id: slotId, floor, startsAt, endsAt }) => ({
          slotId,
          event,
          floor,
          startsAt,
          endsAt,
        })),
    );
    return dj ? { dj, upcomingSets } : notFound;
  },
  'GET /faq': faqEntries,
};
