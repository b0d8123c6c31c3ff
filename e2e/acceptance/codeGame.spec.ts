import { DAY_MS } from '@/utils/time';

import {
  createRound,
  postGuesses,
  SECRET_CODE,
  submitGuess,
  WRONG_GUESSES,
} from '../support/bonus';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openGame(phone: Phone): Promise<void> {
  await phone.tap('Wallet', 'tab');
  await phone.tap(/^Bonus, /);
  await phone.tap(/^Crack the Code, Win 500 coins/);
}

test('acceptance 9: a seventh guess is blocked', async ({ server, openPhone }) => {
  const round = await createRound(await server.createAccount('admin'));
  const guest = await server.createAccount('guest');
  const phone = await openPhone(guest);
  await openGame(phone);

  for (const [index, value] of WRONG_GUESSES.entries()) {
    await phone.expectText(`Guess ${index + 1} of 6`);
    await submitGuess(phone, value);
  }

  await expect(phone.findControl('No guesses left', 'heading')).toBeVisible();
  await expect(phone.findControl('Submit guess')).toHaveCount(0);
  await expect(postGuesses(guest, round.id, [SECRET_CODE])).rejects.toThrow('NO_GUESSES_LEFT');
});

test('acceptance 9: a correct guess on a fresh round adds the prize coins', async ({
  server,
  openPhone,
}) => {
  const admin = await server.createAccount('admin');
  const guest = await server.createAccount('guest', { coinBalance: 20 });
  await postGuesses(guest, (await createRound(admin)).id, WRONG_GUESSES);
  await createRound(admin, DAY_MS);
  await server.advanceClock(DAY_MS / 1000);
  const phone = await openPhone(guest);
  await openGame(phone);

  await submitGuess(phone, SECRET_CODE);

  await expect(phone.findControl('You cracked it!', 'heading')).toBeVisible();
  await phone.tap('Spend your coins');
  await phone.expectText('520');
});
