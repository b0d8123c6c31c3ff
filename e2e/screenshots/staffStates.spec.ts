import { createBooth, requestBooth } from '../support/adminOperations';
import { blockWallet } from '../support/checkout';
import { createClub } from '../support/club';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  captureNewTicket,
  capturePayCode,
  enterAmount,
  openStaffEntry,
  submitCharge,
} from '../support/staff';

const READ_URL = /\/(admin|staff)\/|\/(venues|djs|faq)(\?|$)/;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const SCREENS = [
  ['door', 'Door'],
  ['cashier', 'Cashier'],
  ['cashier-transactions', 'CashierTransactions'],
  ['admin-home', 'AdminHome'],
  ['night-report', 'NightReport'],
  ['admin-vip', 'VipRequests'],
  ['admin-orders', 'AdminOrders'],
  ['admin-blocked-wallets', 'BlockedWallets'],
  ['admin-users', 'AdminUsers'],
  ['admin-user', 'AdminUser', { userId: UNKNOWN_ID }],
  ['admin-corrections', 'AuditLog'],
  ['admin-complimentary', 'ComplimentaryTickets', { eventId: UNKNOWN_ID }],
  ['admin-event', 'AdminEvent', { eventId: UNKNOWN_ID }],
] as const;

const holdReads = (phone: Phone) => phone.page.route(READ_URL, () => {});

const failReads = (phone: Phone) =>
  phone.page.route(READ_URL, (route) =>
    route.fulfill({ status: 400, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );

for (const [state, arrangeState] of [
  ['loading', holdReads],
  ['error', failReads],
  ['offline-unsaved', (phone: Phone) => holdReads(phone).then(() => phone.setOffline(true))],
] as const) {
  test(`staff and admin screens: ${state}`, async ({ server, openPhone }) => {
    const phone = await openPhone(await server.createAccount('admin'));
    await arrangeState(phone);
    await phone.start();
    for (const [name, route, params] of SCREENS) {
      await phone.openScreen(route, params);
      await phone.saveScreenshot(`${name}-${state}`);
      await phone.tap('Back');
    }
  });
}

test('staff and admin screens without entries', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createAccount('admin'));
  for (const [name, route, text] of [
    ['admin-orders', 'AdminOrders', 'No orders yet'],
    ['admin-blocked-wallets', 'BlockedWallets', 'No wallets on hold'],
    ['admin-corrections', 'AuditLog', 'No corrections yet'],
    ['cashier', 'Cashier', 'No venue yet'],
    ['cashier-transactions', 'CashierTransactions', 'No payments yet'],
  ] as const) {
    await phone.openScreen(route);
    await phone.expectText(text);
    await phone.saveScreenshot(`${name}-empty`);
  }
});

async function saveLargeTextScreenshot(phone: Phone, text: string | RegExp, name: string) {
  await phone.expectText(text);
  await phone.enlargeText();
  await phone.saveScreenshot(`${name}-large-text`);
}

test('door and cashier at double font scale', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 5000 });
  const guestPhone = await openPhone(guest);
  const ticketCode = await captureNewTicket(guestPhone, guest, club);
  const phone = await openPhone(club.admin);
  await phone.tap('Staff', 'tab');
  await saveLargeTextScreenshot(phone, /admitted/, 'staff');
  await phone.tap(/^Door,/);
  await saveLargeTextScreenshot(phone, 'Ready to scan', 'door-ready');
  await phone.tap('Find a guest');
  await phone.type('Name or e-mail', 'mara');
  await saveLargeTextScreenshot(phone, 'Not checked in', 'attendees');
  await phone.tap('Back');
  await phone.showToCamera(ticketCode);
  await saveLargeTextScreenshot(phone, 'Valid', 'door-valid');

  await phone.start();
  await openStaffEntry(phone, 'Top up a guest');
  await enterAmount(phone, '50.00');
  await saveLargeTextScreenshot(phone, '€50.00', 'cashier-top-up');
  await phone.tap('Back');
  await phone.tap(/^Cashier,/);
  await submitCharge(phone, '12.50', await capturePayCode(guestPhone));
  await saveLargeTextScreenshot(phone, 'Charged', 'cashier-charged');
  await phone.tap('Next guest');
  await phone.tap('Recent payments');
  await saveLargeTextScreenshot(phone, '−€12.50', 'cashier-transactions');
  await phone.tap(/, Charge/);
  await saveLargeTextScreenshot(phone, 'Reverse €12.50', 'cashier-reversal');
});

test('admin screens at double font scale', async ({ server, openPhone }) => {
  const club = await createClub(server, { priceCents: 2000 });
  const guest = await server.createAccount('guest', { balanceCents: 10000 });
  await requestBooth(guest, club, await createBooth(club));
  await blockWallet(await server.createAccount('guest'), club, club.ticketType.priceCents);
  const phone = await openPhone(club.admin);
  for (const [name, route, text, params] of [
    ['admin-home', 'AdminHome', 'Cashless tonight'],
    ['night-report', 'NightReport', 'Admitted'],
    ['admin-vip', 'VipRequests', 'Approve'],
    ['admin-orders', 'AdminOrders', 'Paid'],
    ['admin-blocked-wallets', 'BlockedWallets', 'Owed'],
    ['admin-event', 'AdminEvent', 'Tickets sold', { eventId: club.event.id }],
    ['admin-event-editor', 'EventEditor', 'Save as draft'],
  ] as const) {
    await phone.openScreen(route, params);
    await saveLargeTextScreenshot(phone, text, name);
  }
});
