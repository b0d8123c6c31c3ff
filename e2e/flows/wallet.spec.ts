import { blockWallet, getBalanceCents, openCheckout, topUpByCard } from '../support/checkout';
import { createClub } from '../support/club';
import { expect, test } from '../support/fixtures';
import { measureQrMargin } from '../support/qrMargin';
import { chargePayCode } from '../support/staffScans';

test('without the WebSocket, a charge shows its receipt and a code that pays again', async ({
  server,
  openPhone,
}) => {
  const { admin, venue } = await createClub(server);
  const phone = await openPhone(await server.createAccount('guest', { balanceCents: 3000 }));
  await phone.page.routeWebSocket('**/ws', (socket) => socket.close());
  await phone.start();
  await phone.tap('Wallet', 'tab');

  await chargePayCode(admin, phone, venue.id, 1250);
  await phone.expectText('Paid €12.50');
  await chargePayCode(admin, phone, venue.id, 400);

  await phone.expectText('Paid €4.00');
  await phone.expectText('€13.50');
  await expect(phone.findControl(/^Nightjar Club, −€4.00, \+4 coins/)).toBeVisible();
});

test('the pay code has a white margin of 4 modules in the dark theme', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createAccount('guest'), { deviceScaleFactor: 3 });

  await phone.tap('Wallet', 'tab');
  await expect(phone.findControl('Pay code', 'img')).toBeVisible();

  expect(measureQrMargin(await phone.page.screenshot())).toBeGreaterThanOrEqual(4);
});

test('scrolling the history loads its second page', async ({ server, openPhone }) => {
  const pageSize = 50;
  const guest = await server.createAccount('guest');
  await topUpByCard(guest, 7700);
  for (let index = 0; index < pageSize; index++) await topUpByCard(guest, 1000);
  const phone = await openPhone(guest);
  await phone.tap('Wallet', 'tab');
  await phone.findText('History').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    expect(await phone.findControl(/^Top-up, \+€77.00/).count()).toBe(1);
  }).toPass({ intervals: [200] });
});

test('a store refund of spent credit blocks the open wallet and names the shortfall', async ({
  server,
  openPhone,
}) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await phone.tap('Wallet', 'tab');
  await phone.expectText('No transactions yet');

  await blockWallet(guest, club);

  await phone.expectText(/€18.00 is still open/);
  await expect(phone.findControl(/^Card payment taken back, −€2.00/)).toBeVisible();
});

test('a wallet order whose response is lost debits once, also after a restart', async ({
  server,
  openPhone,
}) => {
  await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 5000 });
  const phone = await openPhone(guest);
  await openCheckout(phone);
  await phone.page.route('**/orders', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.tap('Pay €18.00');
  await phone.expectText('We didn’t hear back');

  await phone.start();
  await openCheckout(phone);
  await phone.tap('Try again');

  await phone.expectText('Your ticket is ready.');
  expect(await getBalanceCents(guest)).toBe(3200);
});
