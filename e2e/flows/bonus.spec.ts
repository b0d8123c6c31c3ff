import { readData } from '@/api/readData';

import { createReward, createRound, submitGuess } from '../support/bonus';
import { expect, test } from '../support/fixtures';
import { scanVoucher } from '../support/staffScans';

test('a guest redeems a reward, and the scanned voucher shows as used', async ({
  server,
  openPhone,
}) => {
  const admin = await server.createAccount('admin');
  await createReward(admin, 'House cocktail', 'drink', 120);
  const phone = await openPhone(await server.createAccount('guest', { coinBalance: 248 }));
  await phone.tap('Wallet', 'tab');
  await phone.tap('Bonus, 248 coins');

  await phone.tap('Redeem House cocktail');
  await phone.tap('Spend 120 coins');
  expect(await scanVoucher(admin, phone)).toMatchObject({ result: 'valid' });

  await phone.expectText('Voucher used');
  await phone.tap('Done');
  await phone.expectText('128');
  await expect(phone.findControl(/^House cocktail, Used/)).toBeVisible();
});

test('a guess whose response is lost counts once', async ({ server, openPhone }) => {
  await createRound(await server.createAccount('admin'));
  const guest = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await phone.openScreen('CodeGame');
  await phone.expectText('Guess 1 of 6');
  await phone.page.route('**/rounds/active', (route) => route.abort());
  await phone.page.route(
    '**/guesses',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await submitGuess(phone, '1234');
  await phone.expectText(/We didn’t get an answer/);
  await phone.page.route('**/rounds/active', (route) => route.fulfill({ status: 503 }));

  await phone.tap('Send guess again');

  await phone.expectText('Guess 2 of 6');
  expect((await readData(guest.api.GET('/rounds/active'))).round?.guesses).toHaveLength(1);
});
