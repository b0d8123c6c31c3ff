import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { readData } from '@/api/readData';
import type { Image } from '@/api/schema';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { buyTickets, createClub, type Club } from '../support/club';
import type { DevServer } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import { FAILED_LOAD_STATES, restartWithoutCache } from '../support/loadStates';
import type { Phone } from '../support/Phone';
import {
  createConfirmedBooking,
  offerTicket,
  scanPicture,
  waitUntilEntryStored,
} from '../support/tickets';

/** Publishes another event at the club's venue, with one of the demo flyers. */
async function addEvent(
  server: DevServer,
  club: Club,
  title: string,
  flyerName: string,
  startsInMs: number,
  ticketTypeName = 'General admission',
): Promise<Club> {
  const { admin, venue } = club;
  const body = new FormData();
  body.set('file', new Blob([await readFile(`dev/artwork/flyer-${flyerName}.jpg`)]), 'flyer.jpg');
  const headers = { Authorization: `Bearer ${admin.token}` };
  const response = await fetch(`${server.url}/admin/media`, { method: 'POST', headers, body });
  const flyer: Image = await response.json();
  const createInstant = (offsetMs: number) =>
    new Date(Math.ceil((Date.now() + startsInMs) / HOUR_MS) * HOUR_MS + offsetMs).toISOString();
  const { event } = await readData(
    admin.api.POST('/admin/events', {
      body: {
        venueId: venue.id,
        title,
        flyerId: flyer.id,
        isPublished: true,
        doorsAt: createInstant(-HOUR_MS / 2),
        startsAt: createInstant(0),
        endsAt: createInstant(7 * HOUR_MS),
        dressCode: '',
        description: '',
      },
    }),
  );
  const ticketType = await readData(
    admin.api.POST('/admin/ticket-types', {
      params: { query: { eventId: event.id } },
      body: { name: ticketTypeName, priceCents: 1800, stock: 100, maxPerOrder: 10 },
    }),
  );
  return { ...club, event, ticketType };
}

async function saveWithCode(phone: Phone, name: string, label = 'Entry code'): Promise<void> {
  await expect(phone.findControl(label, 'img')).toBeVisible();
  await phone.saveScreenshot(name);
}

test('tickets', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const tonight = await addEvent(server, club, 'Slow Eclipse', 'slow-eclipse', HOUR_MS);
  const later = await addEvent(server, club, 'Mercury Bath', 'mercury-bath', 12 * DAY_MS);
  const offered = await addEvent(server, club, 'Moth Hours', 'moth-hours', 6 * DAY_MS);
  const cancelled = await addEvent(server, club, 'Beam Theory', 'beam-theory', 20 * DAY_MS);
  const guest = await server.createAccount('guest', { balanceCents: 20_750 });
  const friend = await server.createAccount('guest', {
    email: 'jonas@example.com',
    displayName: 'Jonas Weber',
    balanceCents: 1800,
  });
  await buyTickets(guest, tonight, 2);
  await buyTickets(guest, later, 2);
  const tickets = await buyTickets(guest, cancelled);
  const [tonightId, , laterId, sharedId] = tickets.map(({ id }) => id) as [
    string,
    string,
    string,
    string,
  ];
  const booking = await createConfirmedBooking(guest, tonight);
  await offerTicket(friend, (await buyTickets(friend, offered))[0]!.id, guest.user.email);
  await club.admin.api.POST('/admin/events/{id}/cancel', {
    params: { path: { id: cancelled.event.id } },
  });
  await server.runJobs();

  const phone = await openPhone(guest);
  await phone.expectText('Jonas Weber sent you a ticket');
  await phone.saveScreenshot('feed-offer');
  await phone.tap('Tickets', 'tab');
  await phone.expectText('Jonas Weber sent you a ticket');
  await phone.saveScreenshot('tickets');
  await phone.tap(/^Decline/);
  await phone.saveScreenshot('tickets-decline');
  await phone.tap('Cancel');

  await phone.tap('Check in');
  await saveWithCode(phone, 'check-in');
  await phone.tap(/^Pay code/, 'radio');
  await saveWithCode(phone, 'check-in-pay-code', 'Pay code');
  await phone.tap('Back');

  await phone.openScreen('VipPass', { bookingId: booking.id });
  await saveWithCode(phone, 'vip-pass');
  await phone.tap('Back');

  await phone.openScreen('Ticket', { ticketId: sharedId });
  await saveWithCode(phone, 'ticket');
  await phone.tap('Share ticket');
  await phone.type('Your friend’s e-mail', 'jonas@example.com');
  await phone.saveScreenshot('ticket-share');
  await phone.tap('Send ticket');
  await phone.expectText('Transfer pending');
  await phone.saveScreenshot('ticket-pending');
  await expect(phone.findText(/^Ticket sent to/)).toBeHidden();
  await phone.tap('Back');

  await phone.openScreen('Ticket', { ticketId: tonightId });
  await scanPicture(tonight, await phone.captureQrCode('Entry code'));
  await phone.expectText('Checked in');
  await phone.saveScreenshot('ticket-checked-in');
  await phone.tap('Back');
  await phone
    .findControl(/^Cancel transfer/)
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await phone.saveScreenshot('tickets-pending');

  await friend.api.POST('/tickets/{id}/accept', { params: { path: { id: sharedId } } });
  await phone.tap('Past', 'tab');
  await phone.expectText('Transferred');
  await phone.saveScreenshot('tickets-past');
  await phone.tap(/Refunded$/);
  await phone.saveScreenshot('ticket-refunded');
  await phone.tap('Back');
  await phone.tap('Active', 'tab');

  await waitUntilEntryStored(phone, laterId);
  await phone.setOffline(true);
  await phone.expectText('You’re offline');
  await phone.saveScreenshot('tickets-offline');
  await phone.tap('Check in');
  await saveWithCode(phone, 'check-in-offline');
  await phone.tap('Back');
  await phone.page.clock.setSystemTime(Date.now() + HOUR_MS);
  await phone.openScreen('Ticket', { ticketId: laterId });
  await phone.expectText('Your code is saved');
  await phone.saveScreenshot('ticket-offline-saved');
});

