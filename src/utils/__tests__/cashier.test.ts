import { appendDigits, isAmountValid, needsConfirmation } from '../cashier';

describe('appendDigits', () => {
  it('enters digits from the right', () => {
    expect(['1', '2', '00'].reduce(appendDigits, 0)).toBe(1200);
  });

  it('ignores digits beyond the sixth', () => {
    expect(appendDigits(12_345, '00')).toBe(12_345);
  });
});

describe('isAmountValid', () => {
  it.each([
    ['chargeWallet', 0, false],
    ['chargeWallet', 1, true],
    ['chargeWallet', 200_000, true],
    ['chargeWallet', 200_001, false],
    ['topUpWalletAtVenue', 999, false],
    ['topUpWalletAtVenue', 1000, true],
    ['topUpWalletAtVenue', 50_001, false],
  ] as const)('%s with %d cents is %s', (mode, amountCents, expected) => {
    expect(isAmountValid(mode, amountCents)).toBe(expected);
  });
});

describe('needsConfirmation', () => {
  it.each([
    ['chargeWallet', 10_000, false],
    ['chargeWallet', 10_001, true],
    ['payOutWallet', 0, true],
  ] as const)('%s with %d cents is %s', (mode, amountCents, expected) => {
    expect(needsConfirmation(mode, amountCents)).toBe(expected);
  });
});
