import { readData } from '@/api/readData';

import { createVipArea, requestVipArea } from '../support/checkout';
import { createClub } from '../support/club';
import { test } from '../support/fixtures';
import { restartWithoutCache } from '../support/loadStates';

test.describe('in the demo club', () => {
  test.use({ isSeeded: true });

  test('VIP booking', async ({ server, openPhone }) => {
    const guest = await server.signIn('mara@example.com');
    const { items } = await readData(guest.api.GET('/events'));
    const eventId = items.find(({ event }) => event.title === 'Phase Drift')!.event.id;
    const phone = await openPhone(guest);
    await phone.openScreen('BookVip', { eventId });
    await phone.tap(/^Moon Booth/, 'radio');
    await phone.type('Party size', '8');
    await phone.saveScreenshot('book-vip-party-too-large');
    await phone.type('Party size', '5');
    await phone.type('Note', 'It’s Ada’s birthday. Arriving at midnight.');
    await phone.saveScreenshot('book-vip');
    await phone.tap(/^Change night/);
    await phone.saveScreenshot('book-vip-event-picker');
    await phone.tap('Close');
    await phone.tap(/^Card/, 'radio');
    await phone.saveScreenshot('book-vip-payment');

    await phone.tap(/^Pay €/);
    await phone.tap('Approve payment');
    await phone.expectText('Requested');
    await phone.saveScreenshot('vip-bookings');
    await phone.tap('Cancel Moon Booth, Phase Drift');
    await phone.saveScreenshot('vip-bookings-cancel');
    await phone.tap('Keep booking');
    await phone.setOffline(true);
    await phone.saveScreenshot('vip-bookings-offline');
    await phone.openScreen('BookVip', { eventId });
    await phone.saveScreenshot('book-vip-offline');

    const lightPhone = await openPhone(guest, { appearance: 'light' });
    await lightPhone.openScreen('VipBookings');
    await lightPhone.saveScreenshot('vip-bookings-light');
    await lightPhone.openScreen('BookVip', { eventId });
    await lightPhone.saveScreenshot('book-vip-light');
  });
});

test('VIP states', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createAccount('guest'));
  await phone.page.route('**/vip-bookings', () => {});
  await phone.openScreen('VipBookings');
  await phone.saveScreenshot('vip-bookings-loading');

  await phone.page.route('**/vip-bookings', (route) => route.fulfill({ status: 500 }));
  await restartWithoutCache(phone);
  await phone.openScreen('VipBookings');
  await phone.expectText('We couldn’t load this');
  await phone.saveScreenshot('vip-bookings-error');

  await phone.page.unroute('**/vip-bookings');
  await phone.tap('Try again');
  await phone.saveScreenshot('vip-bookings-empty');
  await phone.tap('Book a table');
  await phone.saveScreenshot('book-vip-no-events');

  const { event } = await createClub(server);
  await phone.openScreen('BookVip', { eventId: event.id });
  await phone.saveScreenshot('book-vip-no-areas');

  await phone.page.route('**/vip-areas', () => {});
  await phone.start();
  await phone.openScreen('BookVip', { eventId: event.id });
  await phone.saveScreenshot('book-vip-loading');

  await phone.page.route('**/vip-areas', (route) => route.fulfill({ status: 500 }));
  await phone.start();
  await phone.openScreen('BookVip', { eventId: event.id });
  await phone.expectText('We couldn’t load this');
  await phone.saveScreenshot('book-vip-error');
});

test('VIP at 320 dp with long names', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 20_000 });
  const name = 'The Observatory Lounge above the Main Floor, with its own bar';
  await createVipArea(club, { name: `${name} II`, capacity: 40, depositCents: 250_000 });
  const area = await createVipArea(club, { name, minSpendCents: 1_250_000 });
  const { id } = await requestVipArea(guest, club, area);
  await club.admin.api.POST('/admin/vip-bookings/{id}/approve', { params: { path: { id } } });

  const phone = await openPhone(guest, { width: 320 });
  await phone.openScreen('VipBookings');
  await phone.saveScreenshot('vip-bookings-small');
  await phone.tap('Book a table');
  await phone.saveScreenshot('book-vip-small');
});
