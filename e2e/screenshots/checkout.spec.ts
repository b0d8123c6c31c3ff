import { readData } from '@/api/readData';
import { DAY_MS } from '@/utils/time';

import { createClub } from '../support/club';
import { test } from '../support/fixtures';

test.describe('in the demo club', () => {
  test.use({ isSeeded: true });

  test('checkout and top-up', async ({ server, openPhone }) => {
    const guest = await server.signIn('mara@example.com');
    const { items } = await readData(guest.api.GET('/events'));
    const eventId = items.find(({ event }) => event.title === 'Phase Drift')!.event.id;
    const phone = await openPhone(guest);
    await phone.openScreen('Checkout', { eventId });
    await phone.tap('Quantity: increase');
    await phone.saveScreenshot('checkout');

    await phone.tap(/^Card/, 'radio');
    await phone.tap(/^Pay €/);
    await phone.expectText('Test payment');
    await phone.saveScreenshot('checkout-dev-payment-sheet');
    await phone.tap('Fail payment');
    await phone.expectText(/didn’t go through/);
    await phone.saveScreenshot('checkout-card-failed');

    await phone.tap(/^Wallet, Balance/, 'radio');
    for (let step = 0; step < 4; step++) await phone.tap('Quantity: increase');
    await phone.saveScreenshot('checkout-insufficient-balance');

    await phone.tap('Top up');
    await phone.saveScreenshot('top-up');
    await phone.type('Amount', '12,34');
    await phone.saveScreenshot('top-up-no-product');
    await phone.type('Amount', '5');
    await phone.tap('Pay by card');
    await phone.saveScreenshot('top-up-invalid');

    await phone.tap('€50', 'radio');
    await phone.setOffline(true);
    await phone.saveScreenshot('top-up-offline');
    await phone.tap('Back');
    await phone.tap(/^Card/, 'radio');
    await phone.saveScreenshot('checkout-offline');

    const lightPhone = await openPhone(guest, { appearance: 'light' });
    await lightPhone.openScreen('Checkout', { eventId });
    await lightPhone.saveScreenshot('checkout-light');
    await lightPhone.openScreen('TopUp');
    await lightPhone.saveScreenshot('top-up-light');
  });
});

test('checkout states', async ({ server, openPhone }) => {
  const { event } = await createClub(server);
  const phone = await openPhone(await server.createAccount('guest'));
  const eventUrl = `**/events/${event.id}`;
  await phone.page.route(eventUrl, () => {});
  await phone.openScreen('Checkout', { eventId: event.id });
  await phone.saveScreenshot('checkout-loading');

  await phone.page.route(eventUrl, (route) => route.fulfill({ status: 500 }));
  await phone.start();
  await phone.openScreen('Checkout', { eventId: event.id });
  await phone.expectText('We couldn’t load this');
  await phone.saveScreenshot('checkout-error');

  await phone.page.unroute(eventUrl);
  await phone.tap('Try again');
  await phone.page.route('**/orders', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await phone.tap('Pay €18.00');
  await phone.saveScreenshot('checkout-order-unknown');

  await phone.page.route('**/receipt', (route) => route.fulfill({ status: 503 }));
  await phone.tap('Try again');
  await phone.tap('Approve payment');
  await phone.saveScreenshot('checkout-unconfirmed');

  const birthDate = new Date(Date.now() - 17 * 365 * DAY_MS).toISOString().slice(0, 10);
  const minorPhone = await openPhone(await server.createAccount('guest', { birthDate }));
  await minorPhone.page.route('**/card-providers', (route) => route.fulfill({ json: [] }));
  await minorPhone.openScreen('Checkout', { eventId: event.id });
  await minorPhone.saveScreenshot('checkout-under-age');
  await minorPhone.openScreen('TopUp');
  await minorPhone.saveScreenshot('top-up-at-the-bar');
});

test('checkout at 320 dp with long names', async ({ server, openPhone }) => {
  const { admin, event } = await createClub(server, { stock: 0, startsInMs: 7 * DAY_MS });
  const saleStartsAt = new Date(Date.now() + DAY_MS).toISOString();
  for (const body of [
    { name: 'Backstage pass with cloakroom and two welcome drinks', priceCents: 123_456 },
    { name: 'Second release', priceCents: 2200, saleStartsAt },
  ]) {
    await admin.api.POST('/admin/ticket-types', {
      params: { query: { eventId: event.id } },
      body: { ...body, stock: 8, maxPerOrder: 4 },
    });
  }
  const phone = await openPhone(await server.createAccount('guest'), { width: 320 });
  await phone.openScreen('Checkout', { eventId: event.id });
  await phone.saveScreenshot('checkout-small-sold-out');
  await phone.findText(/can’t be paid by card/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('checkout-small-no-card');
});
