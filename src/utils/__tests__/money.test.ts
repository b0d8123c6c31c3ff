import { formatAmountInput, formatCents, parseAmountCents } from '../money';

it.each([
  ['8,50', 850],
  ['8.50', 850],
  ['8.5', 850],
  [' € 8 ', 800],
  [',5', 50],
  ['19.99', 1999],
])('parses %p as %d cents', (input, amountCents) => {
  expect(parseAmountCents(input)).toEqual({ amountCents });
});

it.each([
  ['-5', 'negative'],
  ['1.234', 'tooManyDecimals'],
  ['1.234,50', 'notANumber'],
  ['', 'notANumber'],
  ['1e3', 'notANumber'],
])('refuses %p as %s', (input, reason) => {
  expect(parseAmountCents(input)).toEqual({ reason });
});

it.each([0, 5, 850, 123_456])('reads back the input text of %d cents', (amountCents) => {
  expect(parseAmountCents(formatAmountInput(amountCents))).toEqual({ amountCents });
});

it.each([
  [5, '€0.05'],
  [1_264_000, '€12,640.00'],
  [-1250, '−€12.50'],
])('formats %d cents as %s', (amountCents, expectedText) => {
  expect(formatCents(amountCents)).toBe(expectedText);
});
