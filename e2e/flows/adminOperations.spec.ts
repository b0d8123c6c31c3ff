import { readFile } from 'node:fs/promises';

import { readData } from '@/api/readData';

import { createBooth, getPayCode, requestBooth } from '../support/adminOperations';
import { blockWallet, getBalanceCents } from '../support/checkout';
import { buyTickets, createClub } from '../support/club';
import { createIdempotencyHeader } from '../support/DevServer';
import { expect, test } from '../support/fixtures';

test('approving a VIP request refunds the competing one', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const booth = await createBooth(club);
  const guest = await server.createAccount('guest', { balanceCents: 10000 });
  const otherGuest = await server.createAccount('guest', {
    displayName: 'Jonas Weidner',
    balanceCents: 10000,
  });
  await requestBooth(guest, club, booth);
  await requestBooth(otherGuest, club, booth);
  const phone = await openPhone(club.admin);
  await phone.openScreen('AdminHome');

  await phone.tap('VIP requests, 2 waiting');
  await phone.tap('Approve Mara Lindqvist for Booth 1');
  await phone.expectText(/The 1 competing request is declined/);
  await phone.tap('Approve request');

  await phone.expectText('No requests waiting');
  await phone.tap('Confirmed', 'radio');
  await phone.expectText('Mara Lindqvist');
  await phone.tap('Back');
  await expect(phone.findControl('VIP requests')).toBeVisible();
  expect(await getBalanceCents(guest)).toBe(0);
  expect(await getBalanceCents(otherGuest)).toBe(10000);
});

test('declining a VIP request refunds its deposit', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 10000 });
  await requestBooth(guest, club, await createBooth(club));
  const phone = await openPhone(club.admin);
  await phone.openScreen('VipRequests');

  await phone.tap('Decline Mara Lindqvist for Booth 1');
  await phone.tap('Decline booking');

  await phone.expectText('No requests waiting');
  await phone.tap('Declined', 'radio');
  await phone.expectText('Deposit refunded');
  expect(await getBalanceCents(guest)).toBe(10000);
});

test('settling a blocked wallet takes what is owed and releases it', async ({
  server,
  openPhone,
}) => {
  const club = await createClub(server, { priceCents: 2000 });
  const guest = await server.createAccount('guest');
  await blockWallet(guest, club, club.ticketType.priceCents);
  await club.admin.api.POST('/staff/topup', {
    params: { header: createIdempotencyHeader() },
    body: {
      qrPayload: await getPayCode(guest),
      venueId: club.venue.id,
      amountCents: 5000,
      tender: 'cash',
    },
  });
  const phone = await openPhone(club.admin);
  await phone.openScreen('AdminHome');

  await phone.tap('Blocked wallets, 1 on hold');
  await phone.tap('Settle the wallet of Mara Lindqvist');
  await phone.tap('Take €20.00');

  await phone.expectText('No wallets on hold');
  expect(await getBalanceCents(guest)).toBe(3000);
});

test('a corrected date of birth reaches the guest’s profile', async ({ server, openPhone }) => {
  const guest = await server.createAccount('guest');
  const phone = await openPhone(await server.createAccount('admin'));
  await phone.openScreen('AdminUser', { userId: guest.user.id });

  await phone.tap(/^Date of birth,/);
  await phone.pickDate('Date of birth', '1998-07-02');
  await phone.tap('Save');

  await expect(phone.findControl('Date of birth, 2 Jul 1998')).toBeVisible();
  expect((await readData(guest.api.GET('/me'))).birthDate).toBe('1998-07-02');
});

test('refunding an order returns its money and voids its tickets', async ({
  server,
  openPhone,
}) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 5000 });
  await buyTickets(guest, club, 2);
  const phone = await openPhone(club.admin);
  await phone.openScreen('AdminHome');

  await phone.tap('Orders');
  await phone.type('Name, e-mail or order number', 'lindq');
  await phone.tap(/^Mara Lindqvist, 2 × General admission.*Paid$/);
  await phone.tap('Refund €36.00');
  await phone.expectText(/€36.00 goes back to the wallet .* Its 2 tickets are voided/);
  await phone.tap('Confirm refund');

  await phone.expectText('€36.00 refunded to the wallet');
  await phone.tap('Done');
  await expect(phone.findControl(/^Mara Lindqvist.*Refunded$/)).toBeVisible();
  expect(await getBalanceCents(guest)).toBe(5000);
  const { tickets } = await readData(guest.api.GET('/tickets'));
  expect(tickets.filter(({ status }) => status === 'active')).toEqual([]);
});

