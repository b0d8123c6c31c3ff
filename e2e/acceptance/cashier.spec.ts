import { readData } from '@/api/readData';

import { createClub } from '../support/club';
import { expect, test } from '../support/fixtures';
import { capturePayCode, submitCharge, openStaffEntry } from '../support/staff';

test('acceptance 3: a charge above the balance is refused and changes nothing', async ({
  server,
  openPhone,
}) => {
  await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 500 });
  const guestPhone = await openPhone(guest);
  const cashierPhone = await openPhone(await server.createAccount('cashier'));
  await openStaffEntry(cashierPhone, 'Cashier');

  await submitCharge(cashierPhone, '8.00', await capturePayCode(guestPhone));

  await cashierPhone.expectText('Insufficient balance');
  expect(await readData(guest.api.GET('/wallet'))).toMatchObject({ balanceCents: 500 });
  await guestPhone.start();
  await guestPhone.tap('Wallet', 'tab');
  await guestPhone.expectText('€5.00');
});

test('acceptance 4: a charge of 12.50 EUR lowers the balance and earns 12 coins', async ({
  server,
  openPhone,
}) => {
  await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 3000 });
  const guestPhone = await openPhone(guest);
  const cashierPhone = await openPhone(await server.createAccount('cashier'));
  await openStaffEntry(cashierPhone, 'Cashier');

  await submitCharge(cashierPhone, '12.50', await capturePayCode(guestPhone));

  await cashierPhone.expectText('Charged');
  await guestPhone.expectText(/€17\.50/);
  await guestPhone.expectText('+12 coins');
  expect(await readData(guest.api.GET('/wallet'))).toMatchObject({
    balanceCents: 1750,
    coinBalance: 12,
  });
});
