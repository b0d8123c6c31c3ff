import { readData } from '@/api/readData';

import { getBalanceCents } from '../support/checkout';
import { buyTickets, createClub } from '../support/club';
import { createIdempotencyHeader } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import { capturePayCode, submitCharge, enterAmount, openStaffEntry } from '../support/staff';

test('a charge whose response is dropped is reported after a restart and taken once', async ({
  server,
  openPhone,
}) => {
  await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 3000 });
  const phone = await openPhone(await server.createAccount('cashier'));
  // The server handles the request, and the app never gets the response.
  await phone.page.route('**/staff/charge', (route) => route.fetch());
  await openStaffEntry(phone, 'Cashier');
  await submitCharge(phone, '12.50', await capturePayCode(await openPhone(guest)));
  await expect.poll(() => getBalanceCents(guest)).toBe(1750);

  await phone.start();
  await openStaffEntry(phone, 'Check your last payment');

  await phone.expectText(/The charge of €12.50 went through/);
  await phone.tap('Continue');
  await phone.expectText('€0.00');
  expect(await getBalanceCents(guest)).toBe(1750);
});

test('a cashier tops up a wallet and reverses the top-up', async ({ server, openPhone }) => {
  await createClub(server);
  const guest = await server.createAccount('guest');
  const phone = await openPhone(await server.createAccount('cashier'));
  await openStaffEntry(phone, 'Top up a guest');
  await phone.tap('Card terminal', 'tab');
  await enterAmount(phone, '50.00');
  await phone.tap('Scan to add €50.00');
  await phone.showToCamera(await capturePayCode(await openPhone(guest)));
  await phone.tap('Next guest');
  expect(await getBalanceCents(guest)).toBe(5000);

  await phone.tap('Recent payments');
  await phone.tap(/^Mara Lindqvist, Top-up/);
  await phone.type('Reason', 'Wrong amount');
  await phone.tap('Reverse €50.00');

  await phone.expectText('Reversed');
  expect(await getBalanceCents(guest)).toBe(0);
});

test('an admin pays out a wallet', async ({ server, openPhone }) => {
  const { admin } = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 4250 });
  const phone = await openPhone(admin);
  await openStaffEntry(phone, 'Pay out');

  await phone.tap('Scan to pay out');
  await phone.tap('Yes, scan');
  await phone.showToCamera(await capturePayCode(await openPhone(guest)));

  await phone.expectText('€42.50');
  expect(await getBalanceCents(guest)).toBe(0);
});

test('door staff check a guest in by name and undo it', async ({ server, openPhone }) => {
  const club = await createClub(server);
  await buyTickets(await server.createAccount('guest', { balanceCents: 1800 }), club);
  const phone = await openPhone(await server.createAccount('door', { displayName: 'Henrik' }));
  await openStaffEntry(phone, 'Door');
  await phone.tap('Find a guest');
  await phone.type('Name or e-mail', 'lindq');

  await phone.tap(/^Check in Mara Lindqvist/);
  await phone.tap('ID matches, check in');
  await phone.expectText(/^Checked in .* by Henrik$/);

  await phone.tap(/^Undo the check-in/);
  await phone.tap('Undo check-in');
  await phone.expectText('Not checked in');
});

test('a voucher is valid once, then already used', async ({ server, openPhone }) => {
  const { admin } = await createClub(server);
  const guest = await server.createAccount('guest', { coinBalance: 50 });
  const reward = await readData(
    admin.api.POST('/admin/rewards', {
      body: { title: 'Free cloakroom', icon: 'cloakroom', coinCost: 50, isActive: true },
    }),
  );
  await guest.api.POST('/rewards/{id}/redeem', {
    params: { path: { id: reward.id }, header: createIdempotencyHeader() },
    body: { expectedCoinCost: 50 },
  });
  const [voucher] = (await readData(guest.api.GET('/vouchers'))).items;
  const phone = await openPhone(await server.createAccount('door'));
  await openStaffEntry(phone, 'Vouchers');
  const guestPhone = await openPhone(guest);
  await guestPhone.openScreen('Voucher', { voucher: voucher! });

  await phone.showToCamera(await guestPhone.captureQrCode('Voucher code'));
  await phone.expectText('Valid');

  await phone.tap('Scan next');
  await phone.expectText('Already used');
});
