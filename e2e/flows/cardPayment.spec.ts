import { readData } from '@/api/readData';

import { closeApp, countTickets, getBalanceCents, openCheckout } from '../support/checkout';
import { createClub } from '../support/club';
import { expect, test } from '../support/fixtures';

const RECEIPT_URL = '**/orders/*/receipt';

test('an approved card payment issues the tickets and opens Tickets', async ({
  server,
  openPhone,
}) => {
  await createClub(server);
  const guest = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await openCheckout(phone);

  await phone.tap('Quantity: increase');
  await phone.tap('Pay €36.00');
  await phone.tap('Approve payment');

  await phone.expectText('Your 2 tickets are ready.');
  await expect(phone.findControl('Tickets', 'tab')).toHaveAttribute('aria-selected', 'true');
  expect(await countTickets(guest)).toBe(2);
});

for (const [button, expectedText] of [
  ['Fail payment', /didn’t go through/],
  ['Cancel payment', /^Payment cancelled/],
] as const) {
  test(`"${button}" returns the reserved ticket to stock at once`, async ({
    server,
    openPhone,
  }) => {
    const { event } = await createClub(server, { stock: 1 });
    const guest = await server.createAccount('guest');
    const phone = await openPhone(guest);
    await openCheckout(phone);

    await phone.tap('Pay €18.00');
    await phone.tap(button);

    await phone.expectText(expectedText);
    await expect(phone.findControl('Pay €18.00')).toBeEnabled();
    const detail = await readData(
      guest.api.GET('/events/{id}', { params: { path: { id: event.id } } }),
    );
    expect(detail.sale.remainingCount).toBe(1);
  });
}

test('a lost receipt is resubmitted after a restart, and the ticket is issued once', async ({
  server,
  openPhone,
}) => {
  await createClub(server);
  const guest = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await openCheckout(phone);
  await phone.page.route(RECEIPT_URL, (route) => route.abort());
  await phone.tap('Pay €18.00');
  await phone.tap('Approve payment');
  await phone.expectText('Confirming your payment');
  await closeApp(phone);
  expect(await countTickets(guest)).toBe(0);

  await phone.page.unroute(RECEIPT_URL);
  await phone.start();

  await phone.expectText('Your ticket is ready.');
  expect(await countTickets(guest)).toBe(1);
});

test('a receipt that arrives after the reservation has expired is refunded to the wallet', async ({
  server,
  openPhone,
}) => {
  await createClub(server);
  const guest = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await openCheckout(phone);
  await phone.tap('Pay €18.00');
  await phone.expectText('Test payment');

  await server.advanceClock(11 * 60);
  await phone.tap('Approve payment');

  await phone.expectText(/the money is now in your wallet/);
  expect(await countTickets(guest)).toBe(0);
  expect(await getBalanceCents(guest)).toBe(1800);
});
