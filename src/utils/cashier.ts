import type { CashierOperation } from '@/api/schema';

/** The operations that start with a scanned pay code. */
export type CashierMode = Exclude<CashierOperation, 'reverseWalletTransaction'>;

export const AMOUNT_RANGES_CENTS = {
  chargeWallet: { minimum: 1, maximum: 200_000 },
  topUpWalletAtVenue: { minimum: 1000, maximum: 50_000 },
};

export const CONFIRMATION_THRESHOLD_CENTS = 10_000;

/** Six digits hold every valid amount, and let a mistyped one show as too high. */
const KEYPAD_MAXIMUM_CENTS = 999_999;

/** Enters digits from the right, as a till does: 1, 2, 5, 0 gives 12.50. */
export function appendDigits(amountCents: number, digits: string): number {
  const nextAmountCents = Number(`${amountCents}${digits}`);
  return nextAmountCents > KEYPAD_MAXIMUM_CENTS ? amountCents : nextAmountCents;
}

export const deleteLastDigit = (amountCents: number): number => Math.floor(amountCents / 10);

export const countEarnedCoins = (amountCents: number): number => Math.floor(amountCents / 100);

/** A payout takes the whole balance, so it has no amount to check. */
export function isAmountValid(mode: CashierMode, amountCents: number): boolean {
  if (mode === 'payOutWallet') return true;
  const { minimum, maximum } = AMOUNT_RANGES_CENTS[mode];
  return amountCents >= minimum && amountCents <= maximum;
}

export const isAmountTooHigh = (mode: CashierMode, amountCents: number): boolean =>
  mode !== 'payOutWallet' && amountCents > AMOUNT_RANGES_CENTS[mode].maximum;

export function needsConfirmation(mode: CashierMode, amountCents: number): boolean {
  return mode === 'payOutWallet' || amountCents > CONFIRMATION_THRESHOLD_CENTS;
}
