import { readData } from '@/api/readData';
import { DAY_MS } from '@/utils/time';

import {
  createReward,
  createRound,
  postGuesses,
  SECRET_CODE,
  submitGuess,
  typeDigits,
  WRONG_GUESSES,
} from '../support/bonus';
import { blockWallet } from '../support/checkout';
import { buyTickets, createClub } from '../support/club';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { chargePayCode, scanVoucher } from '../support/staffScans';

const OWN_READS = /\/(wallet|rewards|vouchers|rounds|me\/notifications)\b/;
const LONG_TITLE = 'Two signature cocktails of your choice on the rooftop terrace before midnight';

async function saveScreens(phone: Phone, state: string): Promise<void> {
  await phone.tap('Wallet', 'tab');
  await phone.saveScreenshot(`wallet-${state}`);
  for (const [route, name] of [
    ['PayCode', 'pay-code'],
    ['Bonus', 'bonus'],
    ['Vouchers', 'vouchers'],
    ['CodeGame', 'crack-the-code'],
    ['Inbox', 'inbox'],
  ] as const) {
    await phone.openScreen(route);
    await phone.saveScreenshot(`${name}-${state}`);
    await phone.tap('Back');
  }
}

test.describe('demo club', () => {
  test.use({ isSeeded: true });

  test('wallet, bonus and inbox', async ({ server, openPhone }) => {
    const cashier = await server.signIn('noor@example.com');
    const [venue] = await readData(cashier.api.GET('/venues'));
    const phone = await openPhone(await server.signIn('mara@example.com'));
    await phone.tap('Wallet', 'tab');
    await phone.saveScreenshot('wallet');
    await chargePayCode(cashier, phone, venue!.id, 1250);
    await phone.expectText('Paid €12.50');
    await phone.saveScreenshot('wallet-receipt');
    await phone
      .findControl(/−€12.50, \+12 coins/)
      .first()
      .click();
    await phone.saveScreenshot('wallet-transaction');
    await phone.tap('Close');
    await phone.tap('Show pay code full screen');
    await phone.saveScreenshot('pay-code');
    await chargePayCode(cashier, phone, venue!.id, 400);
    await phone.expectText('Paid €4.00');
    await phone.saveScreenshot('pay-code-receipt');
    await phone.tap('Back');

    await phone.openScreen('Inbox');
    await phone.saveScreenshot('inbox');
    await phone.tap('Back');

    await phone.openScreen('Bonus');
    await phone.saveScreenshot('bonus');
    await phone.tap(/^Redeem /);
    await phone.saveScreenshot('bonus-confirm');
    await phone.tap(/^Spend /);
    await phone.saveScreenshot('voucher');
    await scanVoucher(cashier, phone);
    await phone.expectText('Voucher used');
    await phone.saveScreenshot('voucher-used');
    await phone.tap('Done');
    await phone.tap('See all vouchers');
    await phone.saveScreenshot('vouchers');
    await phone.tap('Back');
    await phone.tap(/^Crack the Code/);
    await phone.expectText(/^Guess \d of 6/);
    await phone.tap('Back');
    await phone.tap('Back');

    await phone.setOffline(true);
    await saveScreens(phone, 'offline');
  });
});

test('crack the code', async ({ server, openPhone }) => {
  const admin = await server.createAccount('admin');
  const round = await createRound(admin);
  await createRound(admin, 3 * DAY_MS);
  const guest = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await phone.openScreen('CodeGame');
  await phone.saveScreenshot('crack-the-code-first-guess');
  await phone.tap('How to play');
  await phone.saveScreenshot('crack-the-code-rules');
  await phone.tap('Close');
  for (const [index, value] of WRONG_GUESSES.slice(0, 5).entries()) {
    await submitGuess(phone, value);
    await phone.expectText(`Guess ${index + 2} of 6`);
    if (index === 2) {
      await typeDigits(phone, '73');
      await phone.saveScreenshot('crack-the-code');
      await phone.tap('Delete last digit');
      await phone.tap('Delete last digit');
    }
  }
  await phone.saveScreenshot('crack-the-code-last-guess');

  const staffPhone = await openPhone(admin);
  await staffPhone.openScreen('CodeGame');
  await staffPhone.saveScreenshot('crack-the-code-staff');
  await staffPhone.openScreen('StaffWallet');
  await staffPhone.saveScreenshot('wallet-staff');

  const rival = await server.createAccount('guest');
  await postGuesses(rival, round.id, WRONG_GUESSES);
  const rivalPhone = await openPhone(rival, { appearance: 'light' });
  await rivalPhone.openScreen('CodeGame');
  await rivalPhone.saveScreenshot('crack-the-code-out-of-guesses-light');

  await submitGuess(phone, SECRET_CODE);
  await phone.expectText('You cracked it!');
  await phone.saveScreenshot('crack-the-code-won');
  await phone.tap('Spend your coins');
  await phone.saveScreenshot('bonus-won');
  await rivalPhone.start();
  await rivalPhone.openScreen('CodeGame');
  await rivalPhone.expectText('Someone was faster');
  await rivalPhone.saveScreenshot('crack-the-code-cracked-light');

  await server.advanceClock((5 * DAY_MS) / 1000);
  await phone.start();
  await phone.openScreen('CodeGame');
  await phone.expectText('This round has closed');
  await phone.saveScreenshot('crack-the-code-closed');
});

test('wallet, bonus and inbox without data', async ({ server, openPhone }) => {
  const phone = await openPhone(null);
  const guest = await server.createAccount('guest');
  await phone.page.route(OWN_READS, () => {});
  await phone.page.evaluate(
    (session) => localStorage.setItem('session', session),
    JSON.stringify({ token: guest.token, user: guest.user }),
  );
  await phone.start();
  await saveScreens(phone, 'loading');

  await phone.page.route(OWN_READS, (route) => route.fulfill({ status: 404, body: '' }));
  await phone.start();
  await saveScreens(phone, 'error');

  await phone.page.unroute(OWN_READS);
  await phone.start();
  await saveScreens(phone, 'empty');

  const club = await createClub(server);
  await blockWallet(guest, club);
  await phone.tap('Wallet', 'tab');
  await phone.expectText('Your wallet is on hold');
  await phone.saveScreenshot('wallet-blocked');
  await phone.openScreen('Checkout', { eventId: club.event.id });
  await phone.tap('Wallet, On hold', 'radio');
  await phone.saveScreenshot('checkout-wallet-blocked');
});

test('wallet and bonus at 320 dp in the light theme', async ({ server, openPhone }) => {
  const club = await createClub(server);
  const guest = await server.createAccount('guest', { balanceCents: 125_050, coinBalance: 12_480 });
  await buyTickets(guest, club);
  await server.runJobs();
  await createReward(club.admin, LONG_TITLE, 'drink', 1200);
  await createReward(club.admin, LONG_TITLE, 'gift', 25_000);
  await postGuesses(guest, (await createRound(club.admin)).id, WRONG_GUESSES.slice(0, 2));
  const phone = await openPhone(guest, { width: 320, appearance: 'light' });
  await saveScreens(phone, 'small-light');
  await phone.openScreen('Bonus');
  await phone.findText('12,520 to go').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('bonus-rewards-small-light');
  await phone.tap(/^Redeem /);
  await phone.tap(/^Spend /);
  await phone.saveScreenshot('voucher-small-light');
  await phone.openScreen('CodeGame');
  await submitGuess(phone, SECRET_CODE);
  await phone.expectText('You cracked it!');
  await phone.saveScreenshot('crack-the-code-won-small-light');
});
