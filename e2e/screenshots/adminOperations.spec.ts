import { readData } from '@/api/readData';
import type { NightReport } from '@/api/schema';
import { HOUR_MS } from '@/utils/time';

import { createBooth, requestBooth } from '../support/adminOperations';
import { buyTickets, createClub } from '../support/club';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const LONG_NAME = 'Maximiliane Wolkenstein-Rodenegg von Hohenlohe-Langenburg';

const stubResponse = (phone: Phone, pattern: string, json: unknown) =>
  phone.page.route(pattern, (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );

async function saveScrolledScreenshot(phone: Phone, text: string, name: string) {
  await phone
    .findText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
  await phone.saveScreenshot(name);
}

test.describe('the demo club', () => {
  test.use({ isSeeded: true });

  test('home and night report', async ({ server, openPhone }) => {
    const admin = await server.signIn('ada@example.com');
    const phone = await openPhone(admin);
    await phone.openScreen('AdminHome');
    await phone.expectText('Cashless tonight');
    await phone.saveScreenshot('admin-home');

    await phone.tap('Night report');
    await phone.expectText('Admitted');
    await phone.saveScreenshot('night-report-current');
    await phone.tap(/^Night:/);
    await phone.saveScreenshot('night-report-picker');
    await phone.tap(/Previous night/, 'radio');
    await phone.expectText('By cashier');
    await phone.saveScreenshot('night-report');
    await saveScrolledScreenshot(phone, 'By cashier', 'night-report-tills');
    await saveScrolledScreenshot(phone, 'Payouts', 'night-report-tickets');
    await saveScrolledScreenshot(phone, 'Export as CSV', 'night-report-balances');

    const lightPhone = await openPhone(admin, { appearance: 'light' });
    await lightPhone.openScreen('AdminHome');
    await lightPhone.expectText('Cashless tonight');
    await lightPhone.saveScreenshot('admin-home-light');
  });

  test('operations', async ({ server, openPhone }) => {
    const admin = await server.signIn('ada@example.com');
    const phone = await openPhone(admin);
    await phone.openScreen('VipRequests');
    await phone.expectText('Approve');
    await phone.saveScreenshot('admin-vip');
    await phone.tap(/^Approve /);
    await phone.saveScreenshot('admin-vip-approve');
    await phone.tap('Cancel');

    await phone.openScreen('AdminOrders');
    await phone.expectText('Paid');
    await phone.saveScreenshot('admin-orders');
    await phone
      .findControl(/×.*Paid$/)
      .first()
      .click();
    await phone.saveScreenshot('admin-order');
    await phone.tap(/^Refund €|^Void/);
    await phone.saveScreenshot('admin-order-refund');
    await phone.tap(/^Confirm refund$|^Void order$/);
    await phone.expectText('Done');
    await phone.saveScreenshot('admin-order-refunded');
    await phone.start();

    await phone.openScreen('AdminUsers');
    await phone.tap('Cashier', 'radio');
    await phone.expectText('Noor Haddad');
    await phone.saveScreenshot('admin-users');
    await phone.tap(/^Noor Haddad/);
    await phone.expectText('Joined');
    await phone.saveScreenshot('admin-user');
    await phone.tap('Role, Cashier');
    await phone.saveScreenshot('admin-user-role');
    await phone.tap('Close');
    await phone.tap(/^Date of birth,/);
    await phone.saveScreenshot('admin-user-birth-date');
    await phone.tap('Close');

    const eventId = (await readData(admin.api.GET('/events'))).items[0]!.event.id;
    await phone.openScreen('ComplimentaryTickets', { eventId });
    await phone.type('Guest’s e-mail', 'mara@example.com');
    await phone.tap('Issue tickets');
    await phone.expectText('1 ticket issued to mara@example.com');
    await phone.saveScreenshot('admin-complimentary');

    await phone.start();
    await phone.openScreen('CancelEvent', { eventId });
    await phone.expectText('To be refunded');
    await phone.saveScreenshot('admin-cancel-event');
    await phone.tap('Cancel this event');
    await phone.saveScreenshot('admin-cancel-confirm');
    await phone.tap('Cancel and refund');
    await phone.expectText(/left to refund|Every order is refunded/);
    await phone.saveScreenshot('admin-cancel-progress');
    await phone.expectText('Every order is refunded');
    await phone.saveScreenshot('admin-cancel-done');

    await phone.openScreen('AuditLog');
    await phone.expectText('Event cancelled');
    await phone.saveScreenshot('admin-corrections');
  });
});

test('an empty club', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createAccount('admin'));
  await phone.openScreen('AdminHome');
  await phone.expectText('Set up your club');
  await phone.saveScreenshot('admin-home-empty');
  await phone.tap('VIP requests');
  await phone.expectText('No requests waiting');
  await phone.saveScreenshot('admin-vip-empty');
  await phone.openScreen('NightReport');
  await phone.expectText('Nothing recorded this night');
  await phone.saveScreenshot('night-report-empty');
});

test('long names at 320 dp in the light theme', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', {
    displayName: LONG_NAME,
    balanceCents: 20000,
  });
  await buyTickets(guest, club, 2);
  const booth = await createBooth(club, 'The mezzanine booth behind the lighting desk');
  await requestBooth(guest, club, booth, 'It’s a birthday. Can we bring a cake?');
  const phone = await openPhone(club.admin, { width: 320, appearance: 'light' });

  const report = await readData(club.admin.api.GET('/admin/reports/night'));
  const hours = Array.from({ length: 24 }, (_, index) => ({
    startsAt: new Date(Date.parse(report.startsAt) + index * HOUR_MS).toISOString(),
    netCents: index === 20 ? -40000 : (index % 15) * 11000,
  }));
  await stubResponse(phone, '**/admin/reports/night', { ...report, hours } satisfies NightReport);
  await phone.openScreen('NightReport');
  await phone.expectText('Admitted');
  await phone.saveScreenshot('night-report-small');
  await saveScrolledScreenshot(
    phone,
    'Cashless sales · total and per hour',
    'night-report-24-bars',
  );

  await phone.openScreen('AdminOrders', { eventId: club.event.id });
  await phone.expectText('Paid');
  await phone.saveScreenshot('admin-orders-small');

  const { id: userId, email } = guest.user;
  await stubResponse(phone, '**/admin/wallets/blocked*', {
    items: [{ userId, email, displayName: LONG_NAME, balanceCents: 1000, shortfallCents: 2500 }],
  });
  await phone.openScreen('BlockedWallets');
  await phone.expectText('Owed');
  await phone.saveScreenshot('admin-blocked-wallets-small');

  await phone.openScreen('VipRequests');
  await phone.expectText('Approve');
  await phone.setOffline(true);
  await phone.expectText('You’re offline');
  await phone.saveScreenshot('admin-vip-small-offline');
});
