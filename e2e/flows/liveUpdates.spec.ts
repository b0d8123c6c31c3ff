import { buyTickets, createClub } from '../support/club';
import { createIdempotencyHeader } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import { decodeQrPicture } from '../support/Phone';
import { restartWithLiveUpdates } from '../support/socket';

test('live updates: a second phone’s stock count follows a purchase', async ({
  server,
  openPhone,
}) => {
  const club = await createClub(server, { stock: 5 });
  const buyer = await server.createAccount('guest', { balanceCents: 9000 });
  const buyerPhone = await openPhone(buyer);
  const secondPhone = await openPhone(await server.createAccount('guest'));
  await restartWithLiveUpdates(secondPhone);
  await secondPhone.tap('Events', 'tab');
  await secondPhone.expectText(/5 left/);

  await buyerPhone.openScreen('Checkout', {
    eventId: club.event.id,
    ticketTypeId: club.ticketType.id,
  });
  await buyerPhone.tap(/^Wallet/, 'radio');
  await buyerPhone.tap('Pay €18.00');

  await secondPhone.expectText(/4 left/);
});

test('live updates: an open event sells out without a request', async ({ server, openPhone }) => {
  const club = await createClub(server, { stock: 2 });
  const buyer = await server.createAccount('guest', { balanceCents: 3600 });
  const phone = await openPhone(await server.createAccount('guest'));
  await restartWithLiveUpdates(phone);
  await phone.openScreen('EventDetail', { eventId: club.event.id });
  await buyTickets(buyer, club);
  await phone.expectText(/1 left/);
  await phone.page.route(`${server.url}/events**`, () => {});

  await buyTickets(buyer, club);

  await phone.expectText('Sold out');
});

test('live updates: a charged guest sees the receipt and the new balance', async ({
  server,
  openPhone,
}) => {
  const { admin, venue } = await createClub(server);
  const phone = await openPhone(await server.createAccount('guest', { balanceCents: 3000 }));
  await restartWithLiveUpdates(phone);
  await phone.tap('Wallet', 'tab');
  await phone.tap('Show pay code full screen');
  const qrPayload = decodeQrPicture(await phone.captureQrCode('Pay code')) ?? '';

  await admin.api.POST('/staff/charge', {
    params: { header: createIdempotencyHeader() },
    body: { qrPayload, venueId: venue.id, amountCents: 1250 },
  });

  await phone.expectText('Paid €12.50');
  await phone.expectText('Nightjar Club · Balance €17.50');
});

test('live updates: a phone that was offline catches up', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 1800 });
  const phone = await openPhone(guest);
  await phone.tap('More', 'tab');
  await expect(phone.findControl('Bonus, 0 coins')).toBeVisible();
  await phone.setOffline(true);
  await phone.expectText('You’re offline');
  await buyTickets(guest, club);

  await phone.setOffline(false);

  await expect(phone.findControl('Check-in, Tonight')).toBeVisible();
});