test('tickets without data', async ({ server, openPhone }) => {
  const guest = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await phone.tap('Tickets', 'tab');
  await phone.expectText('No tickets yet');
  await phone.saveScreenshot('tickets-empty');
  await phone.tap('Check in');
  await saveWithCode(phone, 'check-in-empty', 'Pay code');
  await phone.tap('Back');

  await phone.page.route('**/tickets/past*', () => {});
  await phone.tap('Past', 'tab');
  await phone.saveScreenshot('tickets-past-loading');

  await phone.page.route('**/qr-payloads', (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  const [ticket] = await buyTickets(guest, await createClub(server, { priceCents: 0 }));
  await phone.openScreen('Ticket', { ticketId: ticket!.id });
  await phone.expectText('We couldn’t load your code');
  await phone.saveScreenshot('ticket-code-error');
  await phone.setOffline(true);
  await phone.expectText('Your code isn’t saved yet');
  await phone.saveScreenshot('ticket-offline-unsaved');
});

test('tickets loading and failed', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createAccount('guest'));
  for (const { state, expectedText, answerRequest } of FAILED_LOAD_STATES) {
    await phone.page.route(/\/(tickets|vip-bookings)(\/[\w-]+)?$/, answerRequest);
    await restartWithoutCache(phone);
    for (const [name, route, params] of [
      ['tickets', 'Tabs', { screen: 'Tickets' }],
      ['check-in', 'CheckIn', undefined],
      ['ticket', 'Ticket', { ticketId: randomUUID() }],
    ] as const) {
      await phone.openScreen(route, params);
      if (expectedText) await phone.expectText(expectedText);
      await phone.saveScreenshot(`${name}-${state}`);
    }
  }
});

test('tickets at 320 dp in the light theme with long names', async ({ server, openPhone }) => {
  const title = 'A Thousand Mirrors: The Extended Anniversary Weekender with Friends';
  const club = await addEvent(
    server,
    await createClub(server),
    title,
    'thousand-mirrors',
    HOUR_MS,
    'Early bird with cloakroom and a welcome drink',
  );
  const guest = await server.createAccount('guest', {
    displayName: 'Maximiliane Alexandra von Hohenzollern-Sigmaringen',
    balanceCents: 20_000,
  });
  const [ticket] = await buyTickets(guest, club, 2);
  await createConfirmedBooking(guest, club, 'The Backstage Lounge behind the DJ booth');
  const phone = await openPhone(guest, { width: 320, appearance: 'light' });

  await phone.tap('Tickets', 'tab');
  await phone.expectText(title);
  await phone.saveScreenshot('tickets-small-light');
  await phone.tap('Check in');
  await saveWithCode(phone, 'check-in-small-light');
  await phone.tap('Back');
  await phone.openScreen('Ticket', { ticketId: ticket!.id });
  await saveWithCode(phone, 'ticket-small-light');
});