test('cancelling an event refunds its tickets and deposits', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 20000 });
  await buyTickets(guest, club, 3);
  await requestBooth(guest, club, await createBooth(club));
  const phone = await openPhone(club.admin);
  await phone.openScreen('CancelEvent', { eventId: club.event.id });

  await phone.tap('Cancel this event');
  await phone.expectText(/This voids 3 tickets and 1 VIP booking, and refunds €154.00/);
  await phone.tap('Cancel and refund');

  await phone.expectText('Every order is refunded');
  expect(await getBalanceCents(guest)).toBe(20000);
});

test('complimentary tickets reach the guest', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { email: 'mara@example.com' });
  const phone = await openPhone(club.admin);
  await phone.openScreen('ComplimentaryTickets', { eventId: club.event.id });

  await phone.type('Guest’s e-mail', 'Mara@Example.com ');
  await phone.type('Quantity', '2');
  await phone.tap('Issue tickets');

  await phone.expectText('2 tickets issued to mara@example.com');
  expect((await readData(guest.api.GET('/tickets'))).tickets).toHaveLength(2);
});

test('an assigned role applies and is logged', async ({ server, openPhone }) => {
  const admin = await server.createAccount('admin', { displayName: 'Ada Okafor' });
  const guest = await server.createAccount('guest');
  const phone = await openPhone(admin);
  await phone.openScreen('AdminHome');

  await phone.tap('People');
  await phone.tap(/^Mara Lindqvist/);
  await phone.tap('Role, Guest');
  await phone.tap(/^Cashier,/, 'radio');
  await phone.tap('Assign role');

  await expect(phone.findControl('Role, Cashier')).toBeVisible();
  expect((await readData(guest.api.GET('/me'))).role).toBe('cashier');
  await phone.tap('Back');
  await expect(phone.findControl(/^Mara Lindqvist.*Cashier$/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Corrections');
  await phone.expectText('Mara Lindqvist · From guest to cashier');
});

test('an admin who gives up the role leaves the admin screens', async ({ server, openPhone }) => {
  await server.createAccount('admin');
  const admin = await server.createAccount('admin');
  const phone = await openPhone(admin);
  await phone.openScreen('AdminUser', { userId: admin.user.id });

  await phone.tap('Role, Admin');
  await phone.tap(/^Guest,/, 'radio');
  await phone.tap('Assign role');

  await expect(phone.findControl('Wallet', 'tab')).toBeVisible();
});

test('the night report and its CSV show a top-up and a charge', async ({ server, openPhone }) => {
  const { admin, venue } = await createClub(server);
  const cashier = await server.createAccount('cashier', { displayName: 'Noor Haddad' });
  const guest = await server.createAccount('guest');
  await cashier.api.POST('/staff/topup', {
    params: { header: createIdempotencyHeader() },
    body: {
      qrPayload: await getPayCode(guest),
      venueId: venue.id,
      amountCents: 5000,
      tender: 'cash',
    },
  });
  await cashier.api.POST('/staff/charge', {
    params: { header: createIdempotencyHeader() },
    body: { qrPayload: await getPayCode(guest), venueId: venue.id, amountCents: 1250 },
  });
  const phone = await openPhone(admin);
  await phone.openScreen('AdminHome');

  await phone.tap('Night report');

  await expect(phone.findControl(/^\d\d:00, €12.50$/, 'radio')).toBeVisible();
  await expect(phone.page.getByLabel('Top-ups €50.00').last()).toBeVisible();
  await expect(phone.findText('Outstanding').locator('..')).toContainText('€37.50');
  await expect(phone.findText('Noor Haddad').locator('..')).toContainText('€12.50');

  const downloadEvent = phone.page.waitForEvent('download');
  await phone.tap('Export as CSV');
  const download = await downloadEvent;
  const expectedFile = await readData(admin.api.GET('/admin/reports/night/csv'));
  const actualContent = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe(expectedFile.fileName);
  expect(actualContent).toBe(expectedFile.content);
  expect(actualContent).toContain('12.50');
});
