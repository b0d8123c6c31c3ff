import { readData } from '@/api/readData';
import type { EventInput } from '@/api/schema';
import { HOUR_MS } from '@/utils/time';

import { createIdempotencyHeader, type Account, type DevServer } from './DevServer';

interface ClubOptions {
  startsInMs?: number;
  priceCents?: number;
  stock?: number;
}

export type Club = Awaited<ReturnType<typeof createClub>>;

/** Publishes Slow Eclipse at Nightjar Club, with General admission tickets. By default its admission is open. */
export async function createClub(
  server: DevServer,
  { startsInMs = HOUR_MS, priceCents = 1800, stock = 100 }: ClubOptions = {},
) {
  const admin = await server.createAccount('admin', { displayName: 'Ada Okafor' });
  const venueInput = {
    name: 'Nightjar Club',
    address: 'Kesselgasse 12, Berlin',
    timeZone: 'Europe/Berlin',
    hours: '',
    houseRules: '',
    phone: '',
    email: '',
  };
  const venue = await readData(admin.api.POST('/admin/venues', { body: venueInput }));

  const createInstant = (offsetMs: number) =>
    new Date(Date.now() + startsInMs + offsetMs).toISOString();
  const eventInput: EventInput = {
    venueId: venue.id,
    title: 'Slow Eclipse',
    isPublished: true,
    doorsAt: createInstant(-HOUR_MS / 2),
    startsAt: createInstant(0),
    endsAt: createInstant(7 * HOUR_MS),
    dressCode: 'All black',
    description: '',
  };
  const { event } = await readData(admin.api.POST('/admin/events', { body: eventInput }));
  const ticketType = await readData(
    admin.api.POST('/admin/ticket-types', {
      params: { query: { eventId: event.id } },
      body: { name: 'General admission', priceCents, stock, maxPerOrder: 10 },
    }),
  );
  return { admin, venue, event, ticketType };
}

/** Buys from the guest's wallet and returns the guest's upcoming tickets. */
export async function buyTickets(guest: Account, { ticketType }: Club, quantity = 1) {
  await guest.api.POST('/orders', {
    params: { header: createIdempotencyHeader() },
    body: {
      ticketTypeId: ticketType.id,
      quantity,
      method: 'wallet',
      expectedTotalCents: quantity * ticketType.priceCents,
    },
  });
  return (await readData(guest.api.GET('/tickets'))).tickets;
}
