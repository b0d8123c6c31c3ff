import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { buyTickets, createClub } from '../support/club';
import type { DevServer } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { measureQrMargin } from '../support/qrMargin';
import {
  createConfirmedBooking,
  offerTicket,
  scanPicture,
  waitUntilEntryStored,
} from '../support/tickets';

const WEEK_MS = 7 * DAY_MS;

async function createTicketHolder(server: DevServer) {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 10_000 });
  const [ticket] = await buyTickets(guest, club);
  return { club, guest, ticketId: ticket!.id };
}

async function openTicket(phone: Phone): Promise<void> {
  await phone.tap('Tickets', 'tab');
  await phone.tap('Show entry code: Slow Eclipse, General admission');
}

async function openCheckIn(phone: Phone): Promise<void> {
  await phone.tap('Tickets', 'tab');
  await phone.tap('Check in');
}

for (const clockErrorMinutes of [5, -5]) {
  test(`a ticket bought a week ago admits in airplane mode with a clock error of ${clockErrorMinutes} minutes`, async ({
    server,
    openPhone,
  }) => {
    const clockErrorMs = clockErrorMinutes * MINUTE_MS;
    const club = await createClub(server, { startsInMs: WEEK_MS + HOUR_MS });
    const guest = await server.createAccount('guest', { balanceCents: 1800 });
    const phone = await openPhone(guest);
    await phone.page.clock.setSystemTime(Date.now() + clockErrorMs);
    await phone.start();
    const [ticket] = await buyTickets(guest, club);
    await waitUntilEntryStored(phone, ticket!.id);

    await phone.setOffline(true);
    await server.advanceClock(WEEK_MS / 1000);
    await phone.page.clock.setSystemTime(Date.now() + WEEK_MS + clockErrorMs);
    await phone.start();
    await openCheckIn(phone);
    await phone.expectText('You’re offline');

    const outcome = await scanPicture(club, await phone.captureQrCode('Entry code'));
    expect(outcome.result).toBe('valid');
  });
}

test('a confirmed VIP booking admits after a restart in airplane mode', async ({
  server,
  openPhone,
}) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 5000 });
  const booking = await createConfirmedBooking(guest, club);
  const phone = await openPhone(guest);
  await waitUntilEntryStored(phone, booking.id);

  await phone.setOffline(true);
  await phone.start();
  await phone.tap('Tickets', 'tab');
  await phone.tap('Show entry code: Slow Eclipse, VIP · Moon Booth');

  const outcome = await scanPicture(club, await phone.captureQrCode('Entry code'));
  expect(outcome.result).toBe('valid');
});

test('a 61-second-old picture of a ticket does not admit', async ({ server, openPhone }) => {
  const { club, guest } = await createTicketHolder(server);
  const phone = await openPhone(guest);
  await openTicket(phone);
  const picture = await phone.captureQrCode('Entry code');

  await server.advanceClock(61);

  expect(await scanPicture(club, picture)).toMatchObject({
    result: 'invalid',
    reason: 'QR_EXPIRED',
  });
});

test('the sender’s stored code does not admit after a transfer', async ({ server, openPhone }) => {
  const { club, guest, ticketId } = await createTicketHolder(server);
  const recipient = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await waitUntilEntryStored(phone, ticketId);
  await phone.setOffline(true);
  await phone.start();

  await offerTicket(guest, ticketId, recipient.user.email);
  await recipient.api.POST('/tickets/{id}/accept', { params: { path: { id: ticketId } } });

  await openTicket(phone);
  const outcome = await scanPicture(club, await phone.captureQrCode('Entry code'));
  expect(outcome).toMatchObject({ result: 'invalid', reason: 'TRANSFERRED' });
});

test('a scanned ticket shows as checked in', async ({ server, openPhone }) => {
  const { club, guest } = await createTicketHolder(server);
  const phone = await openPhone(guest);
  await openTicket(phone);

  await scanPicture(club, await phone.captureQrCode('Entry code'));

  await phone.expectText('Checked in');
  await expect(phone.findControl('Entry code', 'img')).toBeHidden();
});

test('in the dark theme, the ticket’s code decodes and has a white margin of 4 modules', async ({
  server,
  openPhone,
}) => {
  const { guest } = await createTicketHolder(server);
  const phone = await openPhone(guest, { appearance: 'dark', deviceScaleFactor: 2 });

  await openTicket(phone);

  await expect(phone.findControl('Entry code', 'img')).toBeVisible();
  expect(measureQrMargin(await phone.page.screenshot())).toBeGreaterThanOrEqual(4);
});

test('in the dark theme, the pay code decodes and has a white margin of 4 modules', async ({
  server,
  openPhone,
}) => {
  const { guest } = await createTicketHolder(server);
  const phone = await openPhone(guest, { appearance: 'dark', deviceScaleFactor: 2 });

  await openCheckIn(phone);
  await phone.tap(/^Pay code/, 'radio');

  await expect(phone.findControl('Pay code', 'img')).toBeVisible();
  expect(measureQrMargin(await phone.page.screenshot())).toBeGreaterThanOrEqual(4);
});
