import { DAY_MS } from '@/utils/time';

import { createVipArea, getBalanceCents } from '../support/checkout';
import { createClub } from '../support/club';
import { expect, test } from '../support/fixtures';

test('a deposit paid by card goes to the wallet when the guest cancels in time', async ({
  server,
  openPhone,
}) => {
  await createVipArea(await createClub(server, { startsInMs: 7 * DAY_MS }));
  const guest = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await phone.openScreen('VipBookings');
  await phone.tap('Book a table');

  await phone.type('Party size', '5');
  await phone.type('Note', 'Birthday');
  await phone.tap('Pay €50.00 and request');
  await phone.tap('Approve payment');
  await phone.expectText('Requested');
  await phone.expectText('Moon Booth · 5 guests');

  await phone.tap('Cancel Moon Booth, Slow Eclipse');
  await phone.expectText(/€50.00 deposit goes back to your wallet/);
  await phone.tap('Cancel booking');

  await phone.expectText('€50.00 refunded');
  expect(await getBalanceCents(guest)).toBe(5000);
});
