import { readData } from '@/api/readData';

import { countTickets, createVipArea, getBalanceCents, openCheckout } from '../support/checkout';
import { createClub } from '../support/club';
import { expect, test } from '../support/fixtures';

test('acceptance 2: a top-up of 20 EUR shows in the balance and once in the history', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createAccount('guest'));
  await phone.tap('Wallet', 'tab');
  await phone.expectText('€0.00');
  await phone.expectText('No transactions yet');

  await phone.tap('Top up');
  await phone.tap('€20', 'radio');
  await phone.tap('Pay €20.00');
  await phone.tap('Approve payment');

  await expect(phone.findControl(/^Top-up.*\+€20\.00/)).toHaveCount(1);
  await phone.expectText('€20.00');
});

test('acceptance 5: of two simultaneous orders for the last ticket, one is paid and one is sold out', async ({
  server,
  openPhone,
}) => {
  await createClub(server, { stock: 1 });
  const guests = await Promise.all(
    [1, 2].map(() => server.createAccount('guest', { balanceCents: 5000 })),
  );
  const phones = await Promise.all(guests.map((guest) => openPhone(guest)));
  // Holds the first order until the second is sent, so that both reach the server together.
  const heldRequests: (() => Promise<void>)[] = [];
  for (const phone of phones) {
    await openCheckout(phone);
    await phone.page.route('**/orders', async (route) => {
      heldRequests.push(() => route.continue());
      if (heldRequests.length === phones.length)
        await Promise.all(heldRequests.map((release) => release()));
    });
  }

  const responses = await Promise.all(
    phones.map(async (phone) => {
      const response = phone.page.waitForResponse('**/orders');
      await phone.tap('Pay €18.00');
      return response;
    }),
  );

  expect(responses.map((response) => response.status()).sort()).toEqual([201, 409]);
  const paidIndex = responses.findIndex((response) => response.ok());
  const refusedIndex = 1 - paidIndex;
  await expect(phones[paidIndex]!.findControl('Tickets', 'heading')).toBeVisible();
  await phones[refusedIndex]!.expectText('Sold out');
  await expect(
    phones[refusedIndex]!.findControl('General admission, €18.00, Sold out', 'radio'),
  ).toBeDisabled();
  expect(await countTickets(guests[paidIndex]!)).toBe(1);
  expect(await countTickets(guests[refusedIndex]!)).toBe(0);
  expect(await getBalanceCents(guests[refusedIndex]!)).toBe(5000);
});

test('acceptance 10: a VIP request for 8 guests in an area for 6 is blocked', async ({
  server,
  openPhone,
}) => {
  await createVipArea(await createClub(server), { capacity: 6 });
  const guest = await server.createAccount('guest', { balanceCents: 10_000 });
  const phone = await openPhone(guest);
  await phone.tap('Events', 'tab');
  await phone.tap(/Slow Eclipse/);
  await phone.tap('Book VIP');

  await phone.type('Party size', '8');
  await phone.tap('Pay €50.00 and request');

  await phone.expectText('Moon Booth seats 1 to 6 guests.');
  await expect(phone.findControl('Party size', 'textbox')).toBeFocused();
  expect((await readData(guest.api.GET('/vip-bookings'))).items).toEqual([]);
  expect(await getBalanceCents(guest)).toBe(10_000);
});
