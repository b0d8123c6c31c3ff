import { isAdult, suggestTopUpCents } from '../order';

test.each([
  ['2009-06-12', '2027-06-11T21:59:00Z', false],
  ['2009-06-12', '2027-06-11T22:00:00Z', true],
  ['2008-02-29', '2026-02-28T12:00:00Z', false],
  ['2008-02-29', '2026-03-01T12:00:00Z', true],
])('isAdult in Berlin for a birth on %s at %s is %s', (birthDate, now, expected) => {
  expect(isAdult(birthDate, Date.parse(now), 'Europe/Berlin')).toBe(expected);
});

test.each([
  [1, 1000],
  [2000, 2000],
  [2001, 3000],
  [90_000, 50_000],
])('suggestTopUpCents for %i missing cents is %i', (missingCents, expectedCents) => {
  expect(suggestTopUpCents(missingCents)).toBe(expectedCents);
});
