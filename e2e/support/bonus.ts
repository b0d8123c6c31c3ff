import { readData } from '@/api/readData';
import type { RewardIcon } from '@/api/schema';
import { DAY_MS } from '@/utils/time';

import { createIdempotencyHeader, type Account } from './DevServer';
import type { Phone } from './Phone';

export const SECRET_CODE = '7305';
export const WRONG_GUESSES = ['1234', '5678', '7359', '7390', '7350', '7306'];

/** Creates a round of one day with a prize of 500 coins. By default it is open. */
export function createRound(admin: Account, startsInMs = -DAY_MS / 2) {
  const startsAtMs = Date.now() + startsInMs;
  return readData(
    admin.api.POST('/admin/rounds', {
      body: {
        secretCode: SECRET_CODE,
        prizeCoins: 500,
        startsAt: new Date(startsAtMs).toISOString(),
        endsAt: new Date(startsAtMs + DAY_MS).toISOString(),
      },
    }),
  );
}

export function createReward(admin: Account, title: string, icon: RewardIcon, coinCost: number) {
  return readData(
    admin.api.POST('/admin/rewards', { body: { title, icon, coinCost, isActive: true } }),
  );
}

/** Submits guesses through the API. */
export async function postGuesses(guest: Account, roundId: string, values: readonly string[]) {
  for (const value of values) {
    await guest.api.POST('/rounds/{id}/guesses', {
      params: { path: { id: roundId }, header: createIdempotencyHeader() },
      body: { value },
    });
  }
}

export async function typeDigits(phone: Phone, digits: string): Promise<void> {
  for (const digit of digits) await phone.tap(digit);
}

export async function submitGuess(phone: Phone, value: string): Promise<void> {
  await typeDigits(phone, value);
  await phone.tap('Submit guess');
}
