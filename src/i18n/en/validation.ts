export const validation = {
  required: 'Fill this in.',
  emailRequired: 'Enter an e-mail address.',
  email: 'Enter an address like name@example.com.',
  amount: {
    negative: 'The amount can’t be negative.',
    tooManyDecimals: 'Use at most two decimals and no thousands separator, like 1234.50.',
    notANumber: 'Enter an amount like 8.50, without a thousands separator.',
  },
  amountRange: 'Enter an amount from {{minimum}} to {{maximum}}.',
  integerRange: 'Enter a whole number from {{minimum}} to {{maximum}}.',
  birthDateRequired: 'Choose the date of birth.',
  birthDatePast: 'Choose a date in the past.',
  refusedByServer: 'This value wasn’t accepted. Check it and try again.',
} as const;
